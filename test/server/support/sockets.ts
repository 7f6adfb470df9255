import { randomUUID } from 'node:crypto';
import { io, type ManagerOptions, type SocketOptions } from 'socket.io-client';
import type {
  Acknowledgement,
  ClientEventName,
  ClientRequests,
  ServerEventName,
  ServerEvents,
} from '@/domain/contracts/socket-events';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type TestSocket = Awaited<ReturnType<typeof connectSocket>>;

/** Connects and records every event. Rejects with the error code if refused. Closes when the server stops. */
export async function connectSocket(
  server: { url: string },
  user: { token: string } | null,
  options: Partial<ManagerOptions & SocketOptions> = {},
) {
  const socket = io(server.url, {
    auth: { token: user?.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ...options,
  });
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  /** `payload` may break the contract. */
  function send<Name extends ClientEventName>(
    name: Name,
    payload: unknown,
  ): Promise<Acknowledgement<ClientRequests[Name]['result']>> {
    return socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck<string>(name, payload);
  }

  return {
    socket,
    send,
    sendMessage: (tripId: string, body: string, clientId: string = randomUUID()) =>
      send('message:send', { tripId, body, clientId }),
    listEvents: <Name extends ServerEventName>(name: Name) =>
      events.filter((event) => event.name === name).map((event) => event.payload as ServerEvents[Name]),
    /** Makes a round trip, after which every event that the server had already emitted has arrived. */
    flushEvents: () => socket.emitWithAck('unknown-event'),
  };
}

import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import type { ServerContext } from '@/server/context';
import { toDomainError } from '@/server/http/to-domain-error';
import { startPositionRelay } from '@/server/positions/position-relay';
import { startPositionStorage } from '@/server/positions/position-storage';
import { SESSIONS_CHANGED_TOPIC } from '@/server/sessions/session-store';
import { createClientEventListener } from './client-events';
import { startDriverPresence } from './driver-presence';
import { LocalSockets, type UserSocket } from './local-sockets';
import { createSocketAuthenticator, reauthenticateSockets } from './socket-auth';
import { DISCONNECT_TOPIC, EVENT_TOPIC } from './topics';

/** A larger packet closes the connection. */
const MAX_PACKET_BYTES = 64 * 1024;

function subscribeToBus(context: ServerContext, sockets: LocalSockets): void {
  const { bus } = context;
  bus.subscribe(EVENT_TOPIC, ({ audience, name, payload }) =>
    sockets.emitToAudience(audience, name, payload),
  );
  bus.subscribe(DISCONNECT_TOPIC, (profileId) => {
    for (const socket of sockets.listByProfile(profileId)) socket.disconnect(true);
  });
  bus.subscribe(SESSIONS_CHANGED_TOPIC, (profileId) => {
    void reauthenticateSockets(context, sockets.listByProfile(profileId));
  });
  bus.onConnectionChange((isConnected) => {
    if (!isConnected) return;
    // Events and revocations from other servers were missed during the outage.
    const allSockets = sockets.listAll();
    for (const socket of allSockets) socket.emit('query:invalidate', { queryKey: [] });
    void reauthenticateSockets(context, allSockets);
  });
}

/** Serves Socket.IO on `httpServer`. Returns the stop function, which leaves `httpServer` open. */
export async function startRealtime(
  context: ServerContext,
  httpServer: HttpServer,
): Promise<() => Promise<void>> {
  const sockets = new LocalSockets();
  const stopPositionRelay = startPositionRelay(context, sockets);
  const stopPositionStorage = await startPositionStorage(context);
  const presence = startDriverPresence(context);
  const handleClientEvent = createClientEventListener(context);
  const authenticateSocket = createSocketAuthenticator(context, sockets);
  subscribeToBus(context, sockets);

  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    cors: { origin: context.config.corsOrigins },
  });

  io.use((socket, next) => {
    authenticateSocket(socket).then(
      () => next(),
      (error) => {
        const body = toDomainError(error, context.logger).toBody();
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  io.on('connection', (socket: UserSocket) => {
    sockets.add(socket);
    // A revocation during the handshake found no socket to disconnect.
    void reauthenticateSockets(context, [socket]);
    presence.recordConnection(socket, true);
    socket.onAny((name, ...args) => void handleClientEvent(socket, name, args));
    socket.on('disconnect', () => {
      sockets.remove(socket);
      presence.recordConnection(socket, false);
    });
  });

  return async () => {
    // Closing the transports, unlike a disconnect packet, makes clients reconnect to another server.
    io.engine.close();
    stopPositionRelay();
    await Promise.all([stopPositionStorage(), presence.stop()]);
  };
}

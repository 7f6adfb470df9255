import { RateLimiterMemory } from 'rate-limiter-flexible';
import { parseInput } from '@/domain/contracts/field-errors';
import { messageRequestSchema } from '@/domain/contracts/messages';
import { locationReportSchema } from '@/domain/contracts/positions';
import {
  CLIENT_EVENT_ACCESS,
  type Acknowledgement,
  type ClientEventName,
  type ClientRequests,
} from '@/domain/contracts/socket-events';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { sendMessage } from '@/server/chat/send-message';
import type { ServerContext } from '@/server/context';
import { consumeRateLimit } from '@/server/http/rate-limit';
import { toDomainError } from '@/server/http/to-domain-error';
import { reportLocation } from '@/server/positions/report-location';
import type { UserSocket } from './local-sockets';

type EventHandlers = {
  [Name in ClientEventName]: (
    socket: UserSocket,
    payload: unknown,
  ) => Promise<ClientRequests[Name]['result']>;
};

function isClientEventName(name: string): name is ClientEventName {
  return Object.hasOwn(CLIENT_EVENT_ACCESS, name);
}

/** Returns the listener for every event that a client sends. It answers failures too, and never rejects. */
export function createClientEventListener(context: ServerContext) {
  // Per profile and server; `duration` is in seconds.
  const limiters: Record<ClientEventName, RateLimiterMemory> = {
    'message:send': new RateLimiterMemory({ points: 120, duration: 60 }),
    'driver:location': new RateLimiterMemory({ points: 3000, duration: 60 }),
  };
  const pendingSends = new WeakMap<UserSocket, Promise<unknown>>();

  const handlers: EventHandlers = {
    async 'message:send'(socket, payload) {
      const request = parseInput(messageRequestSchema, payload);
      // Each insert waits for the socket's previous one, so a burst is stored in the order it was sent.
      const send = Promise.allSettled([pendingSends.get(socket)]).then(() =>
        sendMessage(context, socket.data.user, request),
      );
      pendingSends.set(socket, send);
      return { message: await send };
    },
    'driver:location': (socket, payload) =>
      reportLocation(context, socket.data.user.id, parseInput(locationReportSchema, payload)),
  };

  async function handleEvent(
    socket: UserSocket,
    name: string,
    payload: unknown,
  ): Promise<Acknowledgement<object>> {
    const { id, role } = socket.data.user;
    try {
      if (!isClientEventName(name)) throw createNotFoundError('Event');
      await consumeRateLimit(limiters[name], id);
      if (!CLIENT_EVENT_ACCESS[name].includes(role)) {
        throw new DomainError('forbidden', `The ${role} role cannot send ${name}`);
      }
      return { ok: true, ...(await handlers[name](socket, payload)) };
    } catch (error) {
      return { ok: false, error: toDomainError(error, context.logger).toBody() };
    }
  }

  return async (socket: UserSocket, name: string, args: unknown[]): Promise<void> => {
    const acknowledgement = await handleEvent(socket, name, args[0]);
    const acknowledge = args.at(-1);
    if (typeof acknowledge === 'function') acknowledge(acknowledgement);
  };
}

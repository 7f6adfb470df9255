import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { parseBearerToken } from '@/server/sessions/session-token';
import type { LocalSockets, UserSocket } from './local-sockets';

const MAX_SOCKETS_PER_PROFILE = 50;

/** Sets `socket.data` from the handshake. A browser cannot set a WebSocket header, so it sends `auth.token`. */
export async function authenticateSocket(context: ServerContext, sockets: LocalSockets, socket: UserSocket) {
  const { auth, headers } = socket.handshake;
  const token = typeof auth.token === 'string' ? auth.token : parseBearerToken(headers.authorization);
  const user = token ? await context.sessions.authenticate(token) : null;
  if (!token || !user) throw new DomainError('unauthorized', 'A valid session token is required');
  if (sockets.listByProfile(user.id).length >= MAX_SOCKETS_PER_PROFILE) {
    throw new DomainError('rate_limited', `A profile may have at most ${MAX_SOCKETS_PER_PROFILE} sockets`);
  }
  socket.data = { user, token };
}

/** Disconnects the sockets whose session has ended, or cannot be checked. */
export async function reauthenticateSockets(
  context: ServerContext,
  sockets: readonly UserSocket[],
): Promise<void> {
  for (const socket of sockets) {
    if (!socket.connected) continue;
    const user = await context.sessions.authenticate(socket.data.token).catch(() => null);
    if (user?.role === socket.data.user.role) socket.data.user = user;
    else socket.disconnect(true);
  }
}

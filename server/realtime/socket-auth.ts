import assert from 'node:assert';
import { ROLES } from '@/domain/enums';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { createAccessCheck } from '@/server/http/access';
import type { LocalSockets, UserSocket } from './local-sockets';

const MAX_SOCKETS_PER_PROFILE = 50;

/** Returns a function that sets `socket.data` from the handshake, which has the rate limits of a request. */
export function createSocketAuthenticator(context: ServerContext, sockets: LocalSockets) {
  const checkAccess = createAccessCheck(context);

  return async (socket: UserSocket): Promise<void> => {
    // A browser cannot set a WebSocket header, so it sends `auth.token`.
    const { auth } = socket.handshake;
    const { user, token } = await checkAccess(
      socket.request,
      ROLES,
      typeof auth.token === 'string' ? auth.token : undefined,
    );
    assert(user && token, 'checkAccess must identify the caller of a non-public route');
    if (sockets.listByProfile(user.id).length >= MAX_SOCKETS_PER_PROFILE) {
      throw new DomainError('rate_limited', `A profile may have at most ${MAX_SOCKETS_PER_PROFILE} sockets`);
    }
    socket.data = { user, token };
  };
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

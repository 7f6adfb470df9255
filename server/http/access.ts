import type { IncomingMessage } from 'node:http';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Endpoint } from '@/domain/contracts/endpoint';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { SessionUser } from '@/server/sessions/session-store';
import { parseBearerToken } from '@/server/sessions/session-token';
import { getClientAddress } from './client-address';
import { consumeRateLimit } from './rate-limit';

const RATE_WINDOW_SECONDS = 60;

export interface Caller {
  user?: SessionUser;
  token?: string;
  clientAddress?: string;
}

/** Returns a function that identifies the caller of a route, and enforces its roles and the rate limits. */
export function createAccessCheck({ config, sessions }: ServerContext) {
  // Counted per process, because a shared counter would add a database round trip to every request.
  const userLimiter = new RateLimiterMemory({
    points: config.rateLimitPerUser,
    duration: RATE_WINDOW_SECONDS,
  });
  const addressLimiter = new RateLimiterMemory({
    points: config.rateLimitPerAddress,
    duration: RATE_WINDOW_SECONDS,
  });

  return async (
    request: IncomingMessage,
    access: Endpoint['access'],
    token = parseBearerToken(request.headers.authorization),
  ): Promise<Caller> => {
    const user = token && access !== 'public' ? await sessions.authenticate(token) : null;
    if (user) {
      await consumeRateLimit(userLimiter, user.id);
      if (access.includes(user.role)) return { user, token };
      throw new DomainError('forbidden', `The ${user.role} role cannot call this route`);
    }

    const clientAddress = getClientAddress(request, config.trustedProxyCount);
    await consumeRateLimit(addressLimiter, clientAddress);
    if (access === 'public') return { clientAddress };
    throw new DomainError('unauthorized', 'A valid session token is required');
  };
}

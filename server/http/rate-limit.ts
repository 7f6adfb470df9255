import { secondsInHour } from 'date-fns/constants';
import { RateLimiterPostgres, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';

/** The counters are in PostgreSQL, so every server enforces the same limit. */
export function createHourlyLimiter({ pool }: ServerContext, points: number): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    duration: secondsInHour,
    points,
  });
}

/** Counts one use against `key`, and rejects with `rate_limited` once the limit is exceeded. */
export async function consumeRateLimit(limiter: RateLimiterAbstract, key: string): Promise<RateLimiterRes> {
  try {
    return await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    const message = `Too many requests. Retry after ${retryAfterSeconds} s`;
    throw new DomainError('rate_limited', message, undefined, { retryAfterSeconds });
  }
}

import type { Logger } from 'pino';
import { DomainError } from '@/domain/errors';
import { isDatabaseUnavailable, isWriteConflict } from '@/server/db/database-errors';

/** Maps any failure to the error that a client may see, and logs the unexpected ones. */
export function toDomainError(error: unknown, logger: Logger): DomainError {
  if (error instanceof DomainError) return error;
  if (isDatabaseUnavailable(error)) {
    logger.warn({ err: error }, 'Database unavailable');
    return new DomainError('service_unavailable', 'The database is unavailable');
  }
  if (isWriteConflict(error)) {
    logger.warn({ err: error }, 'Write conflict');
    return new DomainError('invalid_state', 'The request conflicts with a concurrent change');
  }
  logger.error({ err: error }, 'Unhandled error');
  return new DomainError('internal_error', 'Internal server error');
}

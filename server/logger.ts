import pino, { type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

/** Keeps only the diagnostic fields: a PostgreSQL error's `detail` can quote personal data. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { message: String(error) };
  const { code, constraint } = error as { code?: string; constraint?: string };
  return { message: error.message, code, constraint, stack: error.stack };
}

export function createLogger(
  level: Config['logLevel'],
  destination: DestinationStream = pino.destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

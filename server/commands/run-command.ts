import { isDatabaseUnavailable } from '@/server/db/database-errors';

const MISSING_PASSWORD_MESSAGE = /^SASL: .*client password must be/;

export function describeError(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  const message = error instanceof Error ? error.message : String(error);
  return MISSING_PASSWORD_MESSAGE.test(message)
    ? 'PostgreSQL asks for a password, and none was given'
    : message;
}

/** Runs a process entry point. A failure prints its message, without a stack trace, and exits with status 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    const prefix = isDatabaseUnavailable(error) ? 'Cannot use the PostgreSQL database at DATABASE_URL: ' : '';
    console.error(prefix + describeError(error));
    process.exit(1);
  });
}

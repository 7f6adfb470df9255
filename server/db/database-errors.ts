import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
// Foreign key, unique and exclusion violations, and a deadlock that outlasted its retries.
const CONFLICT_SQLSTATES = ['23503', '23505', '23P01', '40P01'];
const NETWORK_ERROR_CODE =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|NOTFOUND|HOSTUNREACH|NETUNREACH|AI_AGAIN)$/;
// pg gives these errors no code.
const DRIVER_ERROR_MESSAGE =
  /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError)
    return error.severity === 'FATAL' || UNAVAILABLE_SQLSTATE.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(error.message);
}

/** True when a statement lost a race against a concurrent change. */
export function isWriteConflict(error: unknown): boolean {
  return error instanceof pg.DatabaseError && CONFLICT_SQLSTATES.includes(error.code ?? '');
}

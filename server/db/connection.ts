import { CamelCasePlugin, Kysely, PostgresDialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Database } from './schema';

/** A pool or an open transaction. */
export interface Executor {
  db: Kysely<Database>;
  /** The same connection without the query builder, for named prepared statements on hot paths. */
  client: Pick<pg.Pool, 'query'>;
}

// Rows carry the same value types as the API contracts: numbers, ISO instants and YYYY-MM-DD dates.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());

// jsonb values have keys such as `child_seat`, which must not be renamed.
const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];

export function createPool(options: pg.PoolConfig, onConnectionError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: 10_000, types: typeParsers, ...options });
  // Without a listener, a dropped connection is an uncaught exception. The pool listens to idle clients only.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onConnectionError));
  return pool;
}

export function createQueryBuilder(pool: PostgresPool): Kysely<Database> {
  return new Kysely<Database>({ dialect: new PostgresDialect({ pool }), plugins });
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}

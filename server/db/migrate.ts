import { Logger as WorkerLogger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import { createPool, createQueryBuilder } from './connection';
import { MIGRATION_SQL } from './migration-list';

const migrations = Object.fromEntries(
  Object.entries(MIGRATION_SQL).map(([name, text]): [string, Migration] => [
    name,
    { up: async (db) => void (await sql.raw(text).execute(db)) },
  ]),
);

/** Brings the job queue's schema and the app's schema up to date. An advisory lock serializes callers. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  // A lost connection also rejects the running statement, which reports it.
  const pool = createPool({ connectionString: databaseUrl, max: 2 }, () => undefined);
  const lockClient = await pool.connect();
  try {
    await lockClient.query(`SELECT pg_advisory_lock(hashtext('kareta-migrations'))`);
    await runMigrations({ pgPool: pool, logger: new WorkerLogger(() => () => undefined) });
    const provider = { getMigrations: async () => migrations };
    const migrator = new Migrator({ db: createQueryBuilder(pool).withoutPlugins(), provider });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
    await pool.end();
  }
}

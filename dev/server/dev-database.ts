import pg from 'pg';
import { seedDemoData } from '@/dev/demo/seed-demo-data';
import type { Config } from '@/server/config';
import { createDatabase, getDatabaseName, hasDatabase, withAdminClient } from './local-postgres';

// Schema `demo_seeding` marks interrupted seeding, and a comment on `profiles` marks finished demo data.
// Restoring a production dump over the database replaces the table, and so removes the comment.
const DEMO_COMMENT = 'Demo data';
const INSPECT_SQL = `
  SELECT EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables",
         to_regclass('demo_seeding.in_progress') IS NOT NULL AS "isPartlySeeded",
         obj_description(to_regclass('public.profiles'), 'pg_class') IS NOT DISTINCT FROM $1 AS "isDemo"`;

const CLEAR_SQL = 'DROP SCHEMA IF EXISTS public, graphile_worker, demo_seeding CASCADE; CREATE SCHEMA public';
const BEGIN_SEEDING_SQL = 'CREATE SCHEMA demo_seeding; CREATE TABLE demo_seeding.in_progress ()';
const FINISH_SEEDING_SQL = `COMMENT ON TABLE profiles IS '${DEMO_COMMENT}'; DROP SCHEMA demo_seeding CASCADE`;

/** Creates the development database if it is missing, and returns its URL. */
export function ensureDevDatabase(): Promise<string> {
  return withAdminClient(async (client, databaseUrl) => {
    const databaseName = getDatabaseName(databaseUrl);
    if (!(await hasDatabase(client, databaseName))) await createDatabase(client, databaseName);
    return databaseUrl;
  });
}

/** Fills an empty database with demo data. Refuses one that holds anything else, before changing it. */
export async function ensureDemoData(config: Config, { shouldReset = false } = {}): Promise<void> {
  const client = new pg.Client(config.databaseUrl);
  await client.connect();
  try {
    const { hasTables, isPartlySeeded, isDemo } = (await client.query(INSPECT_SQL, [DEMO_COMMENT])).rows[0];
    if (hasTables && !isDemo && !isPartlySeeded) {
      throw new Error(
        `Database "${getDatabaseName(config.databaseUrl)}" holds data that \`npm run dev\` did not create, and test logins would expose it.\n` +
          'Set DATABASE_URL to a new or empty database.',
      );
    }
    if (isDemo && !shouldReset) return;
    if (hasTables) await client.query(CLEAR_SQL);
    await client.query(BEGIN_SEEDING_SQL);
    await seedDemoData(config);
    await client.query(FINISH_SEEDING_SQL);
  } finally {
    await client.end();
  }
}

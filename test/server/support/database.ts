import { hash, randomBytes } from 'node:crypto';
import type pg from 'pg';
import {
  createDatabase,
  dropDatabase,
  hasDatabase,
  replaceDatabaseName,
  withAdminClient,
} from '@/dev/server/local-postgres';
import { migrateDatabase } from '@/server/db/migrate';
import { MIGRATION_SQL } from '@/server/db/migration-list';

const TEMPLATE_PREFIX = 'kareta_test_template_';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Returns the name of a migrated template database, which is rebuilt whenever a migration changes. */
async function prepareTemplate(client: pg.Client, serverUrl: string): Promise<string> {
  // Held until `client` disconnects, so that no test process drops a template that another one is cloning.
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE_PREFIX]);
  const templateName =
    TEMPLATE_PREFIX + hash('sha256', JSON.stringify([client.user, MIGRATION_SQL])).slice(0, 12);
  if (await hasDatabase(client, templateName)) return templateName;

  const { rows: outdatedTemplates } = await client.query(
    'SELECT datname FROM pg_database WHERE starts_with(datname, $1) AND pg_get_userbyid(datdba) = current_user',
    [TEMPLATE_PREFIX],
  );
  for (const { datname } of outdatedTemplates) await dropDatabase(client, datname);

  const draftName = `${templateName}_draft`;
  await createDatabase(client, draftName);
  await migrateDatabase(replaceDatabaseName(serverUrl, draftName));
  await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  return templateName;
}

/** Creates a database on the server that `DATABASE_URL` names. The database in that URL is never touched. */
export function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const name = `kareta_test_${randomBytes(6).toString('hex')}`;
  return withAdminClient(async (client, serverUrl) => {
    await createDatabase(client, name, isMigrated ? await prepareTemplate(client, serverUrl) : undefined);
    return {
      name,
      url: replaceDatabaseName(serverUrl, name),
      drop: () => withAdminClient((adminClient) => dropDatabase(adminClient, name)),
    };
  });
}

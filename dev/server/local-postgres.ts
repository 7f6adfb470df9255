import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { loadDatabaseUrl } from '@/server/config';
import { describeError } from '@/server/commands/run-command';

const DEFAULT_DATABASE_NAME = 'kareta_dev';
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

function listCandidateUrls(): string[] {
  if (process.env.DATABASE_URL) {
    const databaseUrl = loadDatabaseUrl(process.env);
    return [replaceDatabaseName(databaseUrl, getDatabaseName(databaseUrl) || DEFAULT_DATABASE_NAME)];
  }
  const { PGUSER = userInfo().username, PGPORT = '5432', PGHOST } = process.env;
  const defaultUrl = `postgres://${encodeURIComponent(PGUSER)}@localhost:${PGPORT}/${DEFAULT_DATABASE_NAME}`;
  if (PGHOST) return [`${defaultUrl}?host=${PGHOST}`];
  // Debian and Ubuntu ask for a password over TCP, but accept the system user on the Unix socket.
  const socketUrls = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? [`${defaultUrl}?host=${DEBIAN_SOCKET_DIRECTORY}`]
    : [];
  return [defaultUrl, ...socketUrls];
}

function describeConnectionFailure(databaseUrl: string, error: unknown): string {
  const { host, username } = new URL(databaseUrl);
  return [
    `Cannot connect to PostgreSQL at ${host || 'localhost'} as "${username}": ${describeError(error)}`,
    '',
    'Start PostgreSQL 15 or newer, and set DATABASE_URL to a role that may create databases:',
    '  sudo -u postgres createuser --createdb --pwprompt kareta',
    `  export DATABASE_URL=postgres://kareta:PASSWORD@localhost:5432/${DEFAULT_DATABASE_NAME}`,
  ].join('\n');
}

/**
 * Calls `callback` with a connection to the `postgres` database of the developer's server, and with the URL
 * of the development database: `DATABASE_URL`, or the first local default that accepts a connection.
 */
export async function withAdminClient<Result>(
  callback: (client: pg.Client, databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  let firstFailure: string | undefined;
  for (const databaseUrl of listCandidateUrls()) {
    const connectionString = replaceDatabaseName(databaseUrl, 'postgres');
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    try {
      await client.connect();
    } catch (error) {
      firstFailure ??= describeConnectionFailure(databaseUrl, error);
      void client.end();
      continue;
    }
    return callback(client, databaseUrl).finally(() => client.end());
  }
  throw new Error(firstFailure);
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query('SELECT 1 FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount === 1;
}

export async function createDatabase(
  client: pg.Client,
  databaseName: string,
  templateName = 'template0',
): Promise<void> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  try {
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
  } catch (error) {
    const advice = `The role needs the CREATEDB privilege: ALTER ROLE "${client.user}" CREATEDB;`;
    throw new Error(`Cannot create database ${name}: ${describeError(error)}\n${advice}`);
  }
}

/** Avoids `WITH (FORCE)`, which fails for a role that may not signal an autovacuum worker. */
export async function dropDatabase(client: pg.Client, databaseName: string): Promise<void> {
  await terminateConnections(client, databaseName);
  await client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

export async function terminateConnections(client: pg.Client, databaseName: string): Promise<void> {
  await client.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
}

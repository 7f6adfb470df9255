import type { ServerResponse } from 'node:http';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '@/server/db/migrate';
import { MIGRATION_SQL } from '@/server/db/migration-list';
import { createTestApi } from './support/api-client';
import { createTestDatabase } from './support/database';
import { startHttpStub } from './support/http-stub';
import { startScript } from './support/processes';
import { TEST_SETTINGS } from './support/test-server';

const PHONE = '+79161234567';

async function createEmptyDatabase() {
  const database = await createTestDatabase({ isMigrated: false });
  onTestFinished(database.drop);
  return database.url;
}

async function startMain(databaseUrl: string, onSms: (text: string, response: ServerResponse) => void) {
  const gatewayOrigin = await startHttpStub((request, response) =>
    onSms(new URL(request.url!, gatewayOrigin).searchParams.get('text')!, response),
  );
  const main = startScript('server/main.ts', {
    ...TEST_SETTINGS,
    LOG_LEVEL: 'debug',
    DATABASE_URL: databaseUrl,
    SMS_GATEWAY_URL: `${gatewayOrigin}/?password=gateway-secret&to={to}&text={text}`,
  });
  const [, port] = await main.waitForOutput(/"port":(\d+)/);
  return { ...main, url: `http://127.0.0.1:${port}` };
}

test('the server refuses to start and names the missing setting', async () => {
  const main = startScript('server/main.ts', { ...TEST_SETTINGS, DATABASE_URL: '' });
  expect(await main.exitCode).toBe(1);
  expect(main.getOutput()).toContain('DATABASE_URL: is not set');
});

test('servers that start together apply each migration once', async () => {
  const databaseUrl = await createEmptyDatabase();
  await Promise.all([1, 2, 3].map(() => migrateDatabase(databaseUrl)));
  const pool = new pg.Pool({ connectionString: databaseUrl }).on('error', () => undefined);
  const { rows } = await pool.query('SELECT name FROM kysely_migration ORDER BY name');
  await pool.end();
  expect(rows.map(({ name }) => name)).toEqual(Object.keys(MIGRATION_SQL));
});

test('the first dispatcher signs in through the gateway, and no secret is logged', async () => {
  const databaseUrl = await createEmptyDatabase();
  const commandArguments = ['8', '916', '123-45-67', 'Ольга', 'Соколова'];
  await startScript('server/commands/add-dispatcher.ts', { DATABASE_URL: databaseUrl }, commandArguments)
    .exitCode;
  const codes: string[] = [];
  const main = await startMain(databaseUrl, (text, response) => {
    codes.push(text.slice(0, 6));
    response.writeHead(codes.length === 1 ? 500 : 202).end();
  });

  const api = createTestApi(main.url);
  await api.requestError('POST /sessions/code', { body: { phone: PHONE } });
  await api.request('POST /sessions/code', { body: { phone: PHONE } });
  const { token } = await api.request('POST /sessions', {
    body: { phone: PHONE, code: codes[1], consent: true },
  });
  expect(await createTestApi(main.url, token).request('GET /me')).toMatchObject({
    role: 'dispatcher',
    name: 'Ольга Соколова',
  });

  await main.waitForOutput(/"route":"GET \/me"/);
  const logs = main.getOutput().replace(/"(time|pid)":\d+/g, '');
  for (const secret of [...codes, token, 'gateway-secret']) expect(logs).not.toContain(secret);
});

test('SIGTERM lets a request in progress finish', async () => {
  const pendingSmsResponses: ServerResponse[] = [];
  const main = await startMain(await createEmptyDatabase(), (_text, response) =>
    pendingSmsResponses.push(response),
  );
  const pendingRequest = createTestApi(main.url).request('POST /sessions/code', { body: { phone: PHONE } });
  await expect.poll(() => pendingSmsResponses.length).toBe(1);

  main.child.kill('SIGTERM');
  await main.waitForOutput(/Shutting down/);
  pendingSmsResponses[0].end();

  expect(await pendingRequest).toEqual({ resendAfterSeconds: 30 });
  expect(await main.exitCode).toBe(0);
});

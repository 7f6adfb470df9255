import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { PAST_RIDES } from '@/dev/demo/rides';
import { ensureDemoData } from '@/dev/server/dev-database';
import { startDevServer } from '@/dev/server/dev-server';
import { ROLES } from '@/domain/enums';
import { loadConfig } from '@/server/config';
import type { RunningServer } from '@/server/server';
import { createTestApi } from './support/api-client';
import { createTestDatabase, type TestDatabase } from './support/database';
import { getOrder } from './support/order-actions';
import { createOrder } from './support/orders';
import { startTestServer, TEST_SETTINGS } from './support/test-server';
import { createPassenger } from './support/users';

let database: TestDatabase;
let server: RunningServer;
let serverUrl: string;

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
  const config = loadConfig({ ...TEST_SETTINGS, DATABASE_URL: database.url });
  await ensureDemoData(config);
  server = await startDevServer(config);
  serverUrl = `http://127.0.0.1:${server.port}`;
});

afterAll(async () => {
  await server?.stop();
  await database.drop();
});

async function signInAs(role: string) {
  const { token, profile } = await (
    await fetch(`${serverUrl}/dev/sessions/${role}`, { method: 'POST' })
  ).json();
  return { ...profile, api: createTestApi(serverUrl, token) };
}

test.each(ROLES)('there is a test login for the %s', async (role) => {
  const { api } = await signInAs(role);
  expect((await api.request('GET /me')).role).toBe(role);
});

test.each([
  ['Тверская 7', /^Тверская улица, 7$/],
  ['Шереметьево', /Шереметьево/],
  ['большой театр', /^Большой театр$/],
])('the demo addresses answer "%s"', async (q, expectedLabel) => {
  const { api } = await signInAs('passenger');
  const [firstPlace] = await api.request('GET /places/search', { query: { q } });
  expect(firstPlace.label).toMatch(expectedLabel);
});

test('the panel shows a sign-in code', async () => {
  await createTestApi(serverUrl).request('POST /sessions/code', { body: { phone: '9161234567' } });
  const { messages } = await (await fetch(`${serverUrl}/dev/state`)).json();
  expect(messages).toContainEqual(
    expect.objectContaining({ phone: '+79161234567', text: expect.stringMatching(/^\d{6} /) }),
  );
});

test('a simulated driver sets off and reports a position', async () => {
  const [passenger, dispatcher] = [await signInAs('passenger'), await signInAs('dispatcher')];
  await dispatcher.api.request('PUT /dispatch/auto-assign', { body: { enabled: true, delaySeconds: 0 } });
  const [paymentMethod] = await passenger.api.request('GET /payment-methods');
  const { id } = await createOrder(passenger, { paymentMethodId: paymentMethod.id });
  await expect
    .poll(async () => (await getOrder(passenger, id)).trips[0], {
      interval: 200,
      timeout: 50_000,
    })
    .toMatchObject({ enRouteAt: expect.any(String), driverLat: expect.any(Number) });
});

test('a second start does not seed again', async () => {
  await ensureDemoData(server.context.config);
  // The time limit excludes a ride that the simulated fleet finishes during this run.
  const { rowCount } = await server.context.pool.query(
    `SELECT 1 FROM orders WHERE state = 'completed' AND created_at < now() - interval '1 hour'`,
  );
  expect(rowCount).toBe(PAST_RIDES.length);
});

test('a database with real data is refused and left whole, even with --reset', async () => {
  const realServer = await startTestServer();
  onTestFinished(realServer.stop);
  const passenger = await createPassenger(realServer);
  await expect(ensureDemoData(realServer.context.config, { shouldReset: true })).rejects.toThrow(
    'did not create',
  );
  expect((await passenger.api.request('GET /me')).id).toBe(passenger.id);
});

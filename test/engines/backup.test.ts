import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { createTestApi } from '@/test/server/support/api-client';
import { createTestDatabase } from '@/test/server/support/database';
import { createOrder, createRide } from '@/test/server/support/orders';
import { setUpServer } from '@/test/server/support/set-up-server';
import { startTestServer, type TestServer } from '@/test/server/support/test-server';
import { createPassenger, type TestPassenger } from '@/test/server/support/users';

const runProgram = promisify(execFile);
const server = setUpServer();
let restoredServer: TestServer;
let passenger: TestPassenger;
let restoredPassenger: TestPassenger;

// The commands are the ones in docs/production.md.
beforeAll(async () => {
  ({ passenger } = await createRide(server, { state: 'done' }));
  await createOrder(passenger, {
    scheduledAt: server.clock.getInstantAfter({ hours: 3 }),
    wishes: [{ code: 'pet' }],
  });

  const directory = await mkdtemp(path.join(tmpdir(), 'kareta-backup-'));
  const dumpPath = path.join(directory, 'kareta.dump');
  const database = await createTestDatabase({ isMigrated: false });
  await runProgram('pg_dump', ['--format=custom', '--file', dumpPath, server.database.url]);
  await runProgram('pg_restore', ['--no-owner', '--single-transaction', '--dbname', database.url, dumpPath]);

  restoredServer = await startTestServer({ peer: { ...server, database } });
  restoredPassenger = { ...passenger, api: createTestApi(restoredServer.url, passenger.token) };
  return async () => {
    await restoredServer.stop();
    await Promise.all([database.drop(), rm(directory, { recursive: true })]);
  };
});

async function loadOrders({ api }: TestPassenger) {
  const { items } = await api.request('GET /orders', { query: {} });
  return Promise.all(items.map(({ id }) => api.request('GET /orders/:id', { params: { id } })));
}

test('a restored database serves the same orders to the same session', async () => {
  const orders = await loadOrders(passenger);
  expect(orders).toHaveLength(2);
  expect(await loadOrders(restoredPassenger)).toEqual(orders);
});

test('a pending reminder is still sent after a restore', async () => {
  const countNotices = async () =>
    (await restoredPassenger.api.request('GET /notices', { query: {} })).items.length;
  const initialCount = await countNotices();
  server.clock.advance({ hours: 2, minutes: 1 });
  await restoredServer.runDueJobs();
  expect(await countNotices()).toBe(initialCount + 1);
});

test('order numbers continue after a restore', async () => {
  const [latestOrder] = await loadOrders(passenger);
  expect((await createOrder(await createPassenger(restoredServer))).number).toBeGreaterThan(
    latestOrder.number,
  );
});

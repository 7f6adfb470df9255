import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request as createHttpRequest } from 'node:http';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '@/server/config';
import { buildLocationReport } from './support/locations';
import { PLACES } from './support/places';
import { startServerProcess } from './support/server-process';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { TEST_SETTINGS } from './support/test-server';
import { createDriver, createPassenger } from './support/users';

const MAX_BYTES = 64 * 1024;
const REQUESTS_PER_MINUTE = 200;

// The in-process server only creates users. Every request goes to `target`, whose heap is capped at 256 MB.
const server = setUpServer();
let target;

beforeAll(async () => {
  target = startServerProcess({
    ...TEST_SETTINGS,
    DATABASE_URL: server.database.url,
    RATE_LIMIT_PER_USER: String(REQUESTS_PER_MINUTE),
  });
  await target.waitUntilListening();
});
afterEach(async () => expect((await fetch(`${target.url}/api/health`)).status).toBe(200));
afterAll(() => target.kill());

const runConcurrently = (count, run) => Promise.all(Array.from({ length: count }, run));
const countRateLimited = (replies) => replies.filter((reply) => reply.error?.code === 'rate_limited').length;
const nestArrays = (depth) => '['.repeat(depth) + ']'.repeat(depth);

async function sendBody({ token }, body, method = 'PATCH', path = '/me') {
  const response = await fetch(`${target.url}/api${path}`, {
    method,
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  await response.arrayBuffer();
  return response.status;
}

/** Sends `firstBytes` of a body that never ends, so a response proves that the server did not wait for it. */
async function sendUnfinishedBody({ token }, headers, firstBytes) {
  const request = createHttpRequest(`${target.url}/api/me`, {
    method: 'PATCH',
    headers: { ...headers, authorization: `Bearer ${token}` },
  });
  request.write(firstBytes);
  const [response] = await once(request, 'response');
  request.on('error', () => undefined).destroy();
  return response.statusCode;
}

async function openSocket(user) {
  const connection = await connectSocket(target, user);
  onTestFinished(() => void connection.socket.close());
  return connection;
}

test.each([
  [MAX_BYTES, 200],
  [MAX_BYTES + 1, 413],
])('a body of %i bytes answers %i', async (byteCount, expectedStatus) => {
  expect(await sendBody(await createPassenger(server), '{}'.padEnd(byteCount))).toBe(expectedStatus);
});

test.each([
  [16, 200],
  [17, 422],
  [30_000, 422],
])('a body nested %i levels answers %i', async (depth, expectedStatus) => {
  expect(await sendBody(await createPassenger(server), `{"extra":${nestArrays(depth - 1)}}`)).toBe(
    expectedStatus,
  );
});

test.each([
  [100, 200],
  [101, 422],
])('a body with an array of %i items answers %i', async (itemCount, expectedStatus) => {
  const body = JSON.stringify({ extra: Array(itemCount).fill(0) });
  expect(await sendBody(await createPassenger(server), body)).toBe(expectedStatus);
});

test.each([
  ['declared as 1 GB', { 'content-length': 2 ** 30 }, '{'],
  ['of undeclared length', {}, Buffer.alloc(MAX_BYTES + 1)],
])('100 concurrent bodies %s are refused before they end', async (_name, headers, firstBytes) => {
  const passenger = await createPassenger(server);
  const statuses = await runConcurrently(100, () => sendUnfinishedBody(passenger, headers, firstBytes));
  expect(new Set(statuses)).toEqual(new Set([413]));
});

test('concurrent bodies with 20,000 invalid items each are refused', async () => {
  const passenger = await createPassenger(server);
  const body = JSON.stringify({ wishes: Array(20_000).fill({}) });
  const statuses = await runConcurrently(30, () => sendBody(passenger, body, 'POST', '/quotes'));
  expect(new Set(statuses)).toEqual(new Set([422]));
});

test('a URL over 16 KB answers 431', async () => {
  expect((await fetch(`${target.url}/api/config?q=${'a'.repeat(17 * 1024)}`)).status).toBe(431);
});

test.each(['/%00.js', '/%E0%A4%A.js', '/..%2F..%2Fpackage.json', '/api/%'])(
  'the malformed path %s answers 404',
  async (path) => {
    expect((await fetch(target.url + path)).status).toBe(404);
  },
);

test('a burst of requests is refused past the rate limit', async () => {
  const passenger = await createPassenger(server);
  const statuses = await runConcurrently(REQUESTS_PER_MINUTE + 50, () => sendBody(passenger, 'null'));
  expect(statuses.filter((status) => status === 429)).toHaveLength(50);
});

test.each([
  ['message:send', 120, {}],
  ['driver:location', 3000, buildLocationReport(null, PLACES.arbat)],
])('a burst of %s is refused past %i events', async (name, limit, payload) => {
  const connection = await openSocket(await createDriver(server));
  expect(countRateLimited(await runConcurrently(limit + 50, () => connection.send(name, payload)))).toBe(50);
});

test('the 51st socket of an account is refused', async () => {
  const passenger = await createPassenger(server);
  await runConcurrently(50, () => openSocket(passenger));
  await expect(openSocket(passenger)).rejects.toThrow('rate_limited');
});

test('an event nested 30,000 levels leaves the socket usable', async () => {
  const { socket, flushEvents } = await openSocket(await createPassenger(server));
  socket.io.engine.write(`2["message:send",${nestArrays(30_000)}]`);
  expect(await flushEvents()).toMatchObject({ error: { code: 'not_found' } });
});

test.each([
  ['over 64 KB', `2["message:send","${'a'.repeat(MAX_BYTES)}"]`],
  ['with an object as its event name', '2[{"toString":1}]'],
  ['that announces a billion attachments', '51000000000-["message:send"]'],
])('a packet %s closes the socket', async (_name, packet) => {
  const { socket } = await openSocket(await createPassenger(server));
  socket.io.engine.write(packet);
  await expect.poll(() => socket.connected).toBe(false);
});

test.each([
  ['rateLimitPerUser', 'a minute'],
  ['rateLimitPerAddress', 'a minute'],
  ['codeLimitPerPhone', 'an hour for a phone'],
  ['codeLimitPerAddress', 'an hour from an address'],
])('docs/api.md states the default %s', (setting, unit) => {
  const limit = loadConfig({ ...TEST_SETTINGS, DATABASE_URL: server.database.url })[setting];
  expect(readFileSync('docs/api.md', 'utf8')).toContain(` ${limit.toLocaleString('en-US')} ${unit}`);
});

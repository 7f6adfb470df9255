import { expect, onTestFinished, test, vi } from 'vitest';
import { deleteExpiredSessionsJob } from '@/server/sessions/jobs';
import { createSessionStore } from '@/server/sessions/session-store';
import { createSession } from '@/server/sessions/session-token';
import { createTestApi } from './support/api-client';
import { setUpServer } from './support/set-up-server';
import { startTestServer } from './support/test-server';
import { createPassenger } from './support/users';

const server = setUpServer();

/** A store that hears no notifications, so a test decides when it is invalidated. */
function createIsolatedStore({ isBusConnected = true } = {}) {
  const query = vi.fn((...queryArguments: [string]) => server.context.pool.query(...queryArguments));
  const bus = { subscribe: vi.fn(), onConnectionChange: vi.fn(), isConnected: () => isBusConnected };
  return {
    query,
    bus,
    store: createSessionStore({ client: { query }, bus, now: server.clock.now } as never),
  };
}

const deleteSessions = (profileId: string) =>
  server.context.pool.query('DELETE FROM sessions WHERE profile_id = $1', [profileId]);

test('signing out ends only the current session', async () => {
  const passenger = await createPassenger(server);
  const otherDevice = createTestApi(
    server.url,
    await createSession(server.context, passenger.id, server.clock.now()),
  );
  await passenger.api.request('DELETE /sessions/current');
  expect((await passenger.api.requestError('GET /me')).status).toBe(401);
  expect((await otherDevice.request('GET /me')).id).toBe(passenger.id);
});

test('signing out on one server evicts the session from the cache of another', async () => {
  const peer = await startTestServer({ peer: server });
  onTestFinished(peer.stop);
  const passenger = await createPassenger(server);
  expect(await peer.context.sessions.authenticate(passenger.token)).not.toBeNull();
  await passenger.api.request('DELETE /sessions/current');
  await expect.poll(() => peer.context.sessions.authenticate(passenger.token)).toBeNull();
});

test('blocking a profile in SQL evicts its cached session', async () => {
  const passenger = await createPassenger(server);
  await passenger.api.request('GET /me');
  await server.context.pool.query('UPDATE profiles SET is_blocked = true WHERE id = $1', [passenger.id]);
  await expect.poll(() => server.context.sessions.authenticate(passenger.token)).toBeNull();
});

test('a known session needs no query', async () => {
  const { store, query } = createIsolatedStore();
  const { token } = await createPassenger(server);
  await store.authenticate(token);
  await store.authenticate(token);
  expect(query).toHaveBeenCalledOnce();
});

test('a session that is revoked while it loads is not cached', async () => {
  const { store, query } = createIsolatedStore();
  const { id, token } = await createPassenger(server);
  query.mockImplementationOnce(async (statement) => {
    const staleResult = await server.context.pool.query(statement);
    await deleteSessions(id);
    store.invalidateProfile(id);
    return staleResult;
  });
  await store.authenticate(token);
  expect(await store.authenticate(token)).toBeNull();
});

test('nothing is cached while notifications cannot arrive', async () => {
  const { store } = createIsolatedStore({ isBusConnected: false });
  const { id, token } = await createPassenger(server);
  await store.authenticate(token);
  await deleteSessions(id);
  expect(await store.authenticate(token)).toBeNull();
});

test('the cache is dropped when notifications stop', async () => {
  const { store, bus } = createIsolatedStore();
  const { id, token } = await createPassenger(server);
  await store.authenticate(token);
  await deleteSessions(id);
  bus.onConnectionChange.mock.calls[0][0](false);
  expect(await store.authenticate(token)).toBeNull();
});

test('a session expires after 180 days without use', async () => {
  const passenger = await createPassenger(server);
  await passenger.api.request('GET /me');
  server.clock.advance({ days: 180 });
  expect((await passenger.api.requestError('GET /me')).status).toBe(401);
});

test('the cleanup job deletes an idle session and keeps one in use', async () => {
  await createPassenger(server);
  const activePassenger = await createPassenger(server);
  server.clock.advance({ days: 100 });
  await activePassenger.api.request('GET /me');
  server.clock.advance({ days: 100 });
  await deleteExpiredSessionsJob.run(server.context, {});
  const { rows } = await server.context.pool.query('SELECT profile_id FROM sessions');
  expect(rows).toEqual([{ profile_id: activePassenger.id }]);
});

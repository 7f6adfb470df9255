import pg from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { postLocation } from './support/locations';
import { getOrder } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { connectSocket } from './support/sockets';
import { blockStaffMember } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

// Each test forces one interleaving that the busy-day simulation would hit only by chance.

const server = setUpServer();
afterEach(() => vi.restoreAllMocks());

/** Makes the next call of `target[methodName]` run `action` before it returns. */
function runDuringNextCall(target, methodName, action) {
  const method = target[methodName];
  vi.spyOn(target, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await method(...parameters);
    await action();
    return result;
  });
}

/** Takes a lock in a separate transaction, and returns the function that releases it. */
async function holdLock(lockSql) {
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`BEGIN; ${lockSql}`);
  return () => client.query('COMMIT');
}

async function countLockWaits() {
  const { rowCount } = await server.context.pool.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('an address changed while another amendment is being routed is kept', async () => {
  const { passenger, dispatcher, order } = await createRide(server);
  const amendOrder = (body) =>
    dispatcher.api.request('PATCH /dispatch/orders/:id', { params: { id: order.id }, body });
  runDuringNextCall(server.context.router, 'findRoute', () => amendOrder({ originPlace: PLACES.arbat }));

  await amendOrder({ destPlace: PLACES.moscowCity });

  expect(await getOrder(passenger, order.id)).toMatchObject({
    originPlace: PLACES.arbat,
    destPlace: PLACES.moscowCity,
    ...(await server.context.router.findRoute(PLACES.arbat, PLACES.moscowCity)),
  });
});

test('a dispatcher blocked during the handshake keeps no socket', async () => {
  const [dispatcher, colleague] = [await createDispatcher(server), await createDispatcher(server)];
  runDuringNextCall(server.context.sessions, 'authenticate', () =>
    blockStaffMember(colleague, 'dispatchers', dispatcher),
  );
  const { socket } = await connectSocket(server, dispatcher);
  await expect.poll(() => socket.connected).toBe(false);
});

test("a driver's message sent during the passenger's account deletion is not stored", async () => {
  const { passenger, driver, tripId } = await createRide(server);
  const connection = await connectSocket(server, driver);
  // Holds the deletion after it has removed the messages, and before it commits.
  const releaseLock = await holdLock('LOCK sign_in_codes');
  const deletion = passenger.api.request('DELETE /me');
  await expect.poll(countLockWaits).toBe(1);

  const reply = connection.sendMessage(tripId, 'Анна, я у второго подъезда');
  await expect.poll(countLockWaits).toBe(2);
  await releaseLock();
  await deletion;

  expect(await reply).toMatchObject({ error: { code: 'chat_closed' } });
});

test('two fills that rank the same drivers in opposite orders do not deadlock', async () => {
  const [passenger, dispatcher] = [await createPassenger(server), await createDispatcher(server)];
  const orders = [];
  for (const originPlace of [PLACES.tverskaya, PLACES.moscowCity]) {
    const driver = await createDriver(server, { class: 'minivan' });
    await postLocation(driver, null, originPlace);
    orders.push(await createOrder(passenger, { class: 'minivan', originPlace, carCount: 2 }));
  }
  const query = vi.spyOn(pg.Client.prototype, 'query');
  const releaseLock = await holdLock('SELECT FROM drivers FOR UPDATE');

  const fills = orders.map(({ id }) =>
    dispatcher.api.request('POST /dispatch/orders/:id/fill', { params: { id } }),
  );
  await expect.poll(countLockWaits).toBe(2);
  await releaseLock();
  await Promise.all(fills);

  expect(query).not.toHaveBeenCalledWith('ROLLBACK');
});

import { afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { AUTO_ASSIGN_LOCK_NAME, runAutoAssignRound } from '@/server/auto-assign/run-round';
import { startAutoAssign } from '@/server/auto-assign/scheduler';
import { postLocation } from './support/locations';
import { approveOrder, getOrder } from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
let dispatcher;
let defaultSettings;

const saveSettings = (body) => dispatcher.api.request('PUT /dispatch/auto-assign', { body });
const runRound = () => runAutoAssignRound(server.context);

async function resetFleet() {
  await saveSettings({ enabled: true, delaySeconds: 0 });
  await server.context.pool.query(
    `UPDATE drivers SET is_on_shift = false; UPDATE trips SET state = 'cancelled' WHERE state = 'searching'`,
  );
}

beforeAll(async () => {
  dispatcher = await createDispatcher(server);
  defaultSettings = await dispatcher.api.request('GET /dispatch/auto-assign');
  await resetFleet();
});
afterEach(resetFleet);

async function createDriverAt(point, options = {}) {
  const driver = await createDriver(server, options);
  await postLocation(driver, null, point);
  return driver;
}

async function placeOrder(overrides = {}) {
  const passenger = await createPassenger(server);
  const { id } = await createOrder(passenger, overrides);
  const loadTrips = async () => (await getOrder(passenger, id)).trips;
  return { id, loadTrips, loadDriverId: async () => (await loadTrips())[0].driverId };
}

async function loadAssignmentEvents(order) {
  const query = server.context.db.selectFrom('orderEvents').select('actorId').where('orderId', '=', order.id);
  return query.where('type', '=', 'driver_assigned').execute();
}

test('is on by default, with a delay of 60 seconds', () => {
  expect(defaultSettings).toEqual({ enabled: true, delaySeconds: 60 });
});

test('refuses a negative delay', async () => {
  const error = await dispatcher.api.requestError('PUT /dispatch/auto-assign', {
    body: { enabled: true, delaySeconds: -1 },
  });
  expect(error.fields).toEqual({ delaySeconds: 'too_small' });
});

test('the scheduler assigns the nearest driver, with no actor', async () => {
  await createDriverAt(PLACES.moscowCity);
  const nearest = await createDriverAt(PLACES.arbat);
  const order = await placeOrder();
  onTestFinished(startAutoAssign(server.context, 20));

  await expect.poll(order.loadDriverId).toBe(nearest.id);
  expect(await loadAssignmentEvents(order)).toEqual([{ actorId: null }]);
});

test('leaves a trip to dispatchers until the delay has passed', async () => {
  await saveSettings({ enabled: true, delaySeconds: 60 });
  server.clock.freeze();
  const driver = await createDriverAt(PLACES.arbat);
  const order = await placeOrder();

  server.clock.advance({ seconds: 59 });
  await runRound();
  expect(await order.loadDriverId()).toBeNull();

  server.clock.advance({ seconds: 1 });
  await runRound();
  expect(await order.loadDriverId()).toBe(driver.id);
});

test('restarts the delay when an order is approved', async () => {
  await saveSettings({ enabled: true, delaySeconds: 600 });
  const order = await placeOrder({ carCount: 6 });
  server.clock.advance({ minutes: 11 });
  await createDriverAt(PLACES.arbat);
  await approveOrder(dispatcher, order.id);
  await runRound();
  expect(await loadAssignmentEvents(order)).toEqual([]);
});

test('does nothing when turned off', async () => {
  await saveSettings({ enabled: false, delaySeconds: 0 });
  await createDriverAt(PLACES.arbat);
  const order = await placeOrder();
  await runRound();
  expect(await order.loadDriverId()).toBeNull();
});

test.each([
  [50, 1],
  [70, 0],
])('a pre-order %d minutes ahead gets %d drivers', async (minutes, assignmentCount) => {
  await createDriverAt(PLACES.arbat);
  const order = await placeOrder({ scheduledAt: server.clock.getInstantAfter({ minutes }) });
  await runRound();
  expect(await loadAssignmentEvents(order)).toHaveLength(assignmentCount);
});

test('passes over nearer cars of another class or without the equipment', async () => {
  await createDriverAt(PLACES.tverskaya, { class: 'vip', childSeats: { 1: 1 } });
  await createDriverAt(PLACES.tverskaya);
  const equipped = await createDriverAt(PLACES.moscowCity, { childSeats: { 1: 1 } });
  const order = await placeOrder({ wishes: [{ code: 'child_seat', seatCategory: '1' }] });
  await runRound();
  expect(await order.loadDriverId()).toBe(equipped.id);
});

test.each([
  ['awaits approval', { carCount: 6 }],
  ['needs a nanny', { wishes: [{ code: 'child_seat', seatCategory: '1' }, { code: 'nanny' }] }],
])('skips an order that %s', async (_reason, overrides) => {
  await createDriverAt(PLACES.arbat, { childSeats: { 1: 1 } });
  const order = await placeOrder(overrides);
  await runRound();
  expect(await loadAssignmentEvents(order)).toEqual([]);
});

test.each([
  [
    'is off shift',
    ({ id }) => server.context.pool.query('UPDATE drivers SET is_on_shift = false WHERE id = $1', [id]),
  ],
  [
    'is blocked',
    ({ id }) => server.context.pool.query('UPDATE profiles SET is_blocked = true WHERE id = $1', [id]),
  ],
  ['has not reported for six minutes', () => server.clock.advance({ minutes: 6 })],
  ['has an active trip', (driver) => createRide(server, { driver, state: 'en_route' })],
  [
    'could not return from the airport for the next booking',
    (driver) =>
      createRide(server, { driver, order: { scheduledAt: server.clock.getInstantAfter({ minutes: 95 }) } }),
  ],
])('skips a driver who %s', async (_condition, applyCondition) => {
  await applyCondition(await createDriverAt(PLACES.arbat));
  const order = await placeOrder();
  await runRound();
  expect(await order.loadDriverId()).toBeNull();
});

test('takes the next driver when the matched one leaves the shift during the round', async () => {
  const nearest = await createDriverAt(PLACES.arbat);
  const next = await createDriverAt(PLACES.moscowCity);
  const order = await placeOrder();
  const client = await server.context.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query('UPDATE drivers SET is_on_shift = false WHERE id = $1', [nearest.id]);

  const round = runRound();
  const blockedQuery =
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
  await expect.poll(async () => (await client.query(blockedQuery)).rowCount).toBeGreaterThan(0);
  await client.query('COMMIT');
  await round;
  expect(await order.loadDriverId()).toBe(next.id);
});

test('fills as many cars of an order as there are drivers', async () => {
  await Promise.all([PLACES.arbat, PLACES.moscowCity].map((point) => createDriverAt(point)));
  const order = await placeOrder({ carCount: 3 });
  await runRound();
  expect((await order.loadTrips()).map((trip) => trip.state).sort()).toEqual([
    'assigned',
    'assigned',
    'searching',
  ]);
});

test('skips a round while another server holds the lock', async () => {
  await createDriverAt(PLACES.arbat);
  const order = await placeOrder();
  const client = await server.context.pool.connect();
  await client.query('SELECT pg_advisory_lock(hashtext($1))', [AUTO_ASSIGN_LOCK_NAME]);
  await runRound();
  await client.query('SELECT pg_advisory_unlock_all()');
  client.release();
  expect(await order.loadDriverId()).toBeNull();
});

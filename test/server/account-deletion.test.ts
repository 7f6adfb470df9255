import { describe, expect, test } from 'vitest';
import { orderSchema } from '@/domain/contracts/order';
import { sendMessage } from '@/server/chat/send-message';
import { createCompanyAccount } from './support/company-accounts';
import { getOrder, reportHandover } from './support/order-actions';
import { advanceTrip, createOrder, createRide } from './support/orders';
import { activateRoute, requestRoute } from './support/regular-routes';
import { requestRental } from './support/rentals';
import { setUpServer } from './support/set-up-server';
import { assignNanny, createNanny } from './support/staff';
import { createDriver, createPassenger, type TestPassenger, type TestUser } from './support/users';

/** Every free-text detail of the passenger contains this marker. */
const MARKER = 'Zvezdochetova';
const HOME = { label: MARKER, address: MARKER, entrance: MARKER, lat: 55.761234, lng: 37.612345 };
const SCHOOL = { label: MARKER, address: `${MARKER} 2`, lat: 55.712345, lng: 37.523456 };
const RIDER = { name: MARKER, phone: '+79267770011' };
const GUARDIAN_PHONE = '+79267770022';
const ORDER_DETAILS = { originPlace: HOME, destPlace: SCHOOL, note: MARKER };

const server = setUpServer({
  router: {
    findRoute: async (...points) => ({
      km: 9,
      minutes: 20,
      routeSource: 'valhalla',
      routePath: points.map(({ lat, lng }) => ({ lat, lng })),
    }),
  },
});

/** Searches every row of every table, including the job queue's schema. */
async function findTablesContaining(values: (string | number)[]): Promise<string[]> {
  const { client } = server.context;
  const { rows: tables } = await client.query(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const matchingTables = [];
  for (const { name } of tables) {
    const { rowCount } = await client.query(`SELECT FROM ${name} AS entry WHERE entry::text ILIKE ANY($1)`, [
      patterns,
    ]);
    if (rowCount) matchingTables.push(name);
  }
  return matchingTables;
}

async function finishChildRide(passenger: TestPassenger, dispatcher: TestUser, paymentMethodId: string) {
  const driver = await createDriver(server, { childSeats: { '1': 1 } });
  const { tripId, order } = await createRide(server, {
    passenger,
    dispatcher,
    driver,
    order: {
      ...ORDER_DETAILS,
      paymentMethodId,
      rider: RIDER,
      transferNumber: MARKER,
      wishes: [
        { code: 'child_seat', seatCategory: '1' },
        {
          code: 'nanny',
          children: [{ name: MARKER, age: 3 }],
          guardianName: MARKER,
          guardianPhone: GUARDIAN_PHONE,
        },
        { code: 'sign_meet', signText: MARKER },
      ],
    },
  });
  const params = { id: tripId };
  const nanny = await createNanny(dispatcher, 'Вера Орлова');
  await assignNanny(dispatcher, params.id, nanny);
  for (const sender of [passenger, driver]) {
    const user = await server.context.sessions.authenticate(sender.token);
    await sendMessage(server.context, user!, { tripId, body: MARKER, clientId: 'message-1' });
  }
  await advanceTrip(driver, tripId, 'on_trip');
  await reportHandover(driver, params.id, { outcome: 'nobody_came' });
  await reportHandover(driver, params.id, { outcome: 'handed_over', recipientName: MARKER });
  await advanceTrip(driver, tripId, 'done');
  const lastPosition = { lat: SCHOOL.lat, lng: SCHOOL.lng, recordedAtMs: 0, positionAt: server.clock.now() };
  await server.context.db
    .insertInto('driverPositions')
    .values({ driverId: driver.id, tripId, ...lastPosition })
    .execute();
  await dispatcher.api.request('POST /dispatch/trips/:id/fare-corrections', {
    params,
    body: { reason: 'other', amount: 100, comment: MARKER, currentFare: order.total },
  });
  await passenger.api.request('PUT /trips/:id/feedback', { params, body: { stars: 4, comment: MARKER } });
  return order;
}

async function cancelDelivery(passenger: TestPassenger, dispatcher: TestUser) {
  const delivery = { recipientName: MARKER, recipientPhone: RIDER.phone, cargo: MARKER };
  const { order } = await createRide(server, {
    passenger,
    dispatcher,
    order: { ...ORDER_DETAILS, class: 'delivery', delivery },
  });
  const params = { id: order.id };
  await dispatcher.api.request('PATCH /dispatch/orders/:id', {
    params,
    body: { originPlace: SCHOOL, destPlace: HOME },
  });
  await dispatcher.api.request('POST /dispatch/orders/:id/cancel', {
    params,
    body: { reason: 'other', comment: MARKER },
  });
}

async function createActiveRoute(passenger: TestPassenger, dispatcher: TestUser) {
  const route = await requestRoute(passenger, {
    origin: HOME,
    dest: SCHOOL,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    permanentDriver: false,
    rider: RIDER,
  });
  await activateRoute(dispatcher, route, {});
}

/** An account that has used every feature that stores personal details. */
async function createUsedAccount() {
  const { dispatcher, employee: passenger } = await createCompanyAccount(server);
  const { api } = passenger;
  await api.request('PATCH /me', { body: { name: MARKER, pushToken: MARKER } });
  await api.request('POST /places', { body: HOME });
  await api.request('POST /feedback', { body: { stars: 5, comment: MARKER } });
  await api.request('POST /sessions/code', { body: { phone: passenger.phone } });
  await requestRental(passenger, { comment: MARKER });
  const order = await finishChildRide(passenger, dispatcher, passenger.corporateMethodId);
  await createActiveRoute(passenger, dispatcher);
  await server.runDueJobs();
  await cancelDelivery(passenger, dispatcher);
  return { passenger, dispatcher, order };
}

describe('personal details', () => {
  test('no table holds any of them afterwards', async () => {
    const { passenger } = await createUsedAccount();
    const phoneDigits = [passenger.phone, RIDER.phone, GUARDIAN_PHONE].map((phone) => phone.slice(2));
    const details = [MARKER, ...phoneDigits, HOME.lat, HOME.lng, SCHOOL.lat, SCHOOL.lng];
    expect(await findTablesContaining(details)).toEqual(
      expect.arrayContaining(['orders', 'trips', 'order_events', 'messages', 'notices', 'rate_limits']),
    );

    await passenger.api.request('DELETE /me');

    expect(await findTablesContaining(details)).toEqual([]);
  });

  test('the profile id is gone once pending jobs have run', async () => {
    const { passenger } = await createUsedAccount();
    await passenger.api.request('DELETE /me');
    await server.runDueJobs();

    expect(await findTablesContaining([passenger.id])).toEqual([]);
  });

  test('an anonymized order still fits its contract', async () => {
    const { passenger, dispatcher, order } = await createUsedAccount();
    await passenger.api.request('DELETE /me');
    const anonymizedOrder = await getOrder(dispatcher, order.id);

    expect(orderSchema.parse(anonymizedOrder)).toMatchObject({
      state: 'completed',
      estimate: order.estimate,
      originPlace: { lat: 55.8, lng: 37.6 },
      routePath: null,
    });
  });
});

test.each(['en_route', 'arrived', 'on_trip'] as const)(
  'deletion is refused and changes nothing during %s',
  async (state) => {
    const passenger = await createPassenger(server);
    const preorder = await createOrder(passenger, { scheduledAt: server.clock.getInstantAfter({ days: 1 }) });
    await createRide(server, { state, passenger });

    expect((await passenger.api.requestError('DELETE /me')).code).toBe('ride_in_progress');
    expect((await getOrder(passenger, preorder.id)).state).toBe('confirmed');
  },
);

test('a booked order is cancelled for its driver', async () => {
  const { passenger, driver } = await createRide(server);
  await passenger.api.request('DELETE /me');

  expect(await driver.api.request('GET /driver/trips')).toMatchObject([
    { state: 'cancelled', cancellation: { reason: 'account_deleted' } },
  ]);
});

test('the session ends', async () => {
  const { api } = await createPassenger(server);
  await api.request('DELETE /me');

  expect((await api.requestError('GET /places')).status).toBe(401);
});

test('the same phone starts again empty', async () => {
  const { passenger } = await createRide(server, { state: 'done' });
  await passenger.api.request('DELETE /me');
  const { api } = await createPassenger(server, { phone: passenger.phone });

  expect((await api.request('GET /orders', { query: {} })).items).toEqual([]);
});

test('orders sent during the deletion leave no details behind', async () => {
  const passenger = await createPassenger(server);
  const sendOrder = () => createOrder(passenger, ORDER_DETAILS).catch(() => null);
  await Promise.all([
    sendOrder(),
    sendOrder(),
    passenger.api.request('DELETE /me'),
    sendOrder(),
    sendOrder(),
  ]);

  expect(await findTablesContaining([MARKER])).toEqual([]);
});

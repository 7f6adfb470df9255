import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { deliverSms, listNoticeKinds } from './support/notices';
import { approveOrder, assignDriver, cancelTrip, reportHandover } from './support/order-actions';
import { advanceTrip, buildOrderBody, createOrder, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';
import { assignNanny, createNanny } from './support/staff';
import { createDispatcher, createDriver, createPassenger, generatePhone } from './support/users';

const server = setUpServer();

async function createSearchingOrder(overrides?: Parameters<typeof createOrder>[1]) {
  const dispatcher = await createDispatcher(server);
  const passenger = await createPassenger(server);
  const order = await createOrder(passenger, overrides);
  return { dispatcher, passenger, order, params: { id: order.id } };
}

describe('SMS to the passenger', () => {
  test('gives the approved price', async () => {
    const scheduledAt = server.clock.getInstantAfter({ days: 30 });
    const { dispatcher, passenger, params } = await createSearchingOrder({
      destPlace: PLACES.tver,
      scheduledAt,
    });
    await dispatcher.api.request('POST /dispatch/orders/:id/approve', { params, body: { price: 15_000 } });
    expect(await deliverSms(server, passenger.phone)).toEqual([expect.stringMatching(/стоит 15\s000\s₽/)]);
  });

  test('is sent once when a new address changes the price', async () => {
    const { dispatcher, passenger, params } = await createSearchingOrder();
    await dispatcher.api.request('PATCH /dispatch/orders/:id', { params, body: { destPlace: PLACES.arbat } });
    expect(await deliverSms(server, passenger.phone)).toEqual([
      expect.stringMatching(/Адрес изменён.*Арбат.*Стоимость/),
    ]);
  });

  test('gives the reason for a cancellation once for all cars', async () => {
    const { dispatcher, passenger, params } = await createSearchingOrder({ carCount: 3 });
    await dispatcher.api.request('POST /dispatch/orders/:id/cancel', { params, body: { reason: 'no_car' } });
    expect(await deliverSms(server, passenger.phone)).toEqual([
      expect.stringMatching(/Заказ отменён.*машины не нашлось/),
    ]);
  });

  test('names a replacement driver', async () => {
    const { dispatcher, passenger, driver, tripId } = await createRide(server);
    await assignDriver(dispatcher, tripId, await createDriver(server, { name: 'Олег Зайцев' }), {
      replaces: driver.id,
    });
    expect(await deliverSms(server, passenger.phone)).toEqual([
      expect.stringMatching(/Водитель заменён.*Олег Зайцев/),
    ]);
  });

  test('announces a substitute for the preferred driver', async () => {
    const { passenger, driver } = await createRide(server, { state: 'done' });
    await createRide(server, {
      passenger,
      order: { wishes: [{ code: 'preferred_driver', driverId: driver.id }] },
    });
    expect(await deliverSms(server, passenger.phone)).toContainEqual(
      expect.stringContaining('Приедет другой водитель'),
    );
  });

  test('explains a fare correction', async () => {
    const { dispatcher, passenger, order, tripId } = await createRide(server, { state: 'done' });
    const body = { reason: 'toll', amount: 450, currentFare: order.total } as const;
    await dispatcher.api.request('POST /dispatch/trips/:id/fare-corrections', {
      params: { id: tripId },
      body,
    });
    expect(await deliverSms(server, passenger.phone)).toContainEqual(
      expect.stringMatching(/Платная дорога: \+450\s₽/),
    );
  });

  test('confirms a phone order with its tracking link', async () => {
    const caller = await createPassenger(server);
    const { api } = await createDispatcher(server);
    const order = await api.request('POST /dispatch/callers/:id/orders', {
      params: { id: caller.id },
      headers: { 'idempotency-key': randomUUID() },
      body: buildOrderBody(caller),
    });
    expect(await deliverSms(server, caller.phone)).toEqual([expect.stringContaining(order.trackingUrl!)]);
  });
});

test('tells a replaced driver', async () => {
  const { dispatcher, driver, tripId } = await createRide(server);
  await assignDriver(dispatcher, tripId, await createDriver(server), { replaces: driver.id });
  expect(await listNoticeKinds(driver)).toEqual(['driver_assigned', 'driver_removed']);
});

test("tells only the driver of the passenger's own cancellation", async () => {
  const { passenger, driver, tripId } = await createRide(server);
  await cancelTrip(passenger, tripId);
  expect(await listNoticeKinds(driver)).toEqual(['driver_assigned', 'cancelled']);
  expect(await listNoticeKinds(passenger)).toEqual(['driver_assigned']);
});

test.each([
  { code: 'silent', expectedKinds: [] },
  { code: 'pet', expectedKinds: ['wishes_need_attention'] },
  { code: 'elderly_help', expectedKinds: ['wishes_need_attention'] },
] as const)('adding the $code wish gives dispatch $expectedKinds', async ({ code, expectedKinds }) => {
  const { passenger, driver, dispatcher, order } = await createRide(server);
  await passenger.api.request('PUT /orders/:id/wishes', {
    params: { id: order.id },
    body: { wishes: [{ code }] },
  });
  expect(await listNoticeKinds(driver)).toContain('wishes_changed');
  expect(await listNoticeKinds(dispatcher)).toEqual(expectedKinds);
});

describe('a trip with a nanny', () => {
  async function startNannyTrip() {
    const ride = await createRide(server, {
      order: { wishes: [{ code: 'child_seat', seatCategory: '2' }, { code: 'nanny' }] },
    });
    const params = { id: ride.tripId };
    const nanny = await createNanny(ride.dispatcher, 'Мария Орлова');
    await assignNanny(ride.dispatcher, params.id, nanny);
    await advanceTrip(ride.driver, ride.tripId, 'on_trip');
    return { ...ride, params };
  }

  test('tells the parent of the nanny and of who met the child', async () => {
    const { passenger, driver, params } = await startNannyTrip();
    await reportHandover(driver, params.id, { outcome: 'handed_over', recipientName: 'Вера Павловна' });
    await advanceTrip(driver, params.id, 'done');
    expect(await listNoticeKinds(passenger)).toEqual([
      'driver_assigned',
      'nanny_assigned',
      'arrived',
      'handed_over',
    ]);
    expect(await deliverSms(server, passenger.phone)).toContainEqual(
      expect.stringContaining('Вера Павловна'),
    );
  });

  test('alerts the parent and dispatch when nobody came', async () => {
    const { passenger, driver, dispatcher, params } = await startNannyTrip();
    await reportHandover(driver, params.id, { outcome: 'nobody_came' });
    expect(await deliverSms(server, passenger.phone)).toContainEqual(
      expect.stringContaining('никто не встретил'),
    );
    expect(await listNoticeKinds(dispatcher)).toEqual(['nobody_came']);
  });

  test('alerts the parent and dispatch when it is closed with no handover', async () => {
    const { passenger, dispatcher, params } = await startNannyTrip();
    await dispatcher.api.request('POST /dispatch/trips/:id/close', { params, body: {} });
    expect((await listNoticeKinds(passenger)).slice(-2)).toEqual(['arrived', 'handover_missing']);
    expect(await listNoticeKinds(dispatcher)).toEqual(['handover_missing']);
  });
});

test('announces only the first and the last car of a 12-car order', async () => {
  const rider = { name: 'Гость', phone: generatePhone() };
  const { dispatcher, passenger, params } = await createSearchingOrder({ carCount: 12, rider });
  const { trips } = await approveOrder(dispatcher, params.id);

  for (const { id } of trips) {
    const driver = await createDriver(server);
    await assignDriver(dispatcher, id, driver);
    await advanceTrip(driver, id, 'arrived');
  }

  expect(await listNoticeKinds(passenger)).toEqual([
    'order_approved',
    'driver_assigned',
    'arrived',
    'driver_assigned',
    'arrived',
  ]);
  expect(await deliverSms(server, rider.phone)).toHaveLength(1);
});

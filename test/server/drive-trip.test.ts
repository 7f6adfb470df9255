import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '@/domain/moscow-time';
import {
  cancelTrip,
  getDispatchOrder,
  getOrder,
  NANNY_WISHES,
  reportHandover,
  setTripState,
} from './support/order-actions';
import { advanceTrip, createRide } from './support/orders';
import { PLACES } from './support/places';
import { setUpServer } from './support/set-up-server';

const server = setUpServer();

describe('trip states', () => {
  test('completes the order at the estimate', async () => {
    const { order } = await createRide(server, { state: 'done' });
    expect(order).toMatchObject({
      state: 'completed',
      trips: [{ fare: order.estimate, receipt: [{ kind: 'ride', amount: order.estimate }] }],
    });
  });

  test('records each change with its actor', async () => {
    const { dispatcher, order } = await createRide(server, { state: 'en_route' });
    const { events } = await getDispatchOrder(dispatcher, order.id);
    expect(events.map((event) => [event.type, event.actorRole])).toEqual([
      ['created', 'passenger'],
      ['driver_assigned', 'dispatcher'],
      ['en_route', 'driver'],
    ]);
  });

  test('refuses to skip a state', async () => {
    const { driver, tripId } = await createRide(server);
    await expect(setTripState(driver, tripId, 'done')).rejects.toMatchObject({
      status: 409,
      code: 'invalid_state',
    });
  });

  test('applies a repeated tap once', async () => {
    const { dispatcher, driver, order, tripId } = await createRide(server, { state: 'en_route' });
    await setTripState(driver, tripId, 'en_route');
    expect(
      (await getDispatchOrder(dispatcher, order.id)).events.filter(({ type }) => type === 'en_route'),
    ).toHaveLength(1);
  });

  test('allows a driver one active trip', async () => {
    const { driver } = await createRide(server, { state: 'en_route' });
    const { tripId } = await createRide(server, {
      driver,
      order: { scheduledAt: server.clock.getInstantAfter({ hours: 5 }) },
    });
    await expect(setTripState(driver, tripId, 'en_route')).rejects.toMatchObject({
      code: 'driver_has_active_trip',
    });
  });

  test('hides a trip from its driver an hour after it ends', async () => {
    const { driver } = await createRide(server, { state: 'done' });
    server.clock.advance({ minutes: 61 });
    expect(await driver.api.request('GET /driver/trips')).toEqual([]);
  });
});

describe('cancelling', () => {
  test('lowers the total when one of three cars is cancelled', async () => {
    const { passenger, order, tripId } = await createRide(server, { order: { carCount: 3 } });
    expect(await cancelTrip(passenger, tripId)).toMatchObject({
      state: 'confirmed',
      total: order.estimate * 2,
    });
  });

  test('is refused in on_trip', async () => {
    const { passenger, tripId } = await createRide(server, { state: 'on_trip' });
    await expect(cancelTrip(passenger, tripId)).rejects.toMatchObject({ status: 409 });
  });

  test('wins over a tap that the driver queued earlier', async () => {
    const { passenger, driver, tripId } = await createRide(server, { state: 'arrived' });
    await cancelTrip(passenger, tripId);
    await expect(setTripState(driver, tripId, 'on_trip', { delayMs: MINUTE_MS })).rejects.toMatchObject({
      code: 'trip_cancelled',
    });
  });
});

describe('paid waiting', () => {
  const atPickup = { position: PLACES.tverskaya };

  async function getPaidMinutes({ order, arrival = atPickup, waitingMinutes = 25, departure }) {
    const { driver, tripId } = await createRide(server, { state: 'en_route', order });
    server.clock.freeze();
    await setTripState(driver, tripId, 'arrived', arrival);
    server.clock.advance({ minutes: waitingMinutes });
    await setTripState(driver, tripId, 'on_trip', departure);
    const { receipt } = await setTripState(driver, tripId, 'done');
    return receipt.find((line) => line.kind === 'waiting')?.minutes ?? 0;
  }

  test.each([
    ['after 10 free minutes', {}, 15],
    ['after 15 free minutes in VIP', { order: { class: 'vip' } }, 10],
    [
      'after 60 free minutes at an airport',
      {
        order: { originPlace: PLACES.sheremetyevo, destPlace: PLACES.arbat },
        arrival: { position: PLACES.sheremetyevo },
        waitingMinutes: 62,
      },
      2,
    ],
    ['nothing when Arrived was tapped far away', { arrival: { position: PLACES.moscowCity } }, 0],
    ['nothing when no position shows the car at the pickup', { arrival: {} }, 0],
    ['nothing when On trip was tapped after driving off', { departure: { position: PLACES.moscowCity } }, 0],
    ['nothing when the clock moved back while On trip was queued', { departure: { delayMs: -MINUTE_MS } }, 0],
    ['up to the real time of a queued On trip', { departure: { delayMs: 12 * MINUTE_MS } }, 3],
  ])('bills %s', async (_description, scenario, expectedMinutes) => {
    expect(await getPaidMinutes(scenario)).toBe(expectedMinutes);
  });

  test('runs from the booked time when the car is early', async () => {
    const order = { scheduledAt: server.clock.getInstantAfter({ minutes: 40 }) };
    expect(await getPaidMinutes({ order, waitingMinutes: 53 })).toBe(3);
  });
});

describe('child handover', () => {
  const createNannyRide = () => createRide(server, { state: 'on_trip', order: { wishes: NANNY_WISHES } });

  test('shows the parent who received the child', async () => {
    const { passenger, driver, order, tripId } = await createNannyRide();
    await reportHandover(driver, tripId, { outcome: 'handed_over', recipientName: 'Ирина' });
    expect((await getOrder(passenger, order.id)).trips[0].handover).toMatchObject({
      outcome: 'handed_over',
      recipientName: 'Ирина',
    });
  });

  test('is not recorded when the driver finishes the trip', async () => {
    const { driver, tripId } = await createNannyRide();
    expect((await advanceTrip(driver, tripId, 'done')).handover).toBeNull();
  });

  test('is not recorded when dispatch closes the trip', async () => {
    const { dispatcher, tripId } = await createNannyRide();
    const order = await dispatcher.api.request('POST /dispatch/trips/:id/close', {
      params: { id: tripId },
      body: {},
    });
    expect(order.trips[0]).toMatchObject({ state: 'done', handover: null });
  });

  test('keeps the driver from finishing after nobody came', async () => {
    const { driver, tripId } = await createNannyRide();
    await reportHandover(driver, tripId, { outcome: 'nobody_came' });
    await expect(setTripState(driver, tripId, 'done')).rejects.toMatchObject({ code: 'handover_pending' });
  });

  test('alerts dispatch when nobody came', async () => {
    const { dispatcher, driver, order, tripId } = await createNannyRide();
    await reportHandover(driver, tripId, { outcome: 'nobody_came' });
    expect((await getDispatchOrder(dispatcher, order.id)).alerts).toEqual(['nobody_came']);
  });
});

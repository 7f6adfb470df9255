import { beforeAll, describe, expect, test } from 'vitest';
import {
  approveOrder,
  assignDriver,
  CHILD_SEAT,
  collectOutcomes,
  getDispatchOrder,
  NANNY_WISHES,
  putWishes,
  setTripState,
} from './support/order-actions';
import { createOrder, createRide } from './support/orders';
import { setUpServer } from './support/set-up-server';
import { assignNanny, blockStaffMember, createNanny } from './support/staff';
import { createDispatcher, createDriver, createPassenger } from './support/users';

const server = setUpServer();
let dispatcher, passenger;

beforeAll(async () => {
  dispatcher = await createDispatcher(server);
  passenger = await createPassenger(server);
});

const createTripId = async (overrides) => (await createOrder(passenger, overrides)).trips[0].id;

describe('filling an order', () => {
  test('leaves one of 12 cars searching, with the reason, when 11 drivers are free', async () => {
    // No other test in this file creates a driver of this class.
    for (let index = 0; index < 11; index++) await createDriver(server, { class: 'minivan' });
    const { id } = await createOrder(passenger, { class: 'minivan', carCount: 12 });
    await approveOrder(dispatcher, id);

    await dispatcher.api.request('POST /dispatch/orders/:id/fill', { params: { id } });

    const { trips } = await getDispatchOrder(dispatcher, id);
    expect(trips.filter((trip) => trip.state === 'assigned')).toHaveLength(11);
    expect(trips[11]).toMatchObject({ state: 'searching', unfilledReason: 'no_free_driver' });
  });
});

describe('assigning a driver', () => {
  test('tells the slower of two dispatchers', async () => {
    const tripId = await createTripId();
    const drivers = [await createDriver(server), await createDriver(server)];
    expect(await collectOutcomes(drivers.map((driver) => assignDriver(dispatcher, tripId, driver)))).toEqual([
      'assignment_changed',
      'ok',
    ]);
  });

  test('gives a driver only one of two overlapping trips', async () => {
    const tripIds = [await createTripId(), await createTripId()];
    const driver = await createDriver(server);
    expect(await collectOutcomes(tripIds.map((tripId) => assignDriver(dispatcher, tripId, driver)))).toEqual([
      'driver_busy',
      'ok',
    ]);
  });

  test('is refused before the order is approved', async () => {
    const request = assignDriver(dispatcher, await createTripId({ carCount: 6 }), await createDriver(server));
    await expect(request).rejects.toMatchObject({ status: 409, code: 'order_not_approved' });
  });

  test('restarts the trip for a replacement', async () => {
    const { driver, tripId } = await createRide(server, { state: 'arrived' });
    const replacement = await createDriver(server);
    const { trips } = await assignDriver(dispatcher, tripId, replacement, { replaces: driver.id });
    expect(trips[0]).toMatchObject({
      state: 'assigned',
      driverId: replacement.id,
      arrivedAt: null,
      waitingStartedAt: null,
    });
  });

  test('takes the trip from the replaced driver', async () => {
    const { driver, tripId } = await createRide(server);
    await assignDriver(dispatcher, tripId, await createDriver(server), { replaces: driver.id });
    await expect(setTripState(driver, tripId, 'en_route')).rejects.toMatchObject({ status: 404 });
  });

  test('stops flagging equipment that the dispatcher knowingly overrides', async () => {
    const order = await createOrder(passenger, { wishes: [CHILD_SEAT] });
    const { customReasons } = await assignDriver(dispatcher, order.trips[0].id, await createDriver(server), {
      overriddenWishIds: [order.wishes[0].id],
    });
    expect(customReasons).toEqual([]);
  });

  test('ranks a driver who fits above one who lacks a seat, and a booked driver last', async () => {
    const createNamedDriver = (childSeats) => createDriver(server, { name: 'Фёдор Орлов', childSeats });
    const drivers = {
      booked: await createNamedDriver({ 1: 1 }),
      lacking: await createNamedDriver({ 2: 1 }),
      fitting: await createNamedDriver({ 1: 1 }),
    };
    const otherRide = await createRide(server, { driver: drivers.booked });
    const order = await createOrder(passenger, { wishes: [CHILD_SEAT] });

    const candidates = await dispatcher.api.request('GET /dispatch/trips/:id/drivers', {
      params: { id: order.trips[0].id },
      query: { q: 'орлов федор' },
    });

    expect(candidates).toMatchObject([
      { id: drivers.fitting.id, unmetWishIds: [] },
      { id: drivers.lacking.id, unmetWishIds: [order.wishes[0].id] },
      { id: drivers.booked.id, conflict: { orderNumber: otherRide.order.number } },
    ]);
  });
});

describe('naming a nanny', () => {
  test('gives a nanny only one of two overlapping trips', async () => {
    const tripIds = [
      await createTripId({ wishes: NANNY_WISHES }),
      await createTripId({ wishes: NANNY_WISHES }),
    ];
    const nanny = await createNanny(dispatcher);
    expect(await collectOutcomes(tripIds.map((tripId) => assignNanny(dispatcher, tripId, nanny)))).toEqual([
      'nanny_busy',
      'ok',
    ]);
  });

  test("does not let a nanny's next car set off while her current trip is active", async () => {
    const nanny = await createNanny(dispatcher);
    const scheduledAt = server.clock.getInstantAfter({ hours: 3 });
    const currentRide = await createRide(server, { state: 'en_route', order: { wishes: NANNY_WISHES } });
    const nextRide = await createRide(server, { order: { wishes: NANNY_WISHES, scheduledAt } });
    for (const { tripId } of [currentRide, nextRide]) await assignNanny(dispatcher, tripId, nanny);
    await expect(setTripState(nextRide.driver, nextRide.tripId, 'en_route')).rejects.toMatchObject({
      code: 'nanny_busy',
    });
  });

  test('frees the nanny when the wish is removed', async () => {
    const order = await createOrder(passenger, { wishes: NANNY_WISHES });
    await assignNanny(dispatcher, order.trips[0].id, await createNanny(dispatcher));
    expect((await putWishes(passenger, order.id, [CHILD_SEAT])).trips[0].nanny).toBeNull();
  });

  test('returns the order to dispatch when its nanny is blocked', async () => {
    const order = await createOrder(passenger, { wishes: NANNY_WISHES });
    const nanny = await createNanny(dispatcher);
    await assignNanny(dispatcher, order.trips[0].id, nanny);
    await blockStaffMember(dispatcher, 'nannies', nanny);
    expect((await getDispatchOrder(dispatcher, order.id)).customReasons).toEqual(['nanny_needed']);
  });
});

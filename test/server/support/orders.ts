import { randomUUID } from 'node:crypto';
import { DRIVER_TRIP_STATES, type DriverTripState } from '@/domain/enums';
import type { ApiInput } from '@/lib/api';
import { PLACES } from './places';
import type { TestServer } from './test-server';
import { createDispatcher, createDriver, createPassenger, type TestPassenger, type TestUser } from './users';

type OrderBody = ApiInput<'POST /orders'>['body'];

/** Business, now, for cash, from Тверская 7 to Шереметьево. */
export function buildOrderBody(passenger: TestPassenger, overrides: Partial<OrderBody> = {}): OrderBody {
  return {
    class: 'business',
    originPlace: PLACES.tverskaya,
    destPlace: PLACES.sheremetyevo,
    carCount: 1,
    paymentMethodId: passenger.cashMethodId,
    ...overrides,
  };
}

export function createOrder(
  passenger: TestPassenger,
  overrides: Partial<OrderBody> = {},
  idempotencyKey: string = randomUUID(),
) {
  return passenger.api.request('POST /orders', {
    headers: { 'idempotency-key': idempotencyKey },
    body: buildOrderBody(passenger, overrides),
  });
}

/** Moves an assigned trip through each remaining state up to `targetState`. The driver arrives at the pickup point. */
export async function advanceTrip(driver: TestUser, tripId: string, targetState: DriverTripState) {
  let trip = (await driver.api.request('GET /driver/trips')).find(({ id }) => id === tripId);
  if (!trip) throw new Error(`Trip ${tripId} is not assigned to driver ${driver.id}`);
  const startIndex = DRIVER_TRIP_STATES.indexOf(trip.state as DriverTripState) + 1;
  const pickup = trip.order.originPlace;
  for (const state of DRIVER_TRIP_STATES.slice(startIndex, DRIVER_TRIP_STATES.indexOf(targetState) + 1)) {
    const body = { state, position: state === 'arrived' ? pickup : null };
    trip = await driver.api.request('POST /trips/:id/state', { params: { id: tripId }, body });
  }
  return trip;
}

interface RideOptions {
  state?: 'assigned' | DriverTripState;
  order?: Partial<OrderBody>;
  passenger?: TestPassenger;
  dispatcher?: TestUser;
  driver?: TestUser;
}

/** Creates an order, approves it if needed, and takes its first trip to `state`. Creates the users not given. */
export async function createRide(server: TestServer, { state = 'assigned', ...options }: RideOptions = {}) {
  const passenger = options.passenger ?? (await createPassenger(server));
  const dispatcher = options.dispatcher ?? (await createDispatcher(server));
  const order = await createOrder(passenger, options.order);
  const driver = options.driver ?? (await createDriver(server, { class: order.class }));
  const params = { id: order.id };
  const approvedOrder =
    order.state === 'needs_dispatch'
      ? await dispatcher.api.request('POST /dispatch/orders/:id/approve', { params, body: {} })
      : order;
  const tripId = approvedOrder.trips[0]!.id;
  await dispatcher.api.request('POST /dispatch/trips/:id/assign', {
    params: { id: tripId },
    body: { driverId: driver.id },
  });
  if (state !== 'assigned') await advanceTrip(driver, tripId, state);
  return {
    passenger,
    dispatcher,
    driver,
    tripId,
    order: await passenger.api.request('GET /orders/:id', { params }),
  };
}

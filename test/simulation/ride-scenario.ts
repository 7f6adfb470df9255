import { randomUUID } from 'node:crypto';
import type { Random } from '@/bench/support/random';
import type { Order } from '@/domain/contracts/order';
import type { WishRequest } from '@/domain/contracts/wish';
import { getNextDriverState } from '@/domain/trip-state';
import { PLACES } from '@/test/server/support/places';
import type { Client } from './client';
import * as operations from './operations';
import type { OnlineClient, Simulation } from './population';
import { PASSENGER_VIEW } from './views';

const WISH_SETS: WishRequest[][] = [[], [], operations.NANNY_WISHES, [{ code: 'elderly_help' }]];
/** Four states, and three more if the driver is replaced at the last moment. */
const MAX_STEP_COUNT = 7;

interface Ride {
  simulation: Simulation;
  random: Random;
  passenger: OnlineClient;
  order: Order;
  trip: operations.TripReference;
}

/** Each one races a driver's tap, at most once in a ride. */
const COMPETING_OPERATIONS: ((ride: Ride, driver: OnlineClient) => Promise<unknown>)[] = [
  ({ simulation, passenger, order }) => operations.addLuggage(simulation, passenger, order),
  ({ simulation, passenger, order }) => operations.cancelOrder(simulation, passenger, order),
  ({ simulation, passenger, trip }) => operations.sendMessage(simulation, passenger, trip),
  ({ simulation, trip }, driver) => operations.sendMessage(simulation, driver, trip),
  ({ simulation, trip }) => operations.sendMessage(simulation, simulation.dispatchers[1], trip),
  ({ simulation, random, trip }, driver) => {
    const substitute = random.pickItem(simulation.drivers.filter((other) => other !== driver));
    return operations.assignDriver(simulation, simulation.dispatchers[0], trip, substitute, driver.id);
  },
  ({ order, trip }, driver) =>
    driver.sendEvent('driver:location', {
      ...order.originPlace,
      tripId: trip.id,
      recordedAt: new Date().toISOString(),
    }),
  closeTrip,
];

async function closeTrip({ simulation, trip }: Ride): Promise<void> {
  const input = { params: { id: trip.id }, body: {} };
  if (await simulation.dispatchers[1].request('POST /dispatch/trips/:id/close', input))
    operations.expectTripEvent(simulation, trip, 'done');
}

async function fetchTrip({ passenger, order }: Ride) {
  return (await passenger.request('GET /orders/:id', { params: { id: order.id } }))?.trips[0];
}

/** Both dispatchers approve the order, and each changes a different address. */
async function reviewOrder({ simulation: { ledger, dispatchers }, order }: Ride): Promise<void> {
  const params = { id: order.id };
  const approveOrder = async (dispatcher: Client) => {
    if (await dispatcher.request('POST /dispatch/orders/:id/approve', { params, body: {} }))
      ledger.expectRow('order_events', { order_id: order.id, type: 'approved' });
  };
  const [originReply, destReply] = await ledger.raceOperations(
    dispatchers[0].request('PATCH /dispatch/orders/:id', { params, body: { originPlace: PLACES.arbat } }),
    dispatchers[1].request('PATCH /dispatch/orders/:id', {
      params,
      body: { destPlace: PLACES.sheremetyevo },
    }),
    ...dispatchers.map(approveOrder),
  );
  if (originReply) ledger.expectRow('orders', { note: order.note, origin_place: PLACES.arbat });
  if (destReply) ledger.expectRow('orders', { note: order.note, dest_place: PLACES.sheremetyevo });
}

/** Each dispatcher picks a driver and a nanny for the first car, while the passenger writes to its chat. */
async function assignStaff({ simulation, random, passenger, order, trip }: Ride): Promise<void> {
  const { ledger, dispatchers, drivers, nannies } = simulation;
  const requests: Promise<unknown>[] = [operations.sendMessage(simulation, passenger, trip)];
  for (const dispatcher of dispatchers) {
    requests.push(operations.assignDriver(simulation, dispatcher, trip, random.pickItem(drivers)));
    if (order.wishes.some(({ code }) => code === 'nanny'))
      requests.push(operations.assignNanny(dispatcher, trip, random.pickItem(nannies)));
    if (order.carCount > 1)
      requests.push(dispatcher.request('POST /dispatch/orders/:id/fill', { params: { id: order.id } }));
  }
  await ledger.raceOperations(...requests);
}

async function driveTrip(ride: Ride): Promise<void> {
  const { simulation, random } = ride;
  const unusedOperations = new Set(COMPETING_OPERATIONS);
  for (let step = 0; step < MAX_STEP_COUNT; step++) {
    const trip = await fetchTrip(ride);
    const nextState = trip && getNextDriverState(trip.state);
    const driver = simulation.drivers.find(({ id }) => id === trip?.driverId);
    if (!nextState || !driver) return;

    const runCompetingOperation = random.pickItem([...unusedOperations]);
    unusedOperations.delete(runCompetingOperation);
    await simulation.ledger.raceOperations(
      operations.setTripState(simulation, driver, trip, nextState),
      runCompetingOperation(ride, driver),
      operations.setTripState(simulation, driver, trip, nextState),
    );
  }
}

/** Both dispatchers enter the same toll, which must be charged once. */
async function addToll({ simulation, trip }: Ride, currentFare: number): Promise<void> {
  const body = { reason: 'toll', amount: 150.55, comment: randomUUID(), currentFare } as const;
  const replies = await simulation.ledger.raceOperations(
    ...simulation.dispatchers.map((dispatcher) =>
      dispatcher.request('POST /dispatch/trips/:id/fare-corrections', { params: { id: trip.id }, body }),
    ),
  );
  if (replies.some(Boolean)) operations.expectTripEvent(simulation, trip, 'fare_corrected');
}

/** One order from booking to receipt, with every step contested. */
export async function runRide(simulation: Simulation, random: Random): Promise<void> {
  const passenger = simulation.connectClient(await simulation.createPassenger(), PASSENGER_VIEW);
  const overrides = { wishes: random.pickItem(WISH_SETS), carCount: random.pickItem([1, 1, 1, 3]) };
  const ride = {
    simulation,
    random,
    passenger,
    ...(await operations.bookRide(simulation, passenger, overrides)),
  };

  if (ride.order.state === 'needs_dispatch') await reviewOrder(ride);
  await assignStaff(ride);
  await driveTrip(ride);
  const fare = (await fetchTrip(ride))?.fare;
  await (fare ? addToll(ride, fare) : closeTrip(ride));
  await operations.cancelOrder(simulation, passenger, ride.order);
  await passenger.verifyAndClose();
}

import { randomUUID } from 'node:crypto';
import type { Order } from '@/domain/contracts/order';
import type { OrderEventType } from '@/domain/contracts/order-event';
import type { WishRequest } from '@/domain/contracts/wish';
import type { DriverTripState } from '@/domain/enums';
import type { ApiInput } from '@/lib/api';
import { PLACES } from '@/test/server/support/places';
import type { Client } from './client';
import type { OnlineClient, Passenger, Simulation } from './population';

// Each operation sends a request and, if it is acknowledged, records the row that must then exist.

export type TripReference = { id: string; orderId: string };

export const NANNY_WISHES: WishRequest[] = [
  { code: 'child_seat', seatCategory: '1', quantity: 1 },
  { code: 'nanny' },
];

let orderCount = 0;

export const getInstantInSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

export function expectTripEvent(
  { ledger }: Simulation,
  trip: TripReference,
  type: OrderEventType,
  columns = {},
): void {
  ledger.expectRow('order_events', { order_id: trip.orderId, trip_id: trip.id, type, ...columns });
}

/** A double tap: the same order goes to both servers. Its unique note identifies it in the database. */
export async function submitOrder(
  { ledger }: Simulation,
  passenger: Passenger,
  overrides: Partial<ApiInput<'POST /orders'>['body']> = {},
): Promise<Order | null> {
  const note = randomUUID();
  // A new point misses the route cache.
  const originPlace = { ...PLACES.tverskaya, lat: PLACES.tverskaya.lat + orderCount++ * 1e-6 };
  const { paymentMethodId } = passenger;
  const sendOrder = () =>
    passenger.request('POST /orders', {
      headers: { 'idempotency-key': note },
      body: {
        class: 'business',
        originPlace,
        destPlace: PLACES.moscowCity,
        paymentMethodId,
        note,
        ...overrides,
      },
    });

  const orders = (await ledger.raceOperations(sendOrder(), sendOrder())).filter((order) => order !== null);
  for (const { id } of orders) {
    ledger.expectRow('orders', { note });
    ledger.expectRow('order_events', { order_id: id, type: 'created' });
  }
  return orders[0] ?? null;
}

/** Like `submitOrder`, for an order that no rule refuses. */
export async function bookRide(...parameters: Parameters<typeof submitOrder>) {
  const order = await submitOrder(...parameters);
  if (!order?.trips[0]) throw new Error('A valid order was refused');
  return { order, trip: order.trips[0] };
}

export async function assignDriver(
  simulation: Simulation,
  dispatcher: Client,
  trip: TripReference,
  driver: Client,
  replaces?: string,
) {
  const body = { driverId: driver.id, replaces };
  if (await dispatcher.request('POST /dispatch/trips/:id/assign', { params: { id: trip.id }, body })) {
    const type = replaces ? 'driver_replaced' : 'driver_assigned';
    expectTripEvent(simulation, trip, type, { details: { driverName: driver.name } });
  }
}

export function assignNanny(dispatcher: Client, { id }: TripReference, nanny: { id: string }) {
  return dispatcher.request('POST /dispatch/trips/:id/nanny', {
    params: { id },
    body: { nannyId: nanny.id },
  });
}

export async function setTripState(
  simulation: Simulation,
  driver: Client,
  trip: TripReference,
  state: DriverTripState,
) {
  if (await driver.request('POST /trips/:id/state', { params: { id: trip.id }, body: { state } })) {
    // A dispatcher may have closed the trip first. Any other state occurs once for each driver.
    expectTripEvent(simulation, trip, state, state === 'done' ? {} : { actor_id: driver.id });
  }
}

/** Call it at most once for an order. */
export async function addLuggage({ ledger }: Simulation, passenger: Client, order: Order): Promise<void> {
  const luggage = { code: 'luggage', quantity: 3 } as const;
  const body = { wishes: [...order.wishes, luggage] };
  if (await passenger.request('PUT /orders/:id/wishes', { params: { id: order.id }, body })) {
    ledger.expectRow('orders', { note: order.note, wishes: [luggage] });
    ledger.expectRow('order_events', { order_id: order.id, type: 'wishes_changed' });
  }
}

export async function cancelOrder(simulation: Simulation, passenger: Client, { id }: Order): Promise<void> {
  const order = await passenger.request('POST /orders/:id/cancel', { params: { id } });
  for (const trip of order?.trips ?? []) {
    if (trip.state === 'cancelled') expectTripEvent(simulation, trip, 'cancelled');
  }
}

/** Sends the message twice, as a phone does after losing the acknowledgement. */
export async function sendMessage(
  { ledger }: Simulation,
  sender: OnlineClient,
  trip: TripReference,
): Promise<void> {
  const message = { tripId: trip.id, clientId: randomUUID(), body: randomUUID() };
  const replies = await Promise.all([
    sender.sendEvent('message:send', message),
    sender.sendEvent('message:send', message),
  ]);
  if (replies.some(Boolean)) ledger.expectRow('messages', { trip_id: trip.id, body: message.body });
}

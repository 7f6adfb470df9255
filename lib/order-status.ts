import type { OrderState, TripState } from '@/domain/enums';

/** The one status that a passenger sees for a whole order. */
export type OrderStatus = TripState | 'needs_dispatch' | 'booked';

/** With several cars, the state that most needs the passenger's attention comes first. */
const STATE_PRIORITY: readonly TripState[] = [
  'arrived',
  'en_route',
  'on_trip',
  'searching',
  'assigned',
  'done',
  'cancelled',
];

export interface StatusOrder {
  state: OrderState;
  scheduledAt: string | null;
  trips: readonly { state: TripState }[];
}

/** The trip that represents the order: by state priority, then by the shortest ETA. */
export function findLeadTrip<Trip extends { state: TripState; etaMin?: number | null }>(
  trips: readonly Trip[],
): Trip | undefined {
  const leadState = STATE_PRIORITY.find((state) => trips.some((trip) => trip.state === state));
  const getEta = (trip: Trip) => trip.etaMin ?? Number.MAX_SAFE_INTEGER;
  return trips
    .filter((trip) => trip.state === leadState)
    .sort((first, second) => getEta(first) - getEta(second))[0];
}

export function getOrderStatus(order: StatusOrder): OrderStatus {
  if (order.state === 'needs_dispatch' || order.state === 'cancelled') return order.state;
  const tripState = findLeadTrip(order.trips)?.state ?? 'searching';
  return tripState === 'searching' && order.scheduledAt ? 'booked' : tripState;
}

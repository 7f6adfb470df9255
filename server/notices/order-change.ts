import type { OrderEventType } from '@/domain/contracts/order-event';
import { findWish } from '@/domain/wishes';
import type { NewOrderEvent, OrderChange, TripRecord } from '@/server/orders/order-record';

export function findEvent({ events }: OrderChange, type: OrderEventType): NewOrderEvent | undefined {
  return events.find((event) => event.type === type);
}

/** The trips that have an event of one of `types` in this change. */
export function listEventTrips({ order, events }: OrderChange, ...types: OrderEventType[]): TripRecord[] {
  return order.trips.filter((trip) =>
    events.some((event) => event.tripId === trip.id && types.includes(event.type)),
  );
}

/**
 * The trips that got a driver whom nobody expects yet. A route's permanent driver is announced once
 * for the route, not for each of its rides.
 */
export function listAnnouncedAssignments(change: OrderChange, ...types: OrderEventType[]): TripRecord[] {
  return listEventTrips(change, ...types).filter((trip) => trip.driverId !== change.order.permanentDriverId);
}

export function isHandoverMissing(change: OrderChange): boolean {
  return (
    findWish(change.order.wishes, 'nanny') !== undefined &&
    listEventTrips(change, 'done').some((trip) => trip.handover?.outcome !== 'handed_over')
  );
}

export function isPhoneOrder({ order }: OrderChange): boolean {
  return order.routeRequestId === null && order.createdBy !== order.profileId;
}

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

/** Leaves out assignments made by a regular route, which announces its driver once for all rides. */
export function listAnnouncedAssignments(change: OrderChange, ...types: OrderEventType[]): TripRecord[] {
  const events = change.events.filter((event) => !event.details.isRouteAssignment);
  return listEventTrips({ ...change, events }, ...types);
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

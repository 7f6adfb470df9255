import type { DispatchOrder, DispatchTrip } from '@/domain/contracts/dispatch-order';
import { canCloseTrip, isBeforeBoarding } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';

const TRIP_ACTION_KINDS = [
  'assign',
  'assignNanny',
  'replace',
  'override',
  'replaceNanny',
  'handover',
  'close',
  'correctFare',
  'cancel',
] as const;
type TripActionKind = (typeof TRIP_ACTION_KINDS)[number];

/**
 * `trip` is a snapshot from when the action was chosen. Requests are built from it,
 * so the server refuses them if another dispatcher has changed the trip since.
 */
export type OrderAction =
  | { kind: 'approve' | 'fill' | 'amend' | 'editWishes' | 'editPayment' | 'cancelOrder'; trip?: undefined }
  | { kind: TripActionKind | 'chat'; trip: DispatchTrip };

export interface OrderActionProps {
  order: DispatchOrder;
  onClose: () => void;
}

export interface TripActionProps extends OrderActionProps {
  trip: DispatchTrip;
}

export function listTripActions(order: DispatchOrder, trip: DispatchTrip, now: Date): TripActionKind[] {
  const hasNannyWish = findWish(order.wishes, 'nanny') !== undefined;
  const canStaff = order.state !== 'needs_dispatch' && isBeforeBoarding(trip.state);
  const isAvailable: Record<TripActionKind, boolean> = {
    assign: canStaff && trip.driverId === null,
    replace: canStaff && trip.driverId !== null,
    override: canStaff && trip.unmetWishIds.length > 0,
    assignNanny: canStaff && hasNannyWish && trip.nanny === null,
    replaceNanny: canStaff && hasNannyWish && trip.nanny !== null,
    handover: hasNannyWish && trip.state === 'on_trip' && trip.handover?.outcome !== 'handed_over',
    close: canCloseTrip(trip.state, order.scheduledAt, now),
    correctFare: trip.state === 'done',
    cancel: order.trips.length > 1 && isBeforeBoarding(trip.state),
  };
  return TRIP_ACTION_KINDS.filter((kind) => isAvailable[kind]);
}

export function listSearchingTrips(order: DispatchOrder): DispatchTrip[] {
  return order.trips.filter((trip) => trip.state === 'searching');
}

export type NextAction =
  { kind: 'approve' | 'fill'; trip?: undefined } | { kind: 'assign' | 'assignNanny'; trip: DispatchTrip };

/** The step that the order waits for, or null if it needs nothing from a dispatcher. */
export function getNextAction(order: DispatchOrder, now: Date): NextAction | null {
  const { customReasons } = order;
  if (customReasons.includes('awaiting_approval') || customReasons.includes('wishes_to_review'))
    return { kind: 'approve' };
  if (listSearchingTrips(order).length > 1) return { kind: 'fill' };
  for (const kind of ['assign', 'assignNanny'] as const) {
    const trip = order.trips.find((candidate) => listTripActions(order, candidate, now).includes(kind));
    if (trip) return { kind, trip };
  }
  return null;
}

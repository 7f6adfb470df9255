import type { DriverEquipment } from './contracts/fleet';
import type { Order, Trip } from './contracts/order';
import type { Wish } from './contracts/wish';
import { findUnmetWishes } from './driver-fit';
import { getMinutesBetween, toEpochMs } from './moscow-time';
import { APPROACH_MINUTES, getPickupAt } from './schedule';
import { findCapacityOverflow } from './service-classes';
import { isBeforeBoarding, isTripActive } from './trip-state';
import { findWish } from './wishes';

/** Most urgent first. */
export const DISPATCH_ALERTS = [
  'nobody_came',
  'waiting_for_driver',
  'not_set_off',
  'preorder_unassigned',
  'driver_overrunning',
  'car_silent',
  'trip_unseen',
] as const;
export type DispatchAlert = (typeof DISPATCH_ALERTS)[number];

export const CUSTOM_REASONS = [
  'awaiting_approval',
  'wishes_to_review',
  'nanny_needed',
  'wish_unmet',
  'requested_driver',
  'payment_unavailable',
] as const;
export type CustomReason = (typeof CUSTOM_REASONS)[number];

const MAX_SEARCHING_MINUTES = 2;
const PREORDER_ASSIGNMENT_LEAD_MINUTES = 60;
const MAX_UNSEEN_MINUTES = 2;
const MAX_DEPARTURE_DELAY_MINUTES = 5;
const MAX_SILENCE_MINUTES = 3;
/** An unseen trip, or work other than an approval, is urgent only this close to the pickup. */
const ATTENTION_LEAD_MINUTES = 12 * 60;

type OrderTiming = Pick<Order, 'scheduledAt' | 'createdAt'>;

type AlertTrip = Pick<Trip, 'state' | 'assignedAt' | 'seenAt' | 'enRouteAt' | 'handover'>;

interface DriverStatus {
  /** Time of the driver's latest position. */
  positionAt: string | null;
  /** Estimated minutes until the driver finishes another trip that is active now. */
  busyMinutes: number | null;
}

interface CustomTrip {
  state: Trip['state'];
  nanny: object | null;
  driver: DriverEquipment | null;
  overriddenWishIds: readonly string[];
}

interface CustomOrder extends Pick<Order, 'state' | 'class' | 'reviewReasons' | 'wishes'> {
  isPaymentUnavailable: boolean;
  /** The preferred or permanent driver. */
  requestedDriverId: string | null;
  trips: readonly CustomTrip[];
}

export function getTripAlerts(
  order: OrderTiming,
  trip: AlertTrip,
  driver: DriverStatus,
  now: Date,
): DispatchAlert[] {
  const isSearching = trip.state === 'searching';
  const isAssigned = trip.state === 'assigned';
  const minutesToPickup = getMinutesBetween(now, getPickupAt(order));
  const minutesSinceAssignment = getMinutesBetween(trip.assignedAt ?? now, now);
  const minutesSinceDeparture = getMinutesBetween(trip.enRouteAt ?? now, now);
  const minutesSincePosition = driver.positionAt ? getMinutesBetween(driver.positionAt, now) : Infinity;

  const isRaised: Record<DispatchAlert, boolean> = {
    nobody_came: trip.state === 'on_trip' && trip.handover?.outcome === 'nobody_came',
    waiting_for_driver: isSearching && !order.scheduledAt && -minutesToPickup > MAX_SEARCHING_MINUTES,
    preorder_unassigned:
      isSearching && !!order.scheduledAt && minutesToPickup <= PREORDER_ASSIGNMENT_LEAD_MINUTES,
    not_set_off:
      isAssigned &&
      minutesToPickup < APPROACH_MINUTES &&
      minutesSinceAssignment > MAX_DEPARTURE_DELAY_MINUTES,
    driver_overrunning:
      isAssigned && driver.busyMinutes !== null && driver.busyMinutes + APPROACH_MINUTES > minutesToPickup,
    car_silent:
      isTripActive(trip.state) &&
      Math.min(minutesSinceDeparture, minutesSincePosition) >= MAX_SILENCE_MINUTES,
    trip_unseen:
      isAssigned &&
      !trip.seenAt &&
      minutesSinceAssignment > MAX_UNSEEN_MINUTES &&
      minutesToPickup <= ATTENTION_LEAD_MINUTES,
  };
  return DISPATCH_ALERTS.filter((alert) => isRaised[alert]);
}

/** Wishes that the trip's car cannot meet and that no dispatcher has overridden. */
export function findUnresolvedWishes(trip: CustomTrip, wishes: readonly Wish[]): Wish[] {
  if (!trip.driver || !isBeforeBoarding(trip.state)) return [];
  return findUnmetWishes(trip.driver, wishes).filter((wish) => !trip.overriddenWishIds.includes(wish.id));
}

/** Why the order needs a dispatcher. Auto-assign skips an order with any reason. */
export function getCustomReasons(order: CustomOrder): CustomReason[] {
  const trips = order.trips.filter((trip) => isBeforeBoarding(trip.state));
  if (trips.length === 0) return [];
  const isAwaitingApproval = order.state === 'needs_dispatch';
  const isSearching = trips.some((trip) => trip.state === 'searching');

  const isRaised: Record<CustomReason, boolean> = {
    awaiting_approval: isAwaitingApproval,
    wishes_to_review: !isAwaitingApproval && order.reviewReasons.length > 0,
    nanny_needed: findWish(order.wishes, 'nanny') !== undefined && trips.some((trip) => trip.nanny === null),
    wish_unmet:
      (isSearching && findCapacityOverflow(order.class, order.wishes) !== null) ||
      trips.some((trip) => findUnresolvedWishes(trip, order.wishes).length > 0),
    requested_driver: !isAwaitingApproval && isSearching && order.requestedDriverId !== null,
    payment_unavailable: order.isPaymentUnavailable,
  };
  return CUSTOM_REASONS.filter((reason) => isRaised[reason]);
}

interface TriagedOrder extends OrderTiming, Pick<Order, 'number' | 'reviewReasons'> {
  alerts: readonly DispatchAlert[];
  customReasons: readonly CustomReason[];
  trips: readonly Pick<Trip, 'state'>[];
}

/** Returns the index of the first urgency tier that the order falls in. Lower is more urgent. */
function getUrgencyTier(order: TriagedOrder, now: Date): number {
  const isPickupNear = getMinutesBetween(now, getPickupAt(order)) <= ATTENTION_LEAD_MINUTES;
  const needsAction =
    order.customReasons.length > 0 || order.trips.some((trip) => trip.state === 'searching');
  const tiers = [
    order.alerts.includes('nobody_came'),
    order.reviewReasons.includes('elderly_help'),
    ...DISPATCH_ALERTS.map((alert) => order.alerts.includes(alert)),
    needsAction && isPickupNear,
    order.customReasons.includes('awaiting_approval'),
    true,
  ];
  return tiers.indexOf(true);
}

export function sortByUrgency<Item extends TriagedOrder>(orders: readonly Item[], now: Date): Item[] {
  return orders
    .map((order) => ({ order, tier: getUrgencyTier(order, now), pickupMs: toEpochMs(getPickupAt(order)) }))
    .sort(
      (first, second) =>
        first.tier - second.tier ||
        first.pickupMs - second.pickupMs ||
        first.order.number - second.order.number,
    )
    .map(({ order }) => order);
}

import { getMoscowDate } from '@/domain/moscow-time';
import { formatPlainPhone } from '@/domain/phone';
import { hasCarArrived, listUncancelledTrips } from '@/domain/trip-state';
import type { Config } from '@/server/config';
import {
  getTrackingUrl,
  type NewOrderEvent,
  type OrderChange,
  type OrderRecord,
  type TripRecord,
} from '@/server/orders/order-record';
import type { NoticeDraft } from './create-notice';
import {
  findEvent,
  isHandoverMissing,
  isPhoneOrder,
  listAnnouncedAssignments,
  listEventTrips,
} from './order-change';
import * as orderTexts from './texts/passenger-order';
import * as tripTexts from './texts/passenger-trip';

/** A larger order announces only its first and last car. */
const MAX_ANNOUNCED_CARS = 3;
const AMENDMENT_TYPES = ['time_changed', 'address_changed', 'price_changed'] as const;

type Content = Pick<NoticeDraft, 'kind' | 'text' | 'hasSms' | 'deduplicationKey'>;

/** An event that a regular route repeats for a week of rides gets one key, and so one notice. */
function getRouteEventKey({ routeRequestId }: OrderRecord, event: NewOrderEvent, subjectId?: string | null) {
  return routeRequestId
    ? `${event.type}-${routeRequestId}-${subjectId}-${getMoscowDate(event.createdAt)}`
    : undefined;
}

function getCarProgress(order: OrderRecord, hasReachedStage: (trip: TripRecord) => boolean) {
  const trips = listUncancelledTrips(order.trips);
  return { count: trips.filter(hasReachedStage).length, total: trips.length };
}

function shouldAnnounceCars({ count, total }: tripTexts.CarProgress, addedCount: number): boolean {
  return total <= MAX_ANNOUNCED_CARS || count === addedCount || count === total;
}

function* planOrderNotices(change: OrderChange, config: Config): Generator<Content> {
  const { order, actor, events } = change;
  // Passengers are not told what they did themselves.
  if (actor?.id === order.profileId) return;
  const isPriceChanged = events.some(
    ({ details }) => details.previousEstimate !== undefined && details.previousEstimate !== order.estimate,
  );

  if (findEvent(change, 'created') && isPhoneOrder(change)) {
    const text = orderTexts.describePhoneOrder(order, getTrackingUrl(config.publicUrl, order));
    yield { kind: 'order_created', text, hasSms: true };
  }
  if (findEvent(change, 'approved') && order.routeRequestId === null) {
    yield order.isPriceApproved
      ? { kind: 'price_approved', text: orderTexts.describeApprovedPrice(order), hasSms: true }
      : { kind: 'order_approved', text: orderTexts.describeApproval(order) };
  } else {
    const kind = AMENDMENT_TYPES.find((type) => findEvent(change, type));
    const hasSms = isPriceChanged || isPhoneOrder(change);
    if (kind) yield { kind, text: orderTexts.describeAmendment(order, kind), hasSms };
  }
  if (findEvent(change, 'wishes_changed')) {
    yield { kind: 'wishes_changed', text: orderTexts.describeWishEdit(order), hasSms: isPriceChanged };
  }
  const correction = findEvent(change, 'fare_corrected');
  if (correction) {
    yield {
      kind: 'fare_corrected',
      text: orderTexts.describeFareCorrection(order, correction.details),
      hasSms: true,
    };
  }
  const cancelledTrips = listEventTrips(change, 'cancelled');
  if (cancelledTrips.length > 0) {
    yield { kind: 'cancelled', text: orderTexts.describeCancellation(order, cancelledTrips), hasSms: true };
  }
}

function* planAssignmentNotices(change: OrderChange): Generator<Content> {
  const { order, events } = change;
  const assignedTrips = listAnnouncedAssignments(change, 'driver_assigned');
  const [trip] = listAnnouncedAssignments(change, 'driver_assigned', 'driver_replaced');
  const progress = getCarProgress(order, ({ driverId }) => driverId !== null);

  const removal = findEvent(change, 'driver_removed');
  if (removal) {
    const deduplicationKey = getRouteEventKey(order, removal, removal.details.previousDriverId);
    yield { kind: 'driver_removed', text: tripTexts.describeDriverRemoval(order), deduplicationKey };
  }
  if (!trip) return;
  const isReplacement = assignedTrips.length === 0;
  if (!isReplacement && !shouldAnnounceCars(progress, assignedTrips.length)) return;
  // A caller may have no internet, so a phone order's driver is announced by SMS too.
  const hasSms = isPhoneOrder(change);

  if (assignedTrips.length > 1 || (!isReplacement && progress.total > MAX_ANNOUNCED_CARS)) {
    yield { kind: 'driver_assigned', text: tripTexts.describeAssignmentProgress(order, progress), hasSms };
  } else if (events.some((event) => event.details.isSubstitute)) {
    yield { kind: 'driver_substituted', text: tripTexts.describeSubstitute(order, trip), hasSms: true };
  } else if (isReplacement) {
    yield { kind: 'driver_replaced', text: tripTexts.describeReplacement(order, trip), hasSms: true };
  } else {
    yield { kind: 'driver_assigned', text: tripTexts.describeAssignment(order, trip), hasSms };
  }
}

function* planArrivalNotices(change: OrderChange): Generator<Content> {
  const [trip] = listEventTrips(change, 'arrived');
  const progress = getCarProgress(change.order, ({ state }) => hasCarArrived(state));
  if (trip && shouldAnnounceCars(progress, 1)) {
    yield { kind: 'arrived', text: tripTexts.describeArrival(change.order, trip, progress), hasSms: true };
  }
}

function* planChildNotices(change: OrderChange, config: Config): Generator<Content> {
  const { order } = change;
  const supportPhone = formatPlainPhone(config.supportPhone);
  const nannyEvent = findEvent(change, 'nanny_assigned');
  const [nannyTrip] = listEventTrips(change, 'nanny_assigned');
  if (nannyEvent && nannyTrip) {
    const deduplicationKey = getRouteEventKey(order, nannyEvent, nannyTrip.nannyId);
    yield { kind: 'nanny_assigned', text: tripTexts.describeNanny(order, nannyTrip), deduplicationKey };
  }
  for (const trip of listEventTrips(change, 'handed_over')) {
    yield { kind: 'handed_over', text: tripTexts.describeHandover(order, trip), hasSms: true };
  }
  if (findEvent(change, 'nobody_came')) {
    yield { kind: 'nobody_came', text: tripTexts.describeNobodyCame(supportPhone), hasSms: true };
  }
  if (isHandoverMissing(change)) {
    yield { kind: 'handover_missing', text: tripTexts.describeMissingHandover(supportPhone), hasSms: true };
  }
}

export function planPassengerNotices(change: OrderChange, config: Config): NoticeDraft[] {
  const recipient = change.order.profileId;
  if (recipient === null) return [];
  return [
    ...planOrderNotices(change, config),
    ...planAssignmentNotices(change),
    ...planArrivalNotices(change),
    ...planChildNotices(change, config),
  ].map((content) => ({ ...content, recipient }));
}

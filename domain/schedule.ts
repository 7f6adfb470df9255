import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { isBefore } from 'date-fns/isBefore';
import type { FieldErrorCode } from './errors';
import { getLaterInstant, toEpochMs, type Instant } from './moscow-time';

export const MIN_PREORDER_MINUTES = 30;
export const MAX_PREORDER_DAYS = 90;
export const REMINDER_LEAD_MINUTES = 60;

/** Time reserved for the drive to the pickup. */
export const APPROACH_MINUTES = 15;
const DROP_OFF_MINUTES = 5;

/** A half-open interval. */
export interface Period {
  start: Instant;
  end: Instant;
}

/** The booked time, which for an immediate order is the time of ordering. */
export function getPickupAt(order: { scheduledAt: string | null; createdAt: string }): string {
  return order.scheduledAt ?? order.createdAt;
}

export function getPreorderWindow(now: Date): { earliest: Date; latest: Date } {
  // addDays would follow the device's daylight saving time.
  return { earliest: addMinutes(now, MIN_PREORDER_MINUTES), latest: addHours(now, MAX_PREORDER_DAYS * 24) };
}

/** Validates `scheduledAt`, which is null for an immediate order. */
export function findScheduleError(
  scheduledAt: Instant | null,
  isInServiceArea: boolean,
  now: Date,
): FieldErrorCode | null {
  if (scheduledAt === null) return isInServiceArea ? null : 'preorder_required';
  const { earliest, latest } = getPreorderWindow(now);
  if (isBefore(scheduledAt, earliest)) return 'scheduled_too_soon';
  if (isAfter(scheduledAt, latest)) return 'scheduled_too_far';
  return null;
}

/** The period that a pickup at `pickupAt` occupies: the approach, the ride and the drop-off. */
export function getRidePeriod(pickupAt: Instant, rideMinutes: number): { start: Date; end: Date } {
  return {
    start: addMinutes(pickupAt, -APPROACH_MINUTES),
    end: addMinutes(pickupAt, rideMinutes + DROP_OFF_MINUTES),
  };
}

/** The period for which an assignment made at `now` books a driver or a nanny. */
export function planTripPeriod(order: { scheduledAt: Instant | null; minutes: number }, now: Date) {
  const pickupAt = getLaterInstant(order.scheduledAt ?? now, addMinutes(now, APPROACH_MINUTES));
  return getRidePeriod(pickupAt, order.minutes);
}

export function doPeriodsOverlap(first: Period, second: Period): boolean {
  return toEpochMs(first.start) < toEpochMs(second.end) && toEpochMs(second.start) < toEpochMs(first.end);
}

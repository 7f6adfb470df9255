import { getDistanceKm, type Coordinates } from './geometry';
import { multiplyMoney } from './money';
import { getLaterInstant, getMinutesBetween, type Instant } from './moscow-time';

export const AIRPORT_FREE_WAITING_MINUTES = 60;

/** Wide enough for urban GPS error and a terminal's car park. */
const PICKUP_RADIUS_KM = 0.5;

export interface WaitingTerms {
  freeMinutes: number;
  perMinute: number;
}

/** Waiting is billed only once a position shows the car at the pickup. */
export function isAtPickup(position: Coordinates, pickup: Coordinates): boolean {
  return getDistanceKm(position, pickup) <= PICKUP_RADIUS_KM;
}

export function getWaitingStart(arrivedAt: Instant, scheduledAt: Instant | null): Date {
  return getLaterInstant(arrivedAt, scheduledAt ?? arrivedAt);
}

/** Bills each whole minute after the free minutes. */
export function calculatePaidWaiting(terms: WaitingTerms, startedAt: Instant, endedAt: Instant) {
  const minutes = Math.max(0, Math.floor(getMinutesBetween(startedAt, endedAt)) - terms.freeMinutes);
  return { minutes, amount: multiplyMoney(terms.perMinute, minutes) };
}

export function getFreeWaitingMinutes(classMinutes: number, isAirportPickup: boolean): number {
  return isAirportPickup ? Math.max(classMinutes, AIRPORT_FREE_WAITING_MINUTES) : classMinutes;
}

export interface TimedPosition extends Coordinates {
  positionAt: string;
}

interface DriverTap {
  tappedAt: string;
  delayMs: number;
  /** Sent with the tap. */
  position: Coordinates | undefined;
  /** The driver's latest position that the server holds. */
  latestFix: TimedPosition | undefined;
}

const MAX_FIX_OFFSET_MINUTES = 1;

function getTapPosition({ tappedAt, position, latestFix }: DriverTap): Coordinates | undefined {
  const isFixCurrent =
    latestFix && Math.abs(getMinutesBetween(latestFix.positionAt, tappedAt)) <= MAX_FIX_OFFSET_MINUTES;
  return position ?? (isFixCurrent ? latestFix : undefined);
}

/** When waiting starts for an Arrived tap, or null if nothing shows the car at the pickup. */
export function findWaitingStart(
  tap: DriverTap,
  order: { originPlace: Coordinates; scheduledAt: string | null },
): Date | null {
  const position = getTapPosition(tap);
  if (!position || !isAtPickup(position, order.originPlace)) return null;
  // A clock that jumped while the tap was queued can date it before a fix that was taken elsewhere.
  const isFixElsewhere = tap.latestFix && !isAtPickup(tap.latestFix, order.originPlace);
  const arrivedAt =
    tap.latestFix && isFixElsewhere ? getLaterInstant(tap.tappedAt, tap.latestFix.positionAt) : tap.tappedAt;
  return getWaitingStart(arrivedAt, order.scheduledAt);
}

/** False for an On trip tap made after driving off, or queued while the clock moved back. No waiting is billed then. */
export function isWaitingEndReliable(tap: DriverTap, pickup: Coordinates): boolean {
  return tap.delayMs >= 0 && isAtPickup(getTapPosition(tap) ?? pickup, pickup);
}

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

import { FINISHED_TRIP_STATES, type DriverTripState, type TripState } from './enums';
import { getMinutesBetween, toEpochMs, type Instant } from './moscow-time';

/** How long after a trip ends its driver, and holders of its tracking link, keep access. */
export const POST_TRIP_ACCESS_MINUTES = 60;

const NEXT_DRIVER_STATES: Partial<Record<TripState, DriverTripState>> = {
  assigned: 'en_route',
  en_route: 'arrived',
  arrived: 'on_trip',
  on_trip: 'done',
};

/** The only state that the driver may move the trip to, or null if there is none. */
export function getNextDriverState(state: TripState): DriverTripState | null {
  return NEXT_DRIVER_STATES[state] ?? null;
}

export function isTripActive(state: TripState): boolean {
  return state === 'en_route' || state === 'arrived' || state === 'on_trip';
}

export function isTripOpen(state: TripState): boolean {
  return !FINISHED_TRIP_STATES.includes(state);
}

/** True until the car sets off. */
export function isTripPending(state: TripState): boolean {
  return state === 'searching' || state === 'assigned';
}

/** While true, the passenger may cancel and dispatch may replace the driver or the nanny. */
export function isBeforeBoarding(state: TripState): boolean {
  return isTripOpen(state) && state !== 'on_trip';
}

export function hasCarArrived(state: TripState): boolean {
  return state === 'arrived' || state === 'on_trip' || state === 'done';
}

export function listUncancelledTrips<Trip extends { state: TripState }>(trips: readonly Trip[]): Trip[] {
  return trips.filter((trip) => trip.state !== 'cancelled');
}

export function isPostTripAccessExpired(finishedAt: Instant | null, now: Date): boolean {
  return finishedAt !== null && getMinutesBetween(finishedAt, now) >= POST_TRIP_ACCESS_MINUTES;
}

/** Dispatch may close an active trip, or an assigned one that is due: the phone may have died before En route. */
export function canCloseTrip(state: TripState, scheduledAt: Instant | null, now: Date): boolean {
  return isTripActive(state) || (state === 'assigned' && toEpochMs(scheduledAt ?? now) <= now.getTime());
}

type StepTimes = Record<'assignedAt' | 'enRouteAt' | 'arrivedAt' | 'onTripAt', string | null>;

/** The server time of a tap sent `delayMs` late, clamped between the trip's previous step and `now`. */
export function getTapTime(trip: StepTimes, delayMs: number, now: Date): string {
  const previousStepAt = trip.onTripAt ?? trip.arrivedAt ?? trip.enRouteAt ?? trip.assignedAt ?? now;
  return new Date(Math.max(toEpochMs(previousStepAt), now.getTime() - Math.max(0, delayMs))).toISOString();
}

import { munkres } from 'munkres';
import type { DriverEquipment } from './contracts/fleet';
import type { Wish } from './contracts/wish';
import { doesDriverFit } from './driver-fit';
import { SERVICE_CLASSES, type ServiceClass } from './enums';
import type { Coordinates } from './geometry';
import { getMinutesBetween, type Instant } from './moscow-time';
import { estimateDriving } from './route-estimate';
import { APPROACH_MINUTES, planTripPeriod } from './schedule';

export interface WaitingTrip {
  class: ServiceClass;
  wishes: readonly Wish[];
  originPlace: Coordinates;
  destPlace: Coordinates;
  scheduledAt: Instant | null;
  /** The duration of the ride. */
  minutes: number;
  createdAt: Instant;
}

export interface FreeDriver extends DriverEquipment {
  position: Coordinates;
  /** The driver's earliest assigned trip. `start` is the beginning of its planned period. */
  nextBooking: { start: Instant; originPlace: Coordinates } | null;
}

export interface Match<Trip, Driver> {
  trip: Trip;
  driver: Driver;
}

/** Five minutes after the console raises its alert, so that a dispatcher can assign first. */
export const PREORDER_AUTO_ASSIGN_LEAD_MINUTES = 55;
/** Sending a farther car is a dispatcher's decision. */
const MAX_PICKUP_MINUTES = 60;
/** After this wait, an order outranks every new one, however near that is. */
const MAX_OVERTAKEN_MINUTES = 30;

/** Returns a function that gives a driver's minutes to the pickup, or Infinity if the driver cannot take the trip. */
export function createPickupEstimator(trip: WaitingTrip, now: Date): (driver: FreeDriver) => number {
  const period = planTripPeriod(trip, now);
  const plannedPickupMinutes = getMinutesBetween(now, period.start) + APPROACH_MINUTES;

  return (driver) => {
    if (!doesDriverFit(driver, trip)) return Infinity;
    const pickupMinutes = estimateDriving(driver.position, trip.originPlace).minutes;
    if (pickupMinutes > MAX_PICKUP_MINUTES) return Infinity;
    if (!driver.nextBooking) return pickupMinutes;

    // Planned periods allow a fixed time for each approach. A longer drive must fit between them.
    const onwardMinutes = estimateDriving(trip.destPlace, driver.nextBooking.originPlace).minutes;
    const overrunMinutes =
      Math.max(0, pickupMinutes - plannedPickupMinutes) + Math.max(0, onwardMinutes - APPROACH_MINUTES);
    return getMinutesBetween(period.end, driver.nextBooking.start) >= overrunMinutes
      ? pickupMinutes
      : Infinity;
  };
}

/** The extra pickup minutes that serving this trip is worth. It is quadratic, so a short wait barely counts. */
function getPriorityMinutes(trip: WaitingTrip, now: Date): number {
  const waitingMinutes =
    trip.scheduledAt === null
      ? getMinutesBetween(trip.createdAt, now)
      : PREORDER_AUTO_ASSIGN_LEAD_MINUTES - getMinutesBetween(now, trip.scheduledAt);
  return MAX_PICKUP_MINUTES * (Math.max(0, waitingMinutes) / MAX_OVERTAKEN_MINUTES) ** 2;
}

function matchClass<Trip extends WaitingTrip, Driver extends FreeDriver>(
  trips: Trip[],
  drivers: Driver[],
  now: Date,
): Match<Trip, Driver>[] {
  if (trips.length === 0 || drivers.length === 0) return [];
  // An impossible pair costs 0 and any possible pair far less, so serving one more trip always lowers the total.
  const matchReward = MAX_PICKUP_MINUTES * (Math.min(trips.length, drivers.length) + 1);
  const costs = trips.map((trip) => {
    const estimatePickup = createPickupEstimator(trip, now);
    const reward = matchReward + getPriorityMinutes(trip, now);
    return new Float64Array(drivers.map((driver) => Math.min(0, estimatePickup(driver) - reward)));
  });

  return munkres(costs).flatMap(([tripIndex, driverIndex]) => {
    const [trip, driver] = [trips[tripIndex], drivers[driverIndex]];
    return trip && driver && costs[tripIndex]?.[driverIndex] ? [{ trip, driver }] : [];
  });
}

/** Serves as many trips as possible for the least total pickup time. With too few cars, older trips take priority. */
export function matchTrips<Trip extends WaitingTrip, Driver extends FreeDriver>(
  trips: Trip[],
  drivers: Driver[],
  now: Date,
): Match<Trip, Driver>[] {
  return SERVICE_CLASSES.flatMap((serviceClass) =>
    matchClass(
      trips.filter((trip) => trip.class === serviceClass),
      drivers.filter((driver) => driver.class === serviceClass),
      now,
    ),
  );
}

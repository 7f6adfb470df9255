import type { Trip } from '@/domain/contracts/order';
import { MAX_CAR_COUNT } from '@/domain/order-state';
import { isTripActive } from '@/domain/trip-state';
import type { MapCar } from './map-props';

const STALE_POSITION_AGE_MS = 60_000;

type PositionedTrip = Pick<Trip, 'id' | 'state' | 'driverLat' | 'driverLng' | 'heading' | 'positionAt'>;

export function isPositionStale(
  { positionAt, maxAgeMs = STALE_POSITION_AGE_MS }: Pick<MapCar, 'positionAt' | 'maxAgeMs'>,
  now: Date,
): boolean {
  return positionAt === null || now.getTime() - Date.parse(positionAt) > maxAgeMs;
}

/** Returns null for a trip that is not active or has no position yet. */
export function toMapCar({
  id,
  state,
  driverLat,
  driverLng,
  heading,
  positionAt,
}: PositionedTrip): MapCar | null {
  if (!isTripActive(state) || driverLat === null || driverLng === null) return null;
  return { id, lat: driverLat, lng: driverLng, heading, positionAt };
}

/** More cars than one order can have are drawn smaller and with less animation. */
export function isFleetView(carCount: number): boolean {
  return carCount > MAX_CAR_COUNT;
}

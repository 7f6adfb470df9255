import { getDistanceKm, type Coordinates } from './geometry';

/**
 * Marginal rates by straight-line distance: each band applies only to the kilometers inside it, so the
 * estimate is continuous and monotonic. Longer rides have fewer detours and use faster roads.
 */
const DISTANCE_BANDS = [
  { upToKm: 1, roadFactor: 1.95, speedKmh: 18 },
  { upToKm: 6, roadFactor: 1.25, speedKmh: 27 },
  { upToKm: 27, roadFactor: 1.24, speedKmh: 55 },
  { upToKm: 60, roadFactor: 1.16, speedKmh: 75 },
  { upToKm: Infinity, roadFactor: 1.13, speedKmh: 84 },
];

/** Unrounded road distance and driving time, for comparing routes. */
export function estimateDriving(from: Coordinates, to: Coordinates): { km: number; minutes: number } {
  const straightKm = getDistanceKm(from, to);
  let km = 0;
  let minutes = 0;
  let bandStartKm = 0;
  for (const { upToKm, roadFactor, speedKmh } of DISTANCE_BANDS) {
    if (straightKm <= bandStartKm) break;
    const roadKm = (Math.min(straightKm, upToKm) - bandStartKm) * roadFactor;
    km += roadKm;
    minutes += (roadKm / speedKmh) * 60;
    bandStartKm = upToKm;
  }
  return { km, minutes };
}

/** The values that a fare is computed from: kilometers to one decimal and whole minutes. */
export function roundRoute(route: { km: number; minutes: number }): { km: number; minutes: number } {
  return { km: Math.round(route.km * 10) / 10, minutes: Math.ceil(route.minutes) };
}

export function estimateRoute(from: Coordinates, to: Coordinates): { km: number; minutes: number } {
  return roundRoute(estimateDriving(from, to));
}

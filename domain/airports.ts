import airports from './data/airports.json';
import { getDistanceKm, KM_PER_LAT_DEGREE, type Coordinates } from './geometry';

const AIRFIELD_RADIUS_KM = 2;
const TERMINAL_RADIUS_KM = 0.6;
/** An airfield with known terminals needs no margin for them, which would cover the houses next to it. */
const MAPPED_AIRFIELD_RADIUS_KM = 1;

const zones = airports.flatMap((airport) => [
  {
    center: airport,
    radiusKm: airport.terminals.length > 0 ? MAPPED_AIRFIELD_RADIUS_KM : AIRFIELD_RADIUS_KM,
  },
  ...airport.terminals.map((terminal) => ({ center: terminal, radiusKm: TERMINAL_RADIUS_KM })),
]);

export function isAtAirport(point: Coordinates): boolean {
  // The latitude test rules out nearly every zone without trigonometry.
  return zones.some(
    ({ center, radiusKm }) =>
      Math.abs(center.lat - point.lat) * KM_PER_LAT_DEGREE <= radiusKm &&
      getDistanceKm(center, point) <= radiusKm,
  );
}

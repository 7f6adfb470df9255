export interface Coordinates {
  lat: number;
  lng: number;
}

export const MOSCOW_CENTER: Coordinates = { lat: 55.7558, lng: 37.6173 };

const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_LAT_DEGREE = 111.2;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lngTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * lngTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

export function interpolatePoint(from: Coordinates, to: Coordinates, fraction: number): Coordinates {
  return { lat: from.lat + (to.lat - from.lat) * fraction, lng: from.lng + (to.lng - from.lng) * fraction };
}

/** Degrees clockwise from north, in a planar approximation that suits short distances. */
export function getBearing(from: Coordinates, to: Coordinates): number {
  const eastOffset = (to.lng - from.lng) * getLongitudeScale(from.lat);
  return (Math.atan2(eastOffset, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

const SAME_POINT_TOLERANCE_KM = 0.005;

export function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) < SAME_POINT_TOLERANCE_KM;
}

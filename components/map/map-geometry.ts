import { getLongitudeScale, interpolatePoint, type Coordinates } from '@/domain/geometry';
import type { MapBounds } from './map-props';

/** Moscow within the Garden Ring. */
const CITY_BOUNDS: MapBounds = { south: 55.73, west: 37.582, north: 55.774, east: 37.658 };

const ARC_SEGMENT_COUNT = 32;
/** Offset of the arc's control point, as a fraction of the chord. */
const ARC_CURVATURE = 0.16;

/** Returns the bounding box of `points`, or of the city center when there are none. */
export function getBounds(points: readonly Coordinates[]): MapBounds {
  if (points.length === 0) return CITY_BOUNDS;
  return points.reduce(
    (bounds, { lat, lng }) => ({
      south: Math.min(bounds.south, lat),
      west: Math.min(bounds.west, lng),
      north: Math.max(bounds.north, lat),
      east: Math.max(bounds.east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}

export function getBoundsCenter(bounds: MapBounds): Coordinates {
  return { lat: (bounds.south + bounds.north) / 2, lng: (bounds.west + bounds.east) / 2 };
}

/** The signed shortest turn between two headings, from -180 to 180 degrees. */
export function getTurnAngle(fromHeading: number, toHeading: number): number {
  return ((((toHeading - fromHeading) % 360) + 540) % 360) - 180;
}

/** A quadratic Bézier curve. It stands for a route with no road geometry, and cannot be mistaken for a road. */
export function createArc(from: Coordinates, to: Coordinates): Coordinates[] {
  const middle = interpolatePoint(from, to, 0.5);
  const longitudeScale = getLongitudeScale(middle.lat);
  const control = {
    lat: middle.lat - (to.lng - from.lng) * longitudeScale * ARC_CURVATURE,
    lng: middle.lng + ((to.lat - from.lat) / longitudeScale) * ARC_CURVATURE,
  };
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / ARC_SEGMENT_COUNT;
    return interpolatePoint(
      interpolatePoint(from, control, fraction),
      interpolatePoint(control, to, fraction),
      fraction,
    );
  });
}

import { getLongitudeScale, type Coordinates } from '@/domain/geometry';

const POLYLINE_SCALE = 1e6;
const MAX_POINT_COUNT = 300;
/** About 5 meters. */
const MIN_TOLERANCE_DEGREES = 0.000045;

/** Decodes an encoded polyline with Valhalla's six decimal digits. */
export function decodeShape(shape: string): Coordinates[] {
  let index = 0;
  const readDelta = () => {
    let value = 0;
    for (let shift = 0; ; shift += 5) {
      const chunk = shape.charCodeAt(index++) - 63;
      value |= (chunk & 0x1f) << shift;
      if (!(chunk & 0x20)) return value & 1 ? ~(value >> 1) : value >> 1;
    }
  };

  const points: Coordinates[] = [];
  for (let lat = 0, lng = 0; index < shape.length;) {
    lat += readDelta();
    lng += readDelta();
    points.push({ lat: lat / POLYLINE_SCALE, lng: lng / POLYLINE_SCALE });
  }
  return points;
}

/** Planar distance from `point` to the segment, in degrees of latitude. */
function getSegmentDistance(point: Coordinates, start: Coordinates, end: Coordinates): number {
  const lngScale = getLongitudeScale(start.lat);
  const [x, y] = [(point.lng - start.lng) * lngScale, point.lat - start.lat];
  const [endX, endY] = [(end.lng - start.lng) * lngScale, end.lat - start.lat];
  const fraction = Math.max(0, Math.min(1, (x * endX + y * endY) / (endX ** 2 + endY ** 2) || 0));
  return Math.hypot(x - fraction * endX, y - fraction * endY);
}

/** The Douglas-Peucker algorithm. */
function simplifyWithTolerance(points: Coordinates[], tolerance: number): Coordinates[] {
  const [start, end] = [points[0], points.at(-1)];
  if (!start || !end || points.length <= 2) return points;
  const distances = points.map((point) => getSegmentDistance(point, start, end));
  const maxDistance = distances.reduce((max, distance) => Math.max(max, distance));
  if (maxDistance <= tolerance) return [start, end];
  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyWithTolerance(points.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyWithTolerance(points.slice(splitIndex), tolerance),
  ];
}

/** Limits the size of a route, since its points are stored with the order and sent with every view of it. */
export function simplifyShape(points: Coordinates[]): Coordinates[] {
  let simplified = simplifyWithTolerance(points, MIN_TOLERANCE_DEGREES);
  for (let tolerance = 2 * MIN_TOLERANCE_DEGREES; simplified.length > MAX_POINT_COUNT; tolerance *= 2) {
    simplified = simplifyWithTolerance(simplified, tolerance);
  }
  return simplified;
}

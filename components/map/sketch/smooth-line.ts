import type { Position } from 'geojson';

const STEPS_PER_SEGMENT = 8;

function getOffset([fromX = 0, fromY = 0]: Position, [toX = 0, toY = 0]: Position): [number, number] {
  return [toX - fromX, toY - fromY];
}

function getDirection(from: Position, to: Position): [number, number] {
  const [x, y] = getOffset(from, to);
  const length = Math.hypot(x, y) || 1;
  return [x / length, y / length];
}

/**
 * Returns a cubic Hermite spline through every point, so junctions stay joined. Tangents are scaled by
 * each segment's length, which prevents overshoot where a short segment meets a long one.
 * A `roundness` below 1 keeps more of each corner.
 */
export function smoothLine(points: readonly Position[], roundness = 1): Position[] {
  const isClosed = String(points[0]) === String(points.at(-1));
  const tangents = points.map((point, index) => {
    const previous = points[index - 1] ?? (isClosed ? points.at(-2) : undefined) ?? point;
    const next = points[index + 1] ?? (isClosed ? points[1] : undefined) ?? point;
    const [incomingX, incomingY] = getDirection(previous, point);
    const [outgoingX, outgoingY] = getDirection(point, next);
    return [(incomingX + outgoingX) / 2, (incomingY + outgoingY) / 2];
  });

  return points.flatMap((start, index) => {
    const end = points[index + 1];
    if (!end) return [start];
    const offset = getOffset(start, end);
    const length = Math.hypot(...offset) * roundness;
    return Array.from({ length: STEPS_PER_SEGMENT }, (_, step) => {
      const t = step / STEPS_PER_SEGMENT;
      return start.map(
        (origin, axis) =>
          origin +
          (offset[axis] ?? 0) * t * t * (3 - 2 * t) +
          (tangents[index]?.[axis] ?? 0) * length * t * (1 - t) ** 2 -
          (tangents[index + 1]?.[axis] ?? 0) * length * t * t * (1 - t),
      );
    });
  });
}

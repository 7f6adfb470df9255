import { getBearing, getDistanceKm, interpolatePoint, type Coordinates } from '@/domain/geometry';
import { getTurnAngle } from './map-geometry';
import type { MapCar } from './map-props';

export const TURN_DURATION_MS = 700;
const MIN_MOTION_DURATION_MS = 800;
const MAX_MOTION_DURATION_MS = 10_000;
/** After a longer gap the car catches up at once instead of replaying the distance. */
const MAX_CONTINUOUS_INTERVAL_MS = 25_000;
/** A shorter move is GPS noise and gives no bearing. */
const MIN_BEARING_DISTANCE_KM = 0.01;

type CarFix = Pick<MapCar, 'lat' | 'lng' | 'heading' | 'positionAt'>;

export interface CarPose extends Coordinates {
  heading: number;
}

export interface CarMotion {
  from: CarPose;
  to: CarPose;
  positionAt: string | null;
  startedAtMs: number;
  durationMs: number;
}

/** Matches the interval between fixes, so that a moving car does not pause between them. */
function getMotionDuration(previousPositionAt: string | null, positionAt: string | null): number {
  if (!previousPositionAt || !positionAt) return MIN_MOTION_DURATION_MS;
  const intervalMs = Date.parse(positionAt) - Date.parse(previousPositionAt);
  if (intervalMs > MAX_CONTINUOUS_INTERVAL_MS) return MIN_MOTION_DURATION_MS;
  return Math.min(Math.max(intervalMs, MIN_MOTION_DURATION_MS), MAX_MOTION_DURATION_MS);
}

export function getCarPose({ from, to, startedAtMs, durationMs }: CarMotion, nowMs: number): CarPose {
  const elapsedMs = Math.max(0, nowMs - startedAtMs);
  if (elapsedMs >= durationMs) return to;
  const turnFraction = Math.min(1, elapsedMs / TURN_DURATION_MS);
  return {
    ...interpolatePoint(from, to, elapsedMs / durationMs),
    heading: from.heading + (to.heading - from.heading) * turnFraction,
  };
}

/**
 * Plans the motion from the car's current pose to `fix`. Returns `previous` when the car has not moved.
 * The target heading may lie outside 0–360, so that a linear interpolation takes the shortest turn.
 */
export function planCarMotion(previous: CarMotion | undefined, fix: CarFix, nowMs: number): CarMotion {
  const { lat, lng, positionAt } = fix;
  if (!previous) {
    const pose = { lat, lng, heading: fix.heading ?? 0 };
    return { from: pose, to: pose, positionAt, startedAtMs: nowMs, durationMs: 0 };
  }
  if (previous.to.lat === lat && previous.to.lng === lng) {
    return previous.positionAt === positionAt ? previous : { ...previous, positionAt };
  }

  const from = getCarPose(previous, nowMs);
  const hasBearing = getDistanceKm(previous.to, fix) >= MIN_BEARING_DISTANCE_KM;
  const heading = fix.heading ?? (hasBearing ? getBearing(previous.to, fix) : from.heading);
  return {
    from,
    to: { lat, lng, heading: from.heading + getTurnAngle(from.heading, heading) },
    positionAt,
    startedAtMs: nowMs,
    durationMs: getMotionDuration(previous.positionAt, positionAt),
  };
}

import { getDistanceKm, type Coordinates } from './geometry';
import { HOUR_MS, MINUTE_MS } from './moscow-time';

const MAX_SPEED_KMH = 250;
const GPS_ERROR_KM = 0.3;
/** Caps how many rejected fixes it takes to replace a track: about a minute of them. */
const MAX_SUPPORT_COUNT = 5;
/** Delayed fixes arrive in a burst. Older timestamps that keep arriving this long mean a clock change. */
const CLOCK_CHANGE_CONFIRMATION_MS = 15_000;
const MIN_CLOCK_CORRECTION_MS = 5 * MINUTE_MS;

export interface Fix extends Coordinates {
  /** By the phone's clock, which may be wrong by any amount. */
  recordedAtMs: number;
  /** By the server's clock. */
  receivedAtMs: number;
}

export interface Track {
  /** The latest accepted fix. */
  fix: Fix;
  /** How many consecutive fixes agree with `fix`, including itself. */
  supportCount: number;
  /** Rejected fixes that agree with each other. They replace the track once they outnumber its support. */
  candidate?: { fix: Fix; count: number; startedAtMs: number };
}

/** Time between two fixes. Not positive if `next` was taken first. */
function getElapsedMs(previous: Fix, next: Fix): number {
  const phoneElapsedMs = next.recordedAtMs - previous.recordedAtMs;
  const isClockCorrected =
    phoneElapsedMs < -MIN_CLOCK_CORRECTION_MS && Math.abs(next.receivedAtMs - next.recordedAtMs) < MINUTE_MS;
  return isClockCorrected ? Math.max(1, next.receivedAtMs - previous.receivedAtMs) : phoneElapsedMs;
}

function canFollow(previous: Fix, next: Fix): boolean {
  const elapsedMs = getElapsedMs(previous, next);
  const maxDistanceKm = GPS_ERROR_KM + (MAX_SPEED_KMH * elapsedMs) / HOUR_MS;
  return elapsedMs > 0 && getDistanceKm(previous, next) <= maxDistanceKm;
}

/** Returns the track after `fix`. The fix was accepted if it is the returned track's `fix`. */
export function applyFix(track: Track | undefined, fix: Fix): Track {
  if (!track) return { fix, supportCount: 1 };
  if (canFollow(track.fix, fix)) {
    return { fix, supportCount: Math.min(track.supportCount + 1, MAX_SUPPORT_COUNT) };
  }

  const candidate =
    track.candidate && canFollow(track.candidate.fix, fix)
      ? { ...track.candidate, fix, count: track.candidate.count + 1 }
      : { fix, count: 1, startedAtMs: fix.receivedAtMs };
  const isOlder = getElapsedMs(track.fix, fix) <= 0;
  const isConfirmed = isOlder
    ? fix.receivedAtMs - candidate.startedAtMs >= CLOCK_CHANGE_CONFIRMATION_MS
    : candidate.count > track.supportCount;
  return isConfirmed
    ? { fix, supportCount: Math.min(candidate.count, MAX_SUPPORT_COUNT) }
    : { ...track, candidate };
}

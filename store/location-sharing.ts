import type { Coordinates } from '@/domain/geometry';
import type { LocationFix } from '@/lib/location-fix';
import { createAccountStore } from './persisted-store';

const TRIP_INTERVAL_MS = 10_000;
const IDLE_INTERVAL_MS = 60_000;
const MAX_POSITION_AGE_MS = 30_000;

export interface SharingTarget {
  /** The active trip, if there is one. */
  tripId: string | null;
  isOnShift: boolean;
}

interface LocationSharingState extends SharingTarget {
  isPermissionDenied: boolean;
  isBackgroundOffered: boolean;
  lastFix: LocationFix | null;
  /** These three are by the phone's clock. */
  startedAtMs: number;
  sentAtMs: number;
  acceptedAtMs: number;
}

/** The target is persisted for the background task, which may run in a fresh process. */
export const useLocationSharing = createAccountStore<LocationSharingState>(
  'location-sharing',
  () => ({
    tripId: null,
    isOnShift: false,
    isPermissionDenied: false,
    isBackgroundOffered: false,
    lastFix: null,
    startedAtMs: 0,
    sentAtMs: 0,
    acceptedAtMs: 0,
  }),
  ({ tripId, isOnShift }) => ({ tripId, isOnShift }),
);

/** Null for a driver who is off shift and idle, whose position is never sent. */
export function getReportIntervalMs({ tripId, isOnShift }: SharingTarget): number | null {
  if (tripId !== null) return TRIP_INTERVAL_MS;
  return isOnShift ? IDLE_INTERVAL_MS : null;
}

export function getRecentPosition(): Coordinates | null {
  const { lastFix } = useLocationSharing.getState();
  if (!lastFix || Date.now() - lastFix.takenAtMs > MAX_POSITION_AGE_MS) return null;
  return { lat: lastFix.lat, lng: lastFix.lng };
}

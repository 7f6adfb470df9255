import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { isTripActive } from '@/domain/trip-state';
import type { TrackingStatus } from '@/lib/location-fix';
import { startTracking, stopTracking } from '@/lib/location-tracker';
import { toServerTime } from '@/store/clock';
import { getReportIntervalMs, useLocationSharing } from '@/store/location-sharing';
import { useSession } from '@/store/session';
import { useDriver, useDriverTrips } from './driver';
import { useNow } from './use-now';

function recordTrackingStatus(status: TrackingStatus): void {
  useLocationSharing.setState({ isPermissionDenied: status === 'denied' });
  if (status === 'newly_granted') useLocationSharing.setState({ isBackgroundOffered: true });
}

/** Runs the OS location updates while the driver has an active trip or is on shift. */
export function useLocationTracking(): void {
  const { t } = useTranslation();
  const { data: driver } = useDriver();
  const { query, trips } = useDriverTrips();
  const isLoaded = driver !== undefined && trips !== undefined;
  const isOnShift = driver?.isOnShift ?? false;
  const tripId = trips?.find((trip) => isTripActive(trip.state))?.id ?? null;
  // Restarting when the server accepts En route sends the first position at once.
  const confirmedTripId = query.data?.find((trip) => isTripActive(trip.state))?.id;

  useEffect(() => {
    if (!isLoaded) return;
    useLocationSharing.setState({ tripId, isOnShift, startedAtMs: Date.now(), sentAtMs: 0 });
    const intervalMs = getReportIntervalMs({ tripId, isOnShift });
    if (intervalMs === null) {
      void stopTracking();
      return;
    }
    const notification = {
      title: t('driver.location.notificationTitle'),
      body: t('driver.location.notificationBody'),
    };
    const startUpdates = () =>
      startTracking({ intervalMs, notification }).then(
        recordTrackingStatus,
        // Android refuses to start a foreground service from the background. The listener below retries.
        () => undefined,
      );
    void startUpdates();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void startUpdates();
    });
    return () => subscription.remove();
  }, [isLoaded, tripId, confirmedTripId, isOnShift, t]);

  useEffect(
    () => () => {
      // Android also unmounts the app when it is swiped away, and the service must outlive that.
      if (useSession.getState().token === null) void stopTracking();
    },
    [],
  );
}

const PROBLEM_CHECK_INTERVAL_MS = 5000;
const MAX_MISSED_REPORTS = 3;

/** Why dispatch and the passenger cannot see the car, or null if they can or need not. */
export function useLocationProblem(): 'denied' | 'undelivered' | null {
  const now = useNow(PROBLEM_CHECK_INTERVAL_MS);
  return useLocationSharing((sharing) => {
    const intervalMs = getReportIntervalMs(sharing);
    if (intervalMs === null || sharing.startedAtMs === 0) return null;
    const silenceMs =
      now.getTime() - toServerTime(Math.max(sharing.startedAtMs, sharing.acceptedAtMs)).getTime();
    if (sharing.isPermissionDenied) return 'denied';
    return silenceMs > MAX_MISSED_REPORTS * intervalMs ? 'undelivered' : null;
  });
}

import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import type { FixHandler, TrackingOptions, TrackingStatus } from './location-fix';
import { ensureLocationPermission } from './location-permission';

const TASK_NAME = 'driver-location';

/** Must run at the entry point's top level: the OS may start the task without mounting any view. */
export function defineLocationTask(handleFix: FixHandler): void {
  defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
    const location = data?.locations?.at(-1);
    if (!location) return;
    const { latitude, longitude, heading } = location.coords;
    await handleFix({ lat: latitude, lng: longitude, heading, takenAtMs: location.timestamp });
  });
}

export async function startTracking({ intervalMs, notification }: TrackingOptions): Promise<TrackingStatus> {
  const { isGranted, wasRequested } = await ensureLocationPermission();
  if (!isGranted) return 'denied';

  await Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    // iOS ignores timeInterval and reports continuously, so the fix handler also limits the rate.
    timeInterval: intervalMs,
    distanceInterval: 0,
    activityType: Location.ActivityType.AutomotiveNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: notification.title, notificationBody: notification.body },
  });
  return wasRequested ? 'newly_granted' : 'started';
}

/** Optional: updates started in the foreground continue without it, but do not survive termination. */
export async function requestBackgroundPermission(): Promise<void> {
  await Location.requestBackgroundPermissionsAsync();
}

export async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}

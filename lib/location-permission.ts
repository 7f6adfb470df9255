import * as Location from 'expo-location';

let hasRequested = false;

/**
 * Asks for the foreground location permission if the system would show its prompt.
 *
 * Android reports an expired "Only this time" as denied, so a denial is asked about again, but only once a
 * launch: the prompt pauses the activity, and callers run again each time it resumes.
 */
export async function ensureLocationPermission(): Promise<{ isGranted: boolean; wasRequested: boolean }> {
  const { granted, status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  const canRequest = status === Location.PermissionStatus.UNDETERMINED || (canAskAgain && !hasRequested);
  if (granted || !canRequest) return { isGranted: granted, wasRequested: false };

  hasRequested = true;
  return { isGranted: (await Location.requestForegroundPermissionsAsync()).granted, wasRequested: true };
}

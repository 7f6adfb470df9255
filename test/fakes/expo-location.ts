import { jest } from '@jest/globals';
import type { Coordinates } from '@/domain/geometry';

export const { Accuracy, ActivityType, PermissionStatus } =
  jest.requireActual<typeof import('expo-location')>('expo-location');

/** The phone's state. A null `position` means that the permission is denied. */
export const fakeLocation = {
  position: null as Coordinates | null,
  accuracyMeters: 5,
  canAskAgain: false,
  /** False until the user has answered the system prompt. */
  isPermissionDetermined: true,
  isBackgroundRequested: false,
  /** The options of the running background task, or null when it is stopped. */
  taskOptions: null as { timeInterval?: number } | null,
};

export function resetFakeLocation(): void {
  Object.assign(fakeLocation, {
    position: null,
    accuracyMeters: 5,
    canAskAgain: false,
    isPermissionDetermined: true,
    isBackgroundRequested: false,
    taskOptions: null,
  });
}

export function buildLocationObject({ lat, lng }: Coordinates) {
  return {
    coords: { latitude: lat, longitude: lng, heading: 90, accuracy: fakeLocation.accuracyMeters },
    timestamp: Date.now(),
  };
}

export async function getForegroundPermissionsAsync() {
  if (!fakeLocation.isPermissionDetermined)
    return { granted: false, status: 'undetermined', canAskAgain: true };
  const granted = fakeLocation.position !== null;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: fakeLocation.canAskAgain };
}

export function requestForegroundPermissionsAsync() {
  fakeLocation.isPermissionDetermined = true;
  return getForegroundPermissionsAsync();
}

export async function requestBackgroundPermissionsAsync() {
  fakeLocation.isBackgroundRequested = true;
}

export async function getLastKnownPositionAsync() {
  return fakeLocation.position && buildLocationObject(fakeLocation.position);
}

export async function getCurrentPositionAsync() {
  if (!fakeLocation.position) throw new Error('Location permission is denied');
  return buildLocationObject(fakeLocation.position);
}

export async function startLocationUpdatesAsync(_taskName: string, options: { timeInterval?: number }) {
  fakeLocation.taskOptions = options;
}

export async function stopLocationUpdatesAsync() {
  fakeLocation.taskOptions = null;
}

export async function hasStartedLocationUpdatesAsync() {
  return fakeLocation.taskOptions !== null;
}

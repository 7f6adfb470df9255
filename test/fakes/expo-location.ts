import { jest } from '@jest/globals';
import type { Coordinates } from '@/domain/geometry';

export const { Accuracy, ActivityType, PermissionStatus } =
  jest.requireActual<typeof import('expo-location')>('expo-location');

/** The phone's state. A null `position` means that the permission is denied. */
export const fakeLocation = {
  position: null as Coordinates | null,
  accuracyMeters: 5,
  canAskAgain: false,
  /** The options of the running background task, or null when it is stopped. */
  taskOptions: null as { timeInterval?: number } | null,
};

export function resetFakeLocation(): void {
  Object.assign(fakeLocation, { position: null, accuracyMeters: 5, canAskAgain: false, taskOptions: null });
}

export function buildLocationObject({ lat, lng }: Coordinates) {
  return {
    coords: { latitude: lat, longitude: lng, heading: 90, accuracy: fakeLocation.accuracyMeters },
    timestamp: Date.now(),
  };
}

export async function getForegroundPermissionsAsync() {
  const granted = fakeLocation.position !== null;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: fakeLocation.canAskAgain };
}
export const requestForegroundPermissionsAsync = () => getForegroundPermissionsAsync();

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

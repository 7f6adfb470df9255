import type { FixHandler, TrackingOptions, TrackingStatus } from './location-fix';

const POSITION_OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0, timeout: 10_000 };

let fixHandler: FixHandler | undefined;
let intervalId: ReturnType<typeof setInterval> | undefined;

function requestFix(): Promise<TrackingStatus> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => {
        const heading = Number.isFinite(coords.heading) ? coords.heading : null;
        void fixHandler?.({ lat: coords.latitude, lng: coords.longitude, heading, takenAtMs: Date.now() });
        resolve('started');
      },
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'started'),
      POSITION_OPTIONS,
    );
  });
}

/** A browser has no background task: fixes arrive only while the page is open. */
export function defineLocationTask(handleFix: FixHandler): void {
  fixHandler = handleFix;
}

export function startTracking({ intervalMs }: TrackingOptions): Promise<TrackingStatus> {
  clearInterval(intervalId);
  // watchPosition is silent while the car stands still, which would gray out its marker.
  intervalId = setInterval(requestFix, intervalMs);
  return requestFix();
}

export async function stopTracking(): Promise<void> {
  clearInterval(intervalId);
}

/** A browser has no background permission. */
export async function requestBackgroundPermission(): Promise<void> {}

import type { LocationReport, LocationResult } from '@/domain/contracts/positions';
import { ApiError, toApiError } from '@/lib/api-error';
import type { FixHandler } from '@/lib/location-fix';
import { stopTracking } from '@/lib/location-tracker';
import type { Services } from '@/lib/services';
import { getReportIntervalMs, useLocationSharing } from './location-sharing';
import { hydrateStoresOnce } from './persisted-store';
import { useSession } from './session';
import { useTripActionQueue } from './trip-actions';

/** Lets through a fix that the OS delivers slightly before the interval ends. */
const INTERVAL_TOLERANCE_MS = 1000;

/** Loads what a task started without any view lacks. Rejects if the token cannot be read. */
async function restoreSession({ storage, tokenStore }: Services): Promise<void> {
  await hydrateStoresOnce(storage);
  const { profile, token } = useSession.getState();
  if (profile && token === null) useSession.setState({ token: await tokenStore.readToken() });
}

async function sendReport({ api, realtime }: Services, report: LocationReport): Promise<LocationResult> {
  if (!realtime.isConnected()) return api.request('POST /driver/location', { body: report });
  const acknowledgement = await realtime.send('driver:location', report);
  if (!acknowledgement.ok) throw toApiError(acknowledgement.error);
  return acknowledgement;
}

/** The trip or the shift ended while no screen was there to notice. */
function clearTarget(tripId: string | null): void {
  if (useLocationSharing.getState().tripId !== tripId) return;
  useLocationSharing.setState(tripId === null ? { isOnShift: false } : { tripId: null });
}

/** A fix that cannot be delivered is dropped, because the next one replaces it. */
export function createLocationReporter(services: Services): FixHandler {
  return async (fix) => {
    await restoreSession(services);
    const { tripId, isOnShift, sentAtMs } = useLocationSharing.getState();
    const intervalMs = getReportIntervalMs({ tripId, isOnShift });
    if (intervalMs === null || useSession.getState().token === null) return stopTracking();

    const nowMs = Date.now();
    // The absolute value keeps reports flowing after the phone's clock is set back.
    if (Math.abs(nowMs - sentAtMs) < intervalMs - INTERVAL_TOLERANCE_MS) return;
    useLocationSharing.setState({ lastFix: fix, sentAtMs: nowMs, isPermissionDenied: false });

    // With En route still queued, the server does not know yet that the trip is active.
    const isServerCurrent = useTripActionQueue.getState().items.length === 0;
    const { takenAtMs, ...position } = fix;
    const report = {
      ...position,
      tripId,
      recordedAt: new Date(takenAtMs).toISOString(),
      ageMs: Math.max(0, nowMs - takenAtMs),
    };
    try {
      const { isAccepted } = await sendReport(services, report);
      if (isAccepted) useLocationSharing.setState({ acceptedAtMs: Date.now() });
    } catch (error) {
      const isTargetGone = error instanceof ApiError && (error.status === 404 || error.status === 409);
      if (isTargetGone && isServerCurrent) clearTarget(tripId);
    }
  };
}

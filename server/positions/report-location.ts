import type { DriverPosition, LocationReport, LocationResult } from '@/domain/contracts/positions';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { getEtaMinutes } from '@/domain/eta';
import { getBearing, getDistanceKm } from '@/domain/geometry';
import { MINUTE_MS } from '@/domain/moscow-time';
import { applyFix } from '@/domain/position-filter';
import { isAtPickup } from '@/domain/waiting';
import type { ServerContext } from '@/server/context';
import { POSITION_TOPIC } from '@/server/realtime/topics';
import { startWaitingAtPickup } from '@/server/trips/start-waiting';
import type { DriverStatus } from './driver-status';

/** A shorter move is GPS noise, which would spin a parked car. */
const MIN_TURN_DISTANCE_KM = 0.015;
/** A greater age means that the fix was stamped by a different clock than the report. */
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

function isReportAllowed({ isOnShift, activeTrip }: DriverStatus, tripId: string | null): boolean {
  return tripId === null ? isOnShift || activeTrip !== null : tripId === activeTrip?.id;
}

async function authorizeReport({ driverStatuses }: ServerContext, driverId: string, tripId: string | null) {
  const cachedStatus = await driverStatuses.getStatus(driverId);
  if (isReportAllowed(cachedStatus, tripId)) return cachedStatus;
  // The eviction for a change made on another server may still be on its way.
  const status = await driverStatuses.reloadStatus(driverId);
  if (isReportAllowed(status, tripId)) return status;
  throw tripId === null
    ? new DomainError('invalid_state', 'The driver is off shift')
    : createNotFoundError('Active trip');
}

function getHeading(report: LocationReport, previous: DriverPosition | undefined): number | null {
  if (previous && getDistanceKm(previous, report) < MIN_TURN_DISTANCE_KM) return previous.heading;
  if (typeof report.heading === 'number' && report.heading >= 0) return Math.round(report.heading);
  return previous ? Math.round(getBearing(previous, report)) : null;
}

/** When the fix was taken, by the server's clock. Never earlier than the previous position. */
function getPositionAt(report: LocationReport, nowMs: number, previous: DriverPosition | undefined): string {
  const ageMs = report.ageMs ?? 0;
  const positionAt = new Date(ageMs > 0 && ageMs <= MAX_FIX_AGE_MS ? nowMs - ageMs : nowMs).toISOString();
  return previous && previous.positionAt > positionAt ? previous.positionAt : positionAt;
}

/** Filters a driver's fix and publishes it. Subscribers relay it to the passenger and store it. */
export async function reportLocation(
  context: ServerContext,
  driverId: string,
  report: LocationReport,
): Promise<LocationResult> {
  const { activeTrip } = await authorizeReport(context, driverId, report.tripId);
  const { lat, lng } = report;
  const nowMs = context.now().getTime();
  const previous = context.positions.getLatest(driverId);
  const fix = { lat, lng, recordedAtMs: Date.parse(report.recordedAt), receivedAtMs: nowMs };
  const track = applyFix(context.positions.getTrack(driverId), fix);
  if (previous && track.fix !== fix) {
    context.positions.save({ position: previous, track });
    return { isAccepted: false };
  }

  const position = {
    driverId,
    tripId: activeTrip?.id ?? null,
    lat,
    lng,
    heading: getHeading(report, previous),
    positionAt: getPositionAt(report, nowMs, previous),
  };
  const trip = activeTrip && {
    passengerId: activeTrip.passengerId,
    orderId: activeTrip.order.id,
    state: activeTrip.state,
    etaMin: getEtaMinutes(activeTrip.order, activeTrip.state, position),
  };
  context.bus.publish(POSITION_TOPIC, { position, track, trip });

  if (
    activeTrip?.state === 'arrived' &&
    !activeTrip.isWaitingStarted &&
    isAtPickup(position, activeTrip.order.originPlace)
  ) {
    await startWaitingAtPickup(context, activeTrip.id, position);
  }
  return { isAccepted: true };
}

import { io } from 'socket.io-client';
import type { DevSession } from '@/dev/server/dev-sessions';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { LocationReport } from '@/domain/contracts/positions';
import { getDistanceKm, interpolatePoint, type Coordinates } from '@/domain/geometry';
import { getMinutesBetween } from '@/domain/moscow-time';
import { getNextDriverState, isTripActive } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';

// Far faster than a real car, so that a ride to the airport takes under three minutes.
// The longest step is one that the server's position filter still accepts every two seconds.
const MAX_STEP_KM = 0.4;
const MIN_STEP_KM = 0.06;
const SLOWDOWN_STEP_COUNT = 8;
const DEPARTURE_LEAD_MINUTES = 20;
const BOARDING_MINUTES = 0.2;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;

function getNextPosition(from: Coordinates, to: Coordinates): Coordinates {
  const distanceKm = getDistanceKm(from, to);
  const stepKm = Math.min(MAX_STEP_KM, Math.max(MIN_STEP_KM, distanceKm / SLOWDOWN_STEP_COUNT));
  if (distanceKm <= stepKm) return { lat: to.lat, lng: to.lng };
  return interpolatePoint(from, to, stepKm / distanceKm);
}

function getTarget({ state, order }: DriverTrip): Coordinates {
  return state === 'on_trip' ? order.destPlace : order.originPlace;
}

function isReadyToAdvance(trip: DriverTrip, position: Coordinates, now: Date): boolean {
  const minutesToPickup = getMinutesBetween(now, trip.order.scheduledAt ?? now);
  if (trip.state === 'assigned') return minutesToPickup <= DEPARTURE_LEAD_MINUTES;
  if (trip.state === 'arrived')
    return minutesToPickup <= 0 && getMinutesBetween(trip.arrivedAt ?? now, now) >= BOARDING_MINUTES;
  return getDistanceKm(position, getTarget(trip)) === 0;
}

/** Starts a shift for a driver who uses the same API and socket as the driver's app. */
export async function connectSimulatedDriver(
  { api, serverUrl, token }: DevSession,
  startPosition: Coordinates,
  now: () => Date,
) {
  await api.request('PUT /driver/shift', { body: { isOnShift: true } });
  const socket = io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
  let position = startPosition;

  async function acknowledgeTrip(trip: DriverTrip): Promise<void> {
    const params = { id: trip.id };
    const wishIds = trip.order.wishes.map(({ id }) => id);
    if (!trip.seenAt) await api.request('POST /trips/:id/seen', { params });
    if (wishIds.some((id) => !trip.confirmedWishIds.includes(id)))
      await api.request('POST /trips/:id/checklist', { params, body: { wishIds } });
  }

  async function advanceTrip(trip: DriverTrip): Promise<void> {
    const params = { id: trip.id };
    const state = getNextDriverState(trip.state);
    const nannyWish = findWish(trip.order.wishes, 'nanny');
    if (state === 'done' && nannyWish) {
      const recipientName = nannyWish.guardianName ?? 'Родитель';
      await api.request('POST /trips/:id/handover', {
        params,
        body: { outcome: 'handed_over', recipientName },
      });
    }
    if (state) await api.request('POST /trips/:id/state', { params, body: { state, position } });
  }

  async function runTick(): Promise<void> {
    const trips = await api.request('GET /driver/trips');
    const activeTrip = trips.find(({ state }) => isTripActive(state));
    const assignedTrips = trips.filter(({ state }) => state === 'assigned');
    if (activeTrip) position = getNextPosition(position, getTarget(activeTrip));
    const report: LocationReport = {
      ...position,
      tripId: activeTrip?.id ?? null,
      recordedAt: now().toISOString(),
    };
    await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck('driver:location', report);

    const openTrips = activeTrip ? [activeTrip, ...assignedTrips] : assignedTrips;
    for (const trip of openTrips) await acknowledgeTrip(trip);
    if (openTrips[0] && isReadyToAdvance(openTrips[0], position, now())) await advanceTrip(openTrips[0]);
  }

  async function endShift(): Promise<void> {
    socket.disconnect();
    await api.request('PUT /driver/shift', { body: { isOnShift: false } });
  }

  return { runTick, endShift };
}

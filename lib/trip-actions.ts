import type { DriverTrip } from '@/domain/contracts/driver';
import type { DriverTripState } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import { getNextDriverState, isTripOpen } from '@/domain/trip-state';
import { findWaitingStart, isWaitingEndReliable } from '@/domain/waiting';
import type { Api } from './api';

type StateAction = { kind: 'state'; state: DriverTripState; position: Coordinates | null };

export type HandoverReport = { outcome: 'handed_over'; recipientName: string } | { outcome: 'nobody_came' };

export type TripAction =
  StateAction | { kind: 'checklist'; wishIds: string[] } | { kind: 'handover'; report: HandoverReport };

export type QueuedTripAction = TripAction & {
  id: string;
  tripId: string;
  orderNumber: number;
  /** By the phone's clock, which is only ever compared with itself. */
  tappedAtMs: number;
  /** By the server's clock, for display until the server answers. */
  tappedAt: string;
};

const TIMESTAMP_FIELDS = {
  en_route: 'enRouteAt',
  arrived: 'arrivedAt',
  on_trip: 'onTripAt',
  done: 'finishedAt',
} as const;

function applyStateAction(trip: DriverTrip, { state, position }: StateAction, tappedAt: string): DriverTrip {
  if (state !== getNextDriverState(trip.state)) return trip;
  const tap = { tappedAt, delayMs: 0, position: position ?? undefined, latestFix: undefined };
  const nextTrip = { ...trip, state, [TIMESTAMP_FIELDS[state]]: tappedAt };
  if (state === 'arrived')
    nextTrip.waitingStartedAt = findWaitingStart(tap, trip.order)?.toISOString() ?? null;
  if (state === 'on_trip' && !isWaitingEndReliable(tap, trip.order.originPlace))
    nextTrip.waitingStartedAt = null;
  return nextTrip;
}

function applyAction(trip: DriverTrip, action: QueuedTripAction): DriverTrip {
  if (action.tripId !== trip.id || !isTripOpen(trip.state)) return trip;
  switch (action.kind) {
    case 'state':
      return applyStateAction(trip, action, action.tappedAt);
    case 'checklist':
      return { ...trip, confirmedWishIds: [...trip.confirmedWishIds, ...action.wishIds] };
    case 'handover':
      return { ...trip, handover: { recipientName: null, ...action.report, reportedAt: action.tappedAt } };
  }
}

/** The trip as it will be once the server accepts the queued actions. A closed trip stays as it is. */
export function applyQueuedActions(trip: DriverTrip, actions: readonly QueuedTripAction[]): DriverTrip {
  return actions.reduce(applyAction, trip);
}

export function sendTripAction(api: Api, action: QueuedTripAction): Promise<DriverTrip> {
  const params = { id: action.tripId };
  // Negative if the phone's clock was set back. The server then bills no waiting.
  const delayMs = Date.now() - action.tappedAtMs;
  switch (action.kind) {
    case 'state':
      return api.request('POST /trips/:id/state', {
        params,
        body: { state: action.state, position: action.position, delayMs },
      });
    case 'checklist':
      return api.request('POST /trips/:id/checklist', { params, body: { wishIds: action.wishIds } });
    case 'handover':
      return api.request('POST /trips/:id/handover', { params, body: { ...action.report, delayMs } });
  }
}

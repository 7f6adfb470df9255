import type { TripStateRequest } from '@/domain/contracts/driver';
import { DomainError } from '@/domain/errors';
import { sumPriceLines } from '@/domain/fare';
import { buildReceipt } from '@/domain/receipt';
import { getNextDriverState, getTapTime } from '@/domain/trip-state';
import { findWaitingStart, isWaitingEndReliable, type TimedPosition } from '@/domain/waiting';
import type { TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';

export function assertTripNotCancelled(trip: TripRecord): void {
  if (trip.state === 'cancelled') throw new DomainError('trip_cancelled', `Trip ${trip.id} was cancelled`);
}

/** Sets the final fare. It never records a handover. */
export function finishTrip({ order }: OrderEdit, trip: TripRecord, finishedAt: string): void {
  trip.state = 'done';
  trip.finishedAt = finishedAt;
  trip.receipt = buildReceipt(order, trip);
  trip.fare = sumPriceLines(trip.receipt);
}

export function advanceTrip(
  edit: OrderEdit,
  trip: TripRecord,
  request: TripStateRequest,
  latestFix: TimedPosition | undefined,
): void {
  assertTripNotCancelled(trip);
  // A queued tap is sent again when its acknowledgement is lost.
  if (request.state === trip.state && trip.state !== 'assigned') return;
  const nextState = getNextDriverState(trip.state);
  if (request.state !== nextState) {
    throw new DomainError('invalid_state', `A trip in state ${trip.state} cannot move to ${request.state}`);
  }

  const tappedAt = getTapTime(trip, request.delayMs, edit.now);
  const tap = { tappedAt, delayMs: request.delayMs, position: request.position ?? undefined, latestFix };
  trip.state = nextState;
  switch (nextState) {
    case 'en_route':
      trip.enRouteAt = tappedAt;
      break;
    case 'arrived':
      trip.arrivedAt = tappedAt;
      trip.waitingStartedAt = findWaitingStart(tap, edit.order)?.toISOString() ?? null;
      break;
    case 'on_trip':
      trip.onTripAt = tappedAt;
      if (!isWaitingEndReliable(tap, edit.order.originPlace)) trip.waitingStartedAt = null;
      break;
    case 'done':
      if (trip.handover?.outcome === 'nobody_came') {
        throw new DomainError(
          'handover_pending',
          `Trip ${trip.id} cannot finish while the child is not handed over`,
        );
      }
      finishTrip(edit, trip, tappedAt);
  }
  edit.addEvent(nextState, { tripId: trip.id, createdAt: tappedAt });
}

import type { HandoverRequest } from '@/domain/contracts/driver';
import { DomainError } from '@/domain/errors';
import { getTapTime, isTripOpen } from '@/domain/trip-state';
import { isHandoverDue } from '@/domain/wishes';
import type { TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';
import { assertTripNotCancelled } from './advance-trip';

export function markTripSeen(edit: OrderEdit, trip: TripRecord): void {
  if (trip.seenAt !== null || !isTripOpen(trip.state)) return;
  trip.seenAt = edit.now.toISOString();
  edit.addEvent('seen', { tripId: trip.id });
}

export function confirmWishes(edit: OrderEdit, trip: TripRecord, wishIds: string[]): void {
  assertTripNotCancelled(trip);
  const newWishIds = edit.order.wishes
    .map((wish) => wish.id)
    .filter((wishId) => wishIds.includes(wishId) && !trip.confirmedWishIds.includes(wishId));
  if (newWishIds.length === 0) return;
  if (!isTripOpen(trip.state)) throw new DomainError('invalid_state', `Trip ${trip.id} is finished`);
  trip.confirmedWishIds.push(...newWishIds);
  edit.addEvent('checklist_confirmed', { tripId: trip.id });
}

export function recordHandover(edit: OrderEdit, trip: TripRecord, request: HandoverRequest): void {
  assertTripNotCancelled(trip);
  if (trip.handover?.outcome === request.outcome) return;
  if (!isHandoverDue(trip, edit.order.wishes)) {
    throw new DomainError('invalid_state', `Trip ${trip.id} has no child to hand over`);
  }

  const reportedAt = getTapTime(trip, request.delayMs, edit.now);
  const recipientName = request.outcome === 'handed_over' ? request.recipientName : null;
  trip.handover = { outcome: request.outcome, recipientName, reportedAt };
  edit.addEvent(request.outcome, { tripId: trip.id, createdAt: reportedAt });
}

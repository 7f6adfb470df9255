import type { FareCorrection } from '@/domain/contracts/dispatch';
import { createValidationError, DomainError } from '@/domain/errors';
import { sumPriceLines } from '@/domain/fare';
import { canCloseTrip } from '@/domain/trip-state';
import type { TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';
import { finishTrip } from '@/server/trips/advance-trip';

export function closeTrip(edit: OrderEdit, trip: TripRecord, comment: string | undefined): void {
  if (!canCloseTrip(trip.state, edit.order.scheduledAt, edit.now)) {
    throw new DomainError('invalid_state', `A trip in state ${trip.state} cannot be closed now`);
  }
  finishTrip(edit, trip, edit.now.toISOString());
  edit.addEvent('done', { tripId: trip.id, details: { comment } });
}

export function correctFare(
  edit: OrderEdit,
  trip: TripRecord,
  { reason, amount, comment, currentFare }: FareCorrection,
): void {
  if (trip.receipt === null || trip.fare !== currentFare) {
    throw new DomainError(
      'invalid_state',
      `currentFare is ${currentFare}, but the trip's fare is ${trip.fare}`,
    );
  }
  trip.receipt.push({ kind: 'correction', reason, amount, comment });
  trip.fare = sumPriceLines(trip.receipt);
  if (trip.fare < 0) throw createValidationError({ amount: 'too_small' });
  edit.addEvent('fare_corrected', {
    tripId: trip.id,
    details: { correctionReason: reason, amount, comment },
  });
}

import type { Cancellation } from '@/domain/contracts/order';
import { DomainError } from '@/domain/errors';
import { isBeforeBoarding } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import type { Actor, OrderRecord, TripRecord } from './order-record';
import { updateOrderInTransaction, type OrderEdit } from './update-order';

type CancelRequest = Omit<Cancellation, 'actorRole'>;

export const PASSENGER_REQUEST: CancelRequest = { reason: 'passenger_request' };

/** Cancelling a cancelled trip succeeds without a change, so a retry is safe. */
export function cancelTrip(edit: OrderEdit, trip: TripRecord, { reason, comment }: CancelRequest): void {
  if (trip.state === 'cancelled') return;
  if (!isBeforeBoarding(trip.state))
    throw new DomainError('invalid_state', `A trip in state ${trip.state} cannot be cancelled`);
  trip.state = 'cancelled';
  trip.finishedAt = edit.now.toISOString();
  trip.cancellation = { reason, comment, actorRole: edit.actor?.role ?? null };
  edit.addEvent('cancelled', { tripId: trip.id, details: { cancelReason: reason, comment } });
}

/** Cancels every car that has not picked up yet. */
export function cancelOrder(edit: OrderEdit, request: CancelRequest): void {
  const { order } = edit;
  const cancellableTrips = order.trips.filter((trip) => isBeforeBoarding(trip.state));
  if (cancellableTrips.length === 0 && order.state !== 'cancelled') {
    throw new DomainError('invalid_state', `Order ${order.number} has no trip that can be cancelled`);
  }
  for (const trip of cancellableTrips) cancelTrip(edit, trip, request);
}

export function cancelOrderInTransaction(
  context: ServerContext,
  tx: Transaction,
  orderId: string,
  actor: Actor,
  request: CancelRequest,
): Promise<OrderRecord> {
  return updateOrderInTransaction(context, tx, orderId, actor, (edit) => cancelOrder(edit, request));
}

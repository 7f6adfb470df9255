import { TRIP_STATES } from '@/domain/enums';
import { isBeforeBoarding } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import type { Assignee } from '@/server/dispatch/bookings';
import type { Actor, TripRecord } from '@/server/orders/order-record';
import { requireTrip, updateOrderInTransaction, type OrderEdit } from '@/server/orders/update-order';

/** Takes a blocked driver or nanny off each trip that has not picked up yet. Dispatch closes a trip under way. */
export async function releaseTrips(
  context: ServerContext,
  tx: Transaction,
  actor: Actor,
  assignee: Assignee,
  removeAssignee: (edit: OrderEdit, trip: TripRecord) => void,
): Promise<void> {
  const trips = await tx.db
    .selectFrom('trips')
    .select(['id', 'orderId'])
    .where(assignee.column, '=', assignee.id)
    .where('state', 'in', TRIP_STATES.filter(isBeforeBoarding))
    .orderBy('plannedStart')
    .execute();

  for (const { id, orderId } of trips) {
    await updateOrderInTransaction(context, tx, orderId, actor, (edit) => {
      const trip = requireTrip(edit.order, id);
      // The trip may have changed before its order was locked.
      if (trip[assignee.column] === assignee.id && isBeforeBoarding(trip.state)) removeAssignee(edit, trip);
    });
  }
}

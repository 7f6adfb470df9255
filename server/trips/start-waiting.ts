import type { Coordinates } from '@/domain/geometry';
import { getWaitingStart, isAtPickup } from '@/domain/waiting';
import type { ServerContext } from '@/server/context';
import { updateTrip } from '@/server/orders/update-order';

/** Starts the waiting time of a car that was marked arrived before `position` showed it at the pickup. */
export async function startWaitingAtPickup(
  context: ServerContext,
  tripId: string,
  position: Coordinates,
): Promise<void> {
  await updateTrip(context, tripId, null, ({ order, now, addEvent }, trip) => {
    if (
      trip.state !== 'arrived' ||
      trip.waitingStartedAt !== null ||
      !isAtPickup(position, order.originPlace)
    )
      return;
    trip.waitingStartedAt = getWaitingStart(now, order.scheduledAt).toISOString();
    addEvent('waiting_started', { tripId });
  });
}

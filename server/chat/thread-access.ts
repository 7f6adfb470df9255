import { createNotFoundError } from '@/domain/errors';
import { isPostTripAccessExpired } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { Audience } from '@/server/realtime/topics';
import type { SessionUser } from '@/server/sessions/session-store';

/** Only the booker, dispatch and, until an hour after the trip, its current driver may open a thread. */
export async function loadThread(context: ServerContext, user: SessionUser, tripId: string) {
  const row = await context.db
    .selectFrom('trips')
    .innerJoin('orders', 'orders.id', 'trips.orderId')
    .leftJoin('profiles as passenger', 'passenger.id', 'orders.profileId')
    .leftJoin('profiles as driver', 'driver.id', 'trips.driverId')
    .select(['orders.profileId', 'trips.driverId', 'trips.finishedAt'])
    .select(['trips.orderId', 'orders.number as orderNumber', 'trips.state as tripState'])
    .select(['passenger.name as passengerName', 'driver.name as driverName', 'trips.car', 'trips.plate'])
    .where('trips.id', '=', tripId)
    .executeTakeFirst();
  if (!row) throw createNotFoundError('Trip');

  const { profileId, driverId, finishedAt, ...details } = row;
  const isOpen = profileId !== null && !isPostTripAccessExpired(finishedAt, context.now());
  const profileIds = [profileId, isOpen ? driverId : null].filter((id) => id !== null);
  if (user.role !== 'dispatcher' && !profileIds.includes(user.id)) throw createNotFoundError('Trip');

  const audience: Audience = { profileIds, dispatchers: true };
  return { chat: { ...details, isOpen }, audience, bookerId: profileId };
}

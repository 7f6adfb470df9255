import type { NotNull } from 'kysely';
import { FINISHED_TRIP_STATES } from '@/domain/enums';
import type { FreeDriver } from '@/domain/matching';
import { getMinutesBetween } from '@/domain/moscow-time';
import type { ServerContext } from '@/server/context';
import { listFleetDrivers } from '@/server/fleet/load-drivers';

/** An idle driver reports once a minute. After a longer silence the phone is probably off. */
const MAX_POSITION_AGE_MINUTES = 5;

/** Unblocked drivers on shift with no active trip and a recent position. */
export async function listFreeDrivers(context: ServerContext): Promise<(FreeDriver & { id: string })[]> {
  const drivers = await listFleetDrivers(context);
  const nextBookings = await context.db
    .selectFrom('trips')
    .innerJoin('orders', 'orders.id', 'trips.orderId')
    .distinctOn('driverId')
    .select(['driverId', 'plannedStart as start', 'originPlace'])
    .where('driverId', 'is not', null)
    .where('trips.state', 'not in', FINISHED_TRIP_STATES)
    .orderBy('driverId')
    .orderBy('plannedStart')
    .$narrowType<{ start: NotNull }>()
    .execute();
  const nextBookingByDriverId = new Map(nextBookings.map((booking) => [booking.driverId, booking]));

  const now = context.now();
  return drivers.flatMap(({ position, ...driver }) => {
    if (!driver.isOnShift || driver.isBlocked || driver.activeTrip || !position) return [];
    if (getMinutesBetween(position.positionAt, now) > MAX_POSITION_AGE_MINUTES) return [];
    return { ...driver, position, nextBooking: nextBookingByDriverId.get(driver.id) ?? null };
  });
}

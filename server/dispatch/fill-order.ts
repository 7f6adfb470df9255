import { doesDriverFit } from '@/domain/driver-fit';
import { isCandidateBooked } from '@/domain/driver-ranking';
import type { ServerContext } from '@/server/context';
import type { OrderEdit } from '@/server/orders/update-order';
import { assertOrderApproved, assignDriver, tryAssignment } from './assign-driver';
import { listDriverCandidates } from './candidates';

/** Gives each searching car the best free driver who fits, and records why any car is left searching. */
export async function fillOrder(context: ServerContext, edit: OrderEdit): Promise<void> {
  const { order } = edit;
  assertOrderApproved(order);
  const searchingTrips = order.trips.filter((trip) => trip.state === 'searching');
  if (!searchingTrips[0]) return;

  // Fills are serialized: each locks drivers in its own ranking order, so two at once would deadlock.
  await edit.tx.client.query(`SELECT pg_advisory_xact_lock(hashtext('kareta-fill-order'))`);
  const candidates = await listDriverCandidates(context, edit.tx, order, searchingTrips[0]);
  const freeDrivers = candidates.filter(
    (driver) => !isCandidateBooked(driver) && !(driver.hasActiveTrip && order.scheduledAt === null),
  );
  const fittingDrivers = freeDrivers.filter((driver) => doesDriverFit(driver, order));

  for (const driver of fittingDrivers) {
    const [trip] = searchingTrips;
    if (!trip) break;
    // Another dispatcher may have booked the driver since the candidates were loaded.
    if (await tryAssignment(assignDriver(edit, trip, { driverId: driver.id }))) searchingTrips.shift();
  }

  for (const trip of searchingTrips)
    trip.unfilledReason = freeDrivers.length > fittingDrivers.length ? 'no_fitting_driver' : 'no_free_driver';
  if (searchingTrips.length > 0) edit.addEvent('fill_incomplete');
}

import { isDeepStrictEqual } from 'node:util';
import { doesDriverFit } from '@/domain/driver-fit';
import { DomainError } from '@/domain/errors';
import { matchTrips } from '@/domain/matching';
import type { ServerContext } from '@/server/context';
import { assignDriver, tryAssignment } from '@/server/dispatch/assign-driver';
import { getOrderCustomReasons } from '@/server/dispatch/triage';
import { lockAssignableDriver } from '@/server/fleet/load-drivers';
import type { OrderRecord } from '@/server/orders/order-record';
import { updateTrip } from '@/server/orders/update-order';
import { loadDueOrders } from './due-orders';
import { listFreeDrivers } from './free-drivers';
import { loadAutoAssignSettings } from './settings';

type DueTrip = OrderRecord & { tripId: string };

const getPlan = ({ scheduledAt, originPlace, destPlace }: OrderRecord) => [
  scheduledAt,
  originPlace,
  destPlace,
];

/**
 * Rechecks the match under the row locks, since it was computed from a snapshot. Skips a trip that has
 * changed, and throws a DomainError if the driver can no longer take it.
 */
async function applyMatch(context: ServerContext, dueTrip: DueTrip, driverId: string): Promise<void> {
  await updateTrip(context, dueTrip.tripId, null, async (edit, trip) => {
    const { order } = edit;
    if (trip.state !== 'searching' || getOrderCustomReasons(order).length > 0) return;
    if (!isDeepStrictEqual(getPlan(order), getPlan(dueTrip))) return;

    const driver = await lockAssignableDriver(edit.tx, driverId);
    if (!driver.isOnShift || !doesDriverFit(driver, order)) {
      throw new DomainError(
        'driver_busy',
        `Driver ${driverId} is no longer available for order ${order.number}`,
      );
    }
    await assignDriver(edit, trip, { driverId });
  });
}

async function assignDueTrips(context: ServerContext): Promise<void> {
  const { enabled, delaySeconds } = await loadAutoAssignSettings(context);
  if (!enabled) return;
  let trips = (await loadDueOrders(context, delaySeconds)).flatMap((order) =>
    order.trips
      .filter((trip) => trip.state === 'searching')
      .map((trip): DueTrip => ({ ...order, tripId: trip.id })),
  );
  if (trips.length === 0) return;

  const drivers = new Set(await listFreeDrivers(context));
  // A refused trip is matched again without that driver. The next round would repeat the same refusal.
  while (trips.length > 0) {
    const refusedTrips: DueTrip[] = [];
    for (const { trip, driver } of matchTrips(trips, [...drivers], context.now())) {
      drivers.delete(driver);
      try {
        if (!(await tryAssignment(applyMatch(context, trip, driver.id)))) refusedTrips.push(trip);
      } catch (error) {
        context.logger.error({ err: error, tripId: trip.tripId }, 'Auto-assignment of a trip failed');
      }
    }
    trips = refusedTrips;
  }
}

export const AUTO_ASSIGN_LOCK_NAME = 'kareta-auto-assign';

/** Assigns every due trip that has a car. Does nothing while another server is running a round. */
export async function runAutoAssignRound(context: ServerContext): Promise<void> {
  const lockClient = await context.pool.connect();
  try {
    const { rows } = await lockClient.query<{ isLocked: boolean }>(
      'SELECT pg_try_advisory_lock(hashtext($1)) AS "isLocked"',
      [AUTO_ASSIGN_LOCK_NAME],
    );
    if (rows[0]?.isLocked) {
      await assignDueTrips(context);
      await lockClient.query('SELECT pg_advisory_unlock(hashtext($1))', [AUTO_ASSIGN_LOCK_NAME]);
    }
  } catch (error) {
    // Destroying the connection releases the lock.
    lockClient.release(true);
    throw error;
  }
  lockClient.release();
}

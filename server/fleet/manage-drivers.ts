import type { Driver, DriverRequest, DriverUpdate } from '@/domain/contracts/fleet';
import type { ServerContext } from '@/server/context';
import { removeDriver } from '@/server/dispatch/assign-driver';
import type { Actor } from '@/server/orders/order-record';
import { requireDriver } from './load-drivers';
import { releaseTrips } from './release-trips';
import { createStaffProfile, runStaffTransaction, updateStaffProfile } from './staff-profiles';

export function addDriver(context: ServerContext, { name, phone, ...car }: DriverRequest): Promise<Driver> {
  return runStaffTransaction(context, async (tx) => {
    const { id } = await createStaffProfile(context, tx, 'driver', { name, phone });
    await tx.db
      .insertInto('drivers')
      .values({ ...car, id, childSeats: JSON.stringify(car.childSeats ?? {}) })
      .execute();
    return requireDriver(tx, id);
  });
}

export function updateDriver(
  context: ServerContext,
  actor: Actor,
  driverId: string,
  update: DriverUpdate,
): Promise<Driver> {
  const { name, phone, isBlocked, ...car } = update;
  return runStaffTransaction(context, async (tx) => {
    await updateStaffProfile(context, tx, 'driver', driverId, { name, phone, isBlocked });
    await tx.db
      .updateTable('drivers')
      .set(({ ref }) => ({
        ...car,
        childSeats: car.childSeats && JSON.stringify(car.childSeats),
        isOnShift: isBlocked ? false : ref('isOnShift'),
      }))
      .where('id', '=', driverId)
      .execute();
    if (isBlocked) await releaseTrips(context, tx, actor, { column: 'driverId', id: driverId }, removeDriver);
    tx.afterCommit(() =>
      context.realtime.publishInvalidation({ profileIds: [driverId], queryKey: ['driver'] }),
    );
    return requireDriver(tx, driverId);
  });
}

export async function setDriverShift(
  context: ServerContext,
  driverId: string,
  isOnShift: boolean,
): Promise<Driver> {
  await context.db.updateTable('drivers').set({ isOnShift }).where('id', '=', driverId).execute();
  context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['dispatch', 'drivers'] });
  context.realtime.publishInvalidation({ profileIds: [driverId], queryKey: ['driver'] });
  return requireDriver(context, driverId);
}

import type { Driver, FleetDriver } from '@/domain/contracts/fleet';
import { TRIP_STATES } from '@/domain/enums';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { isTripActive } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import type { Transaction } from '@/server/db/transaction';

export function selectDrivers({ db }: Executor) {
  return db
    .selectFrom('drivers')
    .innerJoin('profiles', 'profiles.id', 'drivers.id')
    .select(['drivers.id', 'name', 'phone', 'isBlocked', 'class', 'car', 'plate', 'isOnShift'])
    .select(['childSeats', 'acceptsPets', 'hasElderlyTraining', 'rating', 'ratingCount'])
    .where('role', '=', 'driver');
}

export function requireDriver(executor: Executor, driverId: string): Promise<Driver> {
  return selectDrivers(executor)
    .where('drivers.id', '=', driverId)
    .executeTakeFirstOrThrow(() => createNotFoundError('Driver'));
}

/** The lock serializes the driver's assignments with each other and with blocking. */
export async function lockAssignableDriver(tx: Transaction, driverId: string) {
  const driver = await selectDrivers(tx)
    .select('language')
    .where('drivers.id', '=', driverId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('Driver'));
  if (driver.isBlocked) throw new DomainError('driver_blocked', `Driver ${driverId} is blocked`);
  return driver;
}

export async function listFleetDrivers(
  context: ServerContext,
  executor: Executor = context,
): Promise<FleetDriver[]> {
  const drivers = await selectDrivers(executor).orderBy('name').execute();
  const activeTrips = await executor.db
    .selectFrom('trips')
    .select(['driverId', 'id', 'orderId', 'state'])
    .where('state', 'in', TRIP_STATES.filter(isTripActive))
    .execute();
  const activeTripByDriverId = new Map(activeTrips.map(({ driverId, ...trip }) => [driverId, trip]));

  return drivers.map((driver) => {
    const activeTrip = activeTripByDriverId.get(driver.id) ?? null;
    const fix = driver.isOnShift || activeTrip ? context.positions.getLatest(driver.id) : undefined;
    const position = fix
      ? { lat: fix.lat, lng: fix.lng, heading: fix.heading, positionAt: fix.positionAt }
      : null;
    return { ...driver, activeTrip, position };
  });
}

import type { PastDriver } from '@/domain/contracts/orders';
import type { Place } from '@/domain/contracts/place';
import type { WishRequest } from '@/domain/contracts/wish';
import { createValidationError } from '@/domain/errors';
import { findWish } from '@/domain/wishes';
import type { Executor } from '@/server/db/connection';

const RECENT_ORDER_COUNT = 20;
const RECENT_PLACE_COUNT = 8;

export async function listRecentPlaces({ db }: Executor, profileId: string): Promise<Place[]> {
  const orders = await db
    .selectFrom('orders')
    .select(['originPlace', 'destPlace'])
    .where('profileId', '=', profileId)
    .orderBy('number', 'desc')
    .limit(RECENT_ORDER_COUNT)
    .execute();
  return orders
    .flatMap((order) => [order.destPlace, order.originPlace])
    .filter((place, index, places) => places.findIndex((other) => other.address === place.address) === index)
    .slice(0, RECENT_PLACE_COUNT);
}

export function listPastDrivers({ db }: Executor, profileId: string | null): Promise<PastDriver[]> {
  return db
    .selectFrom('orders')
    .innerJoin('trips', 'trips.orderId', 'orders.id')
    .innerJoin('drivers', 'drivers.id', 'trips.driverId')
    .innerJoin('profiles', 'profiles.id', 'drivers.id')
    .select(['drivers.id', 'profiles.name', 'drivers.class', 'drivers.car', 'drivers.rating'])
    .select(({ fn }) => fn.countAll<number>().as('tripCount'))
    .where('orders.profileId', '=', profileId)
    .where('trips.state', '=', 'done')
    .where('profiles.isBlocked', '=', false)
    .groupBy(['drivers.id', 'profiles.id'])
    .orderBy(({ fn }) => fn.max('orders.number'), 'desc')
    .execute();
}

/** Checks that a preferred driver has driven this passenger, and fills in the driver's name. */
export async function resolvePreferredDriver(
  executor: Executor,
  profileId: string | null,
  wishes: WishRequest[],
): Promise<WishRequest[]> {
  const preference = findWish(wishes, 'preferred_driver');
  if (!preference) return wishes;

  let resolvedPreference: WishRequest = { code: 'preferred_driver' };
  if (preference.driverId) {
    const driver = (await listPastDrivers(executor, profileId)).find(({ id }) => id === preference.driverId);
    if (!driver)
      throw createValidationError({ [`wishes.${wishes.indexOf(preference)}.driverId`]: 'unknown_driver' });
    resolvedPreference = { code: 'preferred_driver', driverId: driver.id, driverName: driver.name };
  }
  return wishes.map((wish) => (wish === preference ? resolvedPreference : wish));
}

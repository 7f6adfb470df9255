import type { Caller } from '@/domain/contracts/callers';
import type { Contact } from '@/domain/contracts/primitives';
import type { Role } from '@/domain/enums';
import { createNotFoundError, createValidationError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { listFavorites } from '@/server/favorites/favorites';
import { loadPassengerOpenOrders } from '@/server/orders/load-orders';
import type { Person } from '@/server/orders/order-record';
import { toOrderView } from '@/server/orders/order-view';
import { listPastDrivers, listRecentPlaces } from '@/server/orders/passenger-history';
import { listPaymentMethods } from '@/server/payments/payment-methods';
import { createProfile } from '@/server/profiles/create-profile';

function selectProfiles({ db }: ServerContext) {
  return db.selectFrom('profiles').select(['id', 'role', 'name', 'phone', 'language']);
}

async function loadCaller(
  context: ServerContext,
  { id, role, name, phone }: Person & { role: Role },
): Promise<Caller> {
  if (role !== 'passenger') throw createValidationError({ phone: 'phone_taken' });
  const [favorites, recentPlaces, paymentMethods, pastDrivers, openOrders] = await Promise.all([
    listFavorites(context, id),
    listRecentPlaces(context, id),
    listPaymentMethods(context, id),
    listPastDrivers(context, id),
    loadPassengerOpenOrders(context, id),
  ]);
  return {
    id,
    name,
    phone,
    favorites,
    recentPlaces,
    paymentMethods,
    pastDrivers,
    openOrders: openOrders.map((order) => toOrderView(context, order)),
  };
}

export async function findCaller(context: ServerContext, phone: string): Promise<Caller | null> {
  const profile = await selectProfiles(context).where('phone', '=', phone).executeTakeFirst();
  return profile ? loadCaller(context, profile) : null;
}

export async function createCaller(context: ServerContext, { name, phone }: Contact): Promise<Caller> {
  return loadCaller(
    context,
    await createProfile(context, { role: 'passenger', name, phone, createdAt: context.now() }),
  );
}

export function requirePassenger(context: ServerContext, profileId: string): Promise<Person> {
  return selectProfiles(context)
    .where('id', '=', profileId)
    .where('role', '=', 'passenger')
    .executeTakeFirstOrThrow(() => createNotFoundError('Passenger'));
}

import { sql } from 'kysely';
import type { Profile } from '@/domain/contracts/profile';
import type { Language } from '@/domain/enums';
import type { Transaction } from '@/server/db/transaction';

const REMOVED_ADDRESS: Record<Language, string> = { ru: 'Адрес удалён', en: 'Address removed' };

/** An allow list, so that a wish field added later is removed by default. */
const RETAINED_WISH_KEYS = ['id', 'orderId', 'code', 'quantity', 'seatCategory'];

/** One decimal place is a cell of about 11 by 6 km at Moscow's latitude. */
function coarsenPlace(column: 'originPlace' | 'destPlace', language: Language) {
  const place = sql.ref(column);
  return sql<string>`jsonb_build_object(
    'label', ${REMOVED_ADDRESS[language]}::text,
    'address', ${REMOVED_ADDRESS[language]}::text,
    'lat', round((${place} ->> 'lat')::numeric, 1),
    'lng', round((${place} ->> 'lng')::numeric, 1),
    'inServiceArea', ${place} -> 'inServiceArea')`;
}

const anonymizedWishes = sql<string>`(
  SELECT coalesce(jsonb_agg(
    (SELECT jsonb_object_agg(key, value) FROM jsonb_each(wish) WHERE key = ANY(${RETAINED_WISH_KEYS}))
  ), '[]') FROM jsonb_array_elements(wishes) AS wish)`;

/** Removes a passenger's details from their orders and from the rows that refer to them. Amounts stay. */
export async function anonymizeOrders({ db }: Transaction, profile: Profile): Promise<void> {
  const orderIds = db.selectFrom('orders').select('id').where('profileId', '=', profile.id);
  const tripIds = db.selectFrom('trips').select('id').where('orderId', 'in', orderIds);

  await db.deleteFrom('messages').where('tripId', 'in', tripIds).execute();
  // A driver's last position on a trip is the passenger's destination.
  await db.deleteFrom('driverPositions').where('tripId', 'in', tripIds).execute();
  await db
    .updateTable('trips')
    .set({
      handover: null,
      cancellation: sql`cancellation - 'comment'`,
      receipt: sql`(SELECT jsonb_agg(line - 'comment') FROM jsonb_array_elements(receipt) AS line)`,
    })
    .where('orderId', 'in', orderIds)
    .execute();
  await db
    .updateTable('orderEvents')
    .set({ actorId: sql`nullif(actor_id, ${profile.id})`, details: sql`details - 'comment'` })
    .where('orderId', 'in', orderIds)
    .execute();
  await db
    .updateTable('orders')
    .set({
      profileId: null,
      createdBy: sql`nullif(created_by, ${profile.id})`,
      idempotencyKey: null,
      requestHash: null,
      originPlace: coarsenPlace('originPlace', profile.language),
      destPlace: coarsenPlace('destPlace', profile.language),
      routePath: null,
      paymentMethodId: null,
      cardLast4: null,
      note: '',
      wishes: anonymizedWishes,
      delivery: null,
      rider: null,
      transferNumber: null,
      trackingSecret: null,
    })
    .where('profileId', '=', profile.id)
    .execute();
}

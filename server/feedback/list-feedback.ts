import { sql } from 'kysely';
import { z } from 'zod';
import type { FeedbackQuery } from '@/domain/contracts/feedback';
import { idSchema, instantSchema } from '@/domain/contracts/primitives';
import { MAX_STARS } from '@/domain/feedback';
import type { Executor } from '@/server/db/connection';
import { createPage, parseCursor } from '@/server/db/pagination';

const sortKeySchema = z.tuple([z.coerce.number().int().min(1).max(MAX_STARS), instantSchema, idSchema]);

export async function listFeedback({ db }: Executor, { subject, cursor, limit }: FeedbackQuery) {
  let query = db
    .selectFrom('feedback')
    .leftJoin('trips', 'trips.id', 'feedback.tripId')
    .leftJoin('orders', 'orders.id', 'trips.orderId')
    .leftJoin('drivers', 'drivers.id', 'trips.driverId')
    .leftJoin('profiles as driverProfile', 'driverProfile.id', 'trips.driverId')
    .leftJoin('profiles as passenger', 'passenger.id', 'feedback.profileId')
    .selectAll('feedback')
    .select([
      'passenger.name as passengerName',
      'passenger.phone as passengerPhone',
      'trips.orderId',
      'orders.number as orderNumber',
      'driverProfile.name as driverName',
      'drivers.rating as driverRating',
    ])
    .where('feedback.tripId', subject === 'app' ? 'is' : 'is not', null)
    .orderBy(sql`-feedback.stars`, 'desc')
    .orderBy('feedback.createdAt', 'desc')
    .orderBy('feedback.id', 'desc')
    .limit(limit + 1);

  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) {
    const [stars, createdAt, id] = sortKey;
    query = query.where(
      sql<boolean>`(-feedback.stars, feedback.created_at, feedback.id) < (${-stars}, ${createdAt}, ${id})`,
    );
  }
  return createPage(await query.execute(), limit, (row) => [row.stars, row.createdAt, row.id]);
}

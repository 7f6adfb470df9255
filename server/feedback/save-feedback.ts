import type { Feedback, FeedbackRequest } from '@/domain/contracts/feedback';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { canEditFeedback } from '@/domain/feedback';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { lockProfile } from '@/server/profiles/profiles';

function upsertFeedback(
  context: ServerContext,
  tx: Transaction,
  feedback: FeedbackRequest & { profileId: string; tripId: string | null },
): Promise<Feedback> {
  tx.afterCommit(() => context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['feedback'] }));
  return tx.db
    .insertInto('feedback')
    .values({ ...feedback, createdAt: context.now() })
    .onConflict((conflict) =>
      conflict.column('tripId').doUpdateSet({ stars: feedback.stars, comment: feedback.comment }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function saveTripFeedback(
  context: ServerContext,
  profileId: string,
  tripId: string,
  request: FeedbackRequest,
): Promise<Feedback> {
  return runTransaction(context, async (tx) => {
    // Only the owner rates a trip, so this lock keeps a double tap from counting twice.
    await lockProfile(tx, profileId);
    const trip = await tx.db
      .selectFrom('trips')
      .innerJoin('orders', 'orders.id', 'trips.orderId')
      .select(['trips.state', 'trips.driverId'])
      .where('trips.id', '=', tripId)
      .where('orders.profileId', '=', profileId)
      .executeTakeFirstOrThrow(() => createNotFoundError('Trip'));
    if (trip.state !== 'done')
      throw new DomainError('invalid_state', `A trip in state ${trip.state} cannot be rated`);

    const previous = await tx.db
      .selectFrom('feedback')
      .select(['stars', 'createdAt'])
      .where('tripId', '=', tripId)
      .executeTakeFirst();
    if (!canEditFeedback(previous ?? null, context.now())) {
      throw new DomainError('feedback_locked', 'The edit window of this feedback has expired');
    }

    await tx.db
      .updateTable('drivers')
      .set((eb) => ({
        ratingSum: eb('ratingSum', '+', request.stars - (previous?.stars ?? 0)),
        ratingCount: eb('ratingCount', '+', previous ? 0 : 1),
      }))
      .where('id', '=', trip.driverId)
      .execute();
    return upsertFeedback(context, tx, { ...request, profileId, tripId });
  });
}

export function saveAppFeedback(
  context: ServerContext,
  profileId: string,
  request: FeedbackRequest,
): Promise<Feedback> {
  return runTransaction(context, async (tx) => {
    await lockProfile(tx, profileId);
    return upsertFeedback(context, tx, { ...request, profileId, tripId: null });
  });
}

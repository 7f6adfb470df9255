import type { NewRentalRequest, RentalRequest, RentalStateChange } from '@/domain/contracts/rentals';
import { createNotFoundError, createValidationError, DomainError } from '@/domain/errors';
import { canChangeRentalState, getRentalStartDateError } from '@/domain/rental';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import type { SessionUser } from '@/server/http/handlers';
import { notifyRentalState } from '@/server/notices/rental-notices';
import { lockProfile } from '@/server/profiles/profiles';
import { lockRental, selectRentals } from './load-rentals';

function publishRentalChange(context: ServerContext, tx: Transaction, profileId: string): void {
  tx.afterCommit(() =>
    context.realtime.publishInvalidation({
      profileIds: [profileId],
      dispatchers: true,
      queryKey: ['rentals'],
    }),
  );
}

function hasSameTerms(rental: RentalRequest, request: NewRentalRequest): boolean {
  return (['class', 'startDate', 'months', 'comment'] as const).every(
    (field) => rental[field] === request[field],
  );
}

export function createRental(
  context: ServerContext,
  profileId: string,
  request: NewRentalRequest,
  idempotencyKey: string | undefined,
): Promise<RentalRequest> {
  return runTransaction(context, async (tx) => {
    await lockProfile(tx, profileId);
    if (idempotencyKey) {
      const previous = await selectRentals(tx)
        .where('profileId', '=', profileId)
        .where('idempotencyKey', '=', idempotencyKey)
        .executeTakeFirst();
      if (previous && hasSameTerms(previous, request)) return previous;
      if (previous)
        throw new DomainError(
          'idempotency_key_reused',
          'Idempotency-Key was used with a different request body',
        );
    }

    const now = context.now();
    const startDateError = getRentalStartDateError(request.startDate, now);
    if (startDateError) throw createValidationError({ startDate: startDateError });

    const { id } = await tx.db
      .insertInto('rentalRequests')
      .values({ ...request, profileId, idempotencyKey, createdAt: now, updatedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    publishRentalChange(context, tx, profileId);
    return selectRentals(tx).where('rental.id', '=', id).executeTakeFirstOrThrow();
  });
}

export function changeRentalState(
  context: ServerContext,
  user: SessionUser,
  rentalId: string,
  change: RentalStateChange,
): Promise<RentalRequest> {
  return runTransaction(context, async (tx) => {
    const rental = await lockRental(tx, rentalId);
    if (user.role !== 'dispatcher' && rental.profileId !== user.id)
      throw createNotFoundError('Rental request');

    const { state } = change;
    const reply = change.reply || rental.reply;
    const isRetry = state === rental.state && reply === rental.reply;
    if (isRetry) return rental;
    if (!canChangeRentalState(rental.state, state)) {
      throw new DomainError('invalid_state', `A rental request cannot move from ${rental.state} to ${state}`);
    }

    const columns = { state, reply, updatedAt: context.now().toISOString() };
    await tx.db.updateTable('rentalRequests').set(columns).where('id', '=', rentalId).execute();
    if (user.role === 'dispatcher' && state !== 'new')
      await notifyRentalState(context, tx, rental.profileId, state);
    publishRentalChange(context, tx, rental.profileId);
    return { ...rental, ...columns };
  });
}

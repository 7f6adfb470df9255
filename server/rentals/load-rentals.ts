import { z } from 'zod';
import type { RentalCounts, RentalRequest } from '@/domain/contracts/rentals';
import type { RentalRequestState } from '@/domain/enums';
import { createNotFoundError } from '@/domain/errors';
import type { Executor } from '@/server/db/connection';
import { createPage, cursorIntegerSchema, parseCursor, type PageQuery } from '@/server/db/pagination';
import type { Transaction } from '@/server/db/transaction';

const sortKeySchema = z.tuple([cursorIntegerSchema]);

export function selectRentals({ db }: Executor) {
  return db
    .selectFrom('rentalRequests as rental')
    .innerJoin('profiles', 'profiles.id', 'rental.profileId')
    .select([
      'rental.id',
      'number',
      'profileId',
      'name as passengerName',
      'phone as passengerPhone',
      'state',
      'class',
      'startDate',
      'months',
      'comment',
      'reply',
      'rental.createdAt',
      'updatedAt',
    ]);
}

export function lockRental(tx: Transaction, rentalId: string): Promise<RentalRequest> {
  return selectRentals(tx)
    .where('rental.id', '=', rentalId)
    .forUpdate('rental')
    .executeTakeFirstOrThrow(() => createNotFoundError('Rental request'));
}

export async function listRentals(
  executor: Executor,
  filter: { profileId: string } | { state: RentalRequestState },
  { cursor, limit }: PageQuery,
) {
  let query = selectRentals(executor)
    .where((eb) => eb.and(filter))
    .orderBy('number', 'desc')
    .limit(limit + 1);
  const sortKey = parseCursor(cursor, sortKeySchema);
  if (sortKey) query = query.where('number', '<', sortKey[0]);
  return createPage(await query.execute(), limit, (rental) => [rental.number]);
}

export function countOpenRentals({ db }: Executor): Promise<RentalCounts> {
  return db
    .selectFrom('rentalRequests')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('state', '=', 'new').as('new'),
      fn.countAll<number>().filterWhere('state', '=', 'contacted').as('contacted'),
    ])
    .where('state', 'in', ['new', 'contacted'])
    .executeTakeFirstOrThrow();
}

import type { Insertable, Selectable } from 'kysely';
import type { Executor } from '@/server/db/connection';
import type { Database } from '@/server/db/schema';

type NewProfile = Pick<
  Insertable<Database['profiles']>,
  'role' | 'name' | 'phone' | 'language' | 'consentAt' | 'createdAt'
>;

/** Creates a profile with cash as its default payment. Returns the existing profile, unchanged, if `phone` is taken. */
export async function createProfile(
  { db }: Executor,
  newProfile: NewProfile,
): Promise<Selectable<Database['profiles']>> {
  // One statement, so that a caller outside a transaction never leaves a profile without cash.
  const createdProfile = await db
    .with('profile', (query) =>
      query
        .insertInto('profiles')
        .values(newProfile)
        .onConflict((conflict) => conflict.column('phone').doNothing())
        .returningAll(),
    )
    .with('cash', (query) =>
      query
        .insertInto('paymentMethods')
        .columns(['profileId', 'kind', 'isDefault', 'createdAt'])
        .expression(({ selectFrom, val, lit }) =>
          selectFrom('profile').select([
            'id',
            val('cash').as('kind'),
            lit(true).as('isDefault'),
            'createdAt',
          ]),
        ),
    )
    .selectFrom('profile')
    .selectAll()
    .executeTakeFirst();
  return (
    createdProfile ??
    db.selectFrom('profiles').selectAll().where('phone', '=', newProfile.phone).executeTakeFirstOrThrow()
  );
}

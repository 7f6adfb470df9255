import type { Profile, ProfileChanges } from '@/domain/contracts/profile';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { runTransaction, type Transaction } from '@/server/db/transaction';

const PROFILE_COLUMNS = [
  'id',
  'role',
  'name',
  'phone',
  'language',
  'companyId',
  'pushToken',
  'createdAt',
] as const;

const createDeletedProfileError = () => new DomainError('unauthorized', 'The profile has been deleted');

function selectProfile({ db }: Executor, profileId: string) {
  return db.selectFrom('profiles').select(PROFILE_COLUMNS).where('id', '=', profileId);
}

export function getProfile(executor: Executor, profileId: string): Promise<Profile> {
  return selectProfile(executor, profileId).executeTakeFirstOrThrow(createDeletedProfileError);
}

/** Serializes changes to one profile's data, and waits for an account deletion in progress. */
export function lockProfile(tx: Transaction, profileId: string): Promise<Profile> {
  return selectProfile(tx, profileId).forNoKeyUpdate().executeTakeFirstOrThrow(createDeletedProfileError);
}

/** Also blocks inserts that refer to the profile, such as an order sent at the same moment. */
export function lockProfileForDeletion(tx: Transaction, profileId: string): Promise<Profile> {
  return selectProfile(tx, profileId).forUpdate().executeTakeFirstOrThrow(createDeletedProfileError);
}

export function updateProfile(
  context: ServerContext,
  profileId: string,
  changes: ProfileChanges,
): Promise<Profile> {
  return runTransaction(context, async (tx) => {
    const profile = { ...(await lockProfile(tx, profileId)), ...changes };
    const { name, language, pushToken } = profile;
    await tx.db
      .updateTable('profiles')
      .set({ name, language, pushToken })
      .where('id', '=', profileId)
      .execute();
    tx.afterCommit(() => context.sessions.invalidateProfile(profileId));
    return profile;
  });
}

import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';

/** Ends every session and socket of a profile when `tx` commits. */
export async function revokeSessions(
  context: ServerContext,
  tx: Transaction,
  profileId: string,
): Promise<void> {
  await tx.db.deleteFrom('sessions').where('profileId', '=', profileId).execute();
  tx.afterCommit(() => {
    context.sessions.invalidateProfile(profileId);
    context.realtime.disconnectProfile(profileId);
  });
}

import type { ParsedRequest } from '@/domain/contracts/endpoint';
import type { Profile } from '@/domain/contracts/profile';
import type { sessionEndpoints } from '@/domain/contracts/sessions';
import { DomainError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import { runTransaction } from '@/server/db/transaction';
import { createProfile } from '@/server/profiles/create-profile';
import { getProfile } from '@/server/profiles/profiles';
import { createSession, hashToken } from './session-token';
import { consumeSignInCode, verifySignInCode } from './sign-in-codes';

type SignInRequest = ParsedRequest<(typeof sessionEndpoints)['POST /sessions']>['body'];

/** An unknown phone becomes a passenger. Only dispatch creates the other roles. */
export async function signIn(
  context: ServerContext,
  request: SignInRequest,
): Promise<{ token: string; profile: Profile }> {
  const { phone, language } = request;
  const name = request.name ?? '';
  const codeHash = await verifySignInCode(context, phone, request.code);

  return runTransaction(context, async (tx) => {
    await consumeSignInCode(tx, phone, codeHash);
    const now = context.now();
    const profile = await createProfile(tx, { role: 'passenger', name, phone, createdAt: now });
    if (profile.isBlocked) throw new DomainError('account_blocked', 'The account is blocked');

    await tx.db
      .updateTable('profiles')
      .set({ name: profile.name || name, language, consentAt: profile.consentAt ?? now })
      .where('id', '=', profile.id)
      .execute();
    tx.afterCommit(() => context.sessions.invalidateProfile(profile.id));
    return { token: await createSession(tx, profile.id, now), profile: await getProfile(tx, profile.id) };
  });
}

export function signOut(context: ServerContext, profileId: string, token: string): Promise<void> {
  return runTransaction(context, async (tx) => {
    // A signed-out phone must stop receiving the account's notices.
    await tx.db.updateTable('profiles').set({ pushToken: null }).where('id', '=', profileId).execute();
    await tx.db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
    tx.afterCommit(() => context.sessions.invalidateProfile(profileId));
  });
}

import type { Profile } from '@/domain/contracts/profile';
import { createValidationError } from '@/domain/errors';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { consumeRateLimit, createHourlyLimiter } from '@/server/http/rate-limit';
import { deletePaymentMethod } from '@/server/payments/payment-methods';
import { publishAvailabilityChange } from './availability';

const CODE_ATTEMPTS_PER_HOUR = 10;

/** A profile whose row the transaction has locked. */
type LockedProfile = Pick<Profile, 'id' | 'companyId'>;

/** Call outside the transaction, so that a wrong code stays counted. */
export async function consumeCodeAttempt(context: ServerContext, profileId: string): Promise<void> {
  await consumeRateLimit(createHourlyLimiter(context, CODE_ATTEMPTS_PER_HOUR), profileId);
}

export async function unlinkCompany(
  context: ServerContext,
  tx: Transaction,
  profile: LockedProfile,
): Promise<void> {
  if (profile.companyId === null) return;
  await deletePaymentMethod(tx, profile.id, { kind: 'corporate' });
  await tx.db.updateTable('profiles').set({ companyId: null }).where('id', '=', profile.id).execute();
  await publishAvailabilityChange(context, tx, profile.companyId, [profile.id]);
}

/** A profile has one company, so a new link replaces the previous one. */
export async function linkCompany(
  context: ServerContext,
  tx: Transaction,
  profile: LockedProfile,
  code: string,
): Promise<void> {
  const { id: companyId } = await tx.db
    .selectFrom('companies')
    .select('id')
    .where('code', '=', code)
    .executeTakeFirstOrThrow(() => createValidationError({ companyCode: 'company_code_unknown' }));
  if (companyId === profile.companyId) return;

  await unlinkCompany(context, tx, profile);
  await tx.db.updateTable('profiles').set({ companyId }).where('id', '=', profile.id).execute();
  await tx.db
    .insertInto('paymentMethods')
    .values({ profileId: profile.id, kind: 'corporate', companyId, createdAt: context.now() })
    .execute();
  await publishAvailabilityChange(context, tx, companyId, [profile.id]);
}

import { createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import type { Language } from '@/domain/enums';
import { createValidationError, DomainError } from '@/domain/errors';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import { consumeRateLimit, createHourlyLimiter } from '@/server/http/rate-limit';

const CODE_LIFETIME_MINUTES = 5;
const MAX_ATTEMPTS = 5;
const RESEND_DELAY_SECONDS = 30;

const CODE_MESSAGES: Record<Language, (code: string) => string> = {
  ru: (code) => `${code} — код для входа в Карету. Никому его не сообщайте.`,
  en: (code) => `${code} is your Kareta sign-in code. Do not share it.`,
};

function hashCode(code: string, salt: Buffer): Buffer {
  return createHmac('sha256', salt).update(code).digest();
}

export async function sendSignInCode(
  context: ServerContext,
  { phone, language = 'ru' }: { phone: string; language?: Language },
  clientAddress: string,
): Promise<{ resendAfterSeconds: number }> {
  const phoneLimiter = createHourlyLimiter(context, context.config.codeLimitPerPhone);
  await consumeRateLimit(createHourlyLimiter(context, context.config.codeLimitPerAddress), clientAddress);
  const { remainingPoints, msBeforeNext } = await consumeRateLimit(phoneLimiter, phone);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  try {
    await context.sms.send(phone, CODE_MESSAGES[language](code));
  } catch (error) {
    context.logger.warn({ err: error }, 'Sign-in code was not sent');
    await phoneLimiter.reward(phone);
    throw new DomainError('sms_unavailable', 'The SMS gateway did not accept the sign-in code');
  }

  // Stored after sending, so a failed resend neither voids the previous code nor grants more attempts.
  const codeSalt = randomBytes(16);
  const expiresAt = addMinutes(context.now(), CODE_LIFETIME_MINUTES);
  const values = { phone, codeSalt, codeHash: hashCode(code, codeSalt), attemptCount: 0, expiresAt };
  await context.db
    .insertInto('signInCodes')
    .values(values)
    .onConflict((conflict) => conflict.column('phone').doUpdateSet(values))
    .execute();
  return { resendAfterSeconds: remainingPoints > 0 ? RESEND_DELAY_SECONDS : Math.ceil(msBeforeNext / 1000) };
}

/** Returns the hash of a correct code. It runs outside a transaction, so a failed attempt stays counted. */
export async function verifySignInCode(context: ServerContext, phone: string, code: string): Promise<Buffer> {
  const stored = await context.db
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('phone', '=', phone)
    .where('attemptCount', '<', MAX_ATTEMPTS)
    .where('expiresAt', '>', context.now().toISOString())
    .returning(['codeSalt', 'codeHash'])
    .executeTakeFirst();
  if (!stored) throw createValidationError({ code: 'code_expired' });
  if (!timingSafeEqual(stored.codeHash, hashCode(code, stored.codeSalt)))
    throw createValidationError({ code: 'code_incorrect' });
  return stored.codeHash;
}

/** Deletes a verified code and resets the phone's resend limit. Of concurrent callers, one succeeds. */
export async function consumeSignInCode({ db }: Executor, phone: string, codeHash: Buffer): Promise<void> {
  const { numDeletedRows } = await db
    .deleteFrom('signInCodes')
    .where('phone', '=', phone)
    .where('codeHash', '=', codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) throw createValidationError({ code: 'code_expired' });
  await db.deleteFrom('rateLimits').where('key', '=', phone).execute();
}

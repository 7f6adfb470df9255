import type { NewPaymentMethod, PaymentMethod } from '@/domain/contracts/payment-methods';
import { createNotFoundError, DomainError } from '@/domain/errors';
import { MAX_CARD_COUNT } from '@/domain/limits';
import { consumeCodeAttempt, linkCompany, unlinkCompany } from '@/server/companies/membership';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { lockProfile } from '@/server/profiles/profiles';
import { deletePaymentMethod, listPaymentMethods } from './payment-methods';

async function getPaymentMethod(
  tx: Transaction,
  profileId: string,
  isMatch: (method: PaymentMethod) => boolean,
): Promise<PaymentMethod> {
  const method = (await listPaymentMethods(tx, profileId)).find(isMatch);
  if (!method) throw createNotFoundError('Payment method');
  return method;
}

async function addCard(
  context: ServerContext,
  tx: Transaction,
  profileId: string,
  cardLast4: string | null,
): Promise<void> {
  const cards = (await listPaymentMethods(tx, profileId)).filter((method) => method.kind === 'card');
  if (cards.some((card) => card.cardLast4 === cardLast4)) return;
  if (cards.length >= MAX_CARD_COUNT)
    throw new DomainError('limit_reached', `A profile has at most ${MAX_CARD_COUNT} cards`);
  await tx.db
    .insertInto('paymentMethods')
    .values({ profileId, kind: 'card', cardLast4, createdAt: context.now() })
    .execute();
}

export async function addPaymentMethod(
  context: ServerContext,
  profileId: string,
  request: NewPaymentMethod,
): Promise<PaymentMethod> {
  if (request.kind === 'corporate') await consumeCodeAttempt(context, profileId);
  const cardLast4 = request.kind === 'card' ? (request.cardLast4 ?? null) : null;
  return runTransaction(context, async (tx) => {
    const profile = await lockProfile(tx, profileId);
    if (request.kind === 'corporate') await linkCompany(context, tx, profile, request.companyCode);
    if (request.kind === 'card') await addCard(context, tx, profileId, cardLast4);
    return getPaymentMethod(
      tx,
      profileId,
      (method) => method.kind === request.kind && method.cardLast4 === cardLast4,
    );
  });
}

export function setDefaultPaymentMethod(
  context: ServerContext,
  profileId: string,
  methodId: string,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    await lockProfile(tx, profileId);
    await getPaymentMethod(tx, profileId, ({ id }) => id === methodId);
    // Two statements, because PostgreSQL checks the one-default index row by row.
    await tx.db
      .updateTable('paymentMethods')
      .set({ isDefault: false })
      .where('profileId', '=', profileId)
      .execute();
    await tx.db.updateTable('paymentMethods').set({ isDefault: true }).where('id', '=', methodId).execute();
  });
}

export function removePaymentMethod(
  context: ServerContext,
  profileId: string,
  methodId: string,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const profile = await lockProfile(tx, profileId);
    const method = await getPaymentMethod(tx, profileId, ({ id }) => id === methodId);
    if (method.kind === 'cash')
      throw new DomainError('invalid_state', 'The cash payment method cannot be removed');
    if (method.kind === 'corporate') await unlinkCompany(context, tx, profile);
    else await deletePaymentMethod(tx, profileId, { id: methodId });
  });
}

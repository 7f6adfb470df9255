import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import type { Executor } from '@/server/db/connection';
import type { Transaction } from '@/server/db/transaction';

/** Cash comes first, then cards, then the company. */
export function listPaymentMethods({ db }: Executor, profileId: string): Promise<PaymentMethod[]> {
  return db
    .selectFrom('paymentMethods as method')
    .leftJoin('companies as company', 'company.id', 'method.companyId')
    .select([
      'method.id',
      'method.profileId',
      'method.kind',
      'method.cardLast4',
      'method.companyId',
      'company.name as companyName',
      'company.active as isCompanyActive',
      'method.isDefault',
    ])
    .where('method.profileId', '=', profileId)
    .orderBy('method.kind')
    .orderBy('method.cardLast4')
    .execute();
}

/** The caller holds the profile's lock. Cash replaces a deleted default. */
export async function deletePaymentMethod(
  { db }: Transaction,
  profileId: string,
  filter: { id: string } | { kind: 'corporate' },
): Promise<void> {
  const deleted = await db
    .deleteFrom('paymentMethods')
    .where((eb) => eb.and({ profileId, ...filter }))
    .returning('isDefault')
    .executeTakeFirst();
  if (!deleted?.isDefault) return;
  await db
    .updateTable('paymentMethods')
    .set({ isDefault: true })
    .where('profileId', '=', profileId)
    .where('kind', '=', 'cash')
    .execute();
}

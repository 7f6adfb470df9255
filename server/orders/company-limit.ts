import { DomainError } from '@/domain/errors';
import { subtractMoney } from '@/domain/money';
import { getMoscowMonth } from '@/domain/moscow-time';
import { getPickupAt } from '@/domain/schedule';
import { selectCompanySpend } from '@/server/companies/company-spend';
import type { Transaction } from '@/server/db/transaction';
import type { OrderRecord } from './order-record';

type BilledOrder = Pick<OrderRecord, 'id' | 'total' | 'scheduledAt' | 'createdAt'>;

export function getBillingMonth(order: BilledOrder): string {
  return getMoscowMonth(getPickupAt(order));
}

/** Throws unless the company can pay for `order`. The row lock serializes colleagues' orders until commit. */
export async function assertCompanyCanPay(
  tx: Transaction,
  companyId: string,
  order: BilledOrder,
): Promise<void> {
  const company = await tx.db
    .selectFrom('companies')
    .select(['active', 'monthlyLimit'])
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (!company.active) throw createCorporateUnavailableError();
  if (company.monthlyLimit === null) return;

  const month = getBillingMonth(order);
  const { spend } = await selectCompanySpend(tx, companyId, month)
    .where('id', '<>', order.id)
    .executeTakeFirstOrThrow();
  const remaining = Math.max(0, subtractMoney(company.monthlyLimit, spend));
  if (order.total > remaining) {
    throw new DomainError(
      'corporate_limit_exceeded',
      `Order total ${order.total} exceeds the company's remaining limit ${remaining} for ${month} — choose another payment`,
      { paymentMethodId: 'corporate_limit_exceeded' },
      { remaining, month },
    );
  }
}

export function createCorporateUnavailableError(): DomainError {
  return new DomainError('corporate_unavailable', 'Corporate account unavailable — choose another payment', {
    paymentMethodId: 'corporate_unavailable',
  });
}

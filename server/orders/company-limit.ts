import { DomainError } from '@/domain/errors';
import { subtractMoney } from '@/domain/money';
import { getMoscowMonth, getMoscowMonthRange } from '@/domain/moscow-time';
import { getPickupAt } from '@/domain/schedule';
import type { Executor } from '@/server/db/connection';
import type { Transaction } from '@/server/db/transaction';
import type { OrderRecord } from './order-record';

type BilledOrder = Pick<OrderRecord, 'id' | 'total' | 'scheduledAt' | 'createdAt'>;

export function getBillingMonth(order: BilledOrder): string {
  return getMoscowMonth(getPickupAt(order));
}

/** Finished fares plus open estimates with a pickup in the Moscow `month` (`YYYY-MM`). */
export async function getCompanySpend(
  { db }: Executor,
  companyId: string,
  month: string,
  excludedOrderId?: string,
): Promise<number> {
  const { start, end } = getMoscowMonthRange(month);
  let query = db
    .selectFrom('orders')
    .select(({ fn }) => fn.sum<number | null>('total').as('spend'))
    .where('companyId', '=', companyId)
    .where('pickupAt', '>=', start.toISOString())
    .where('pickupAt', '<', end.toISOString());
  if (excludedOrderId) query = query.where('id', '<>', excludedOrderId);
  return (await query.executeTakeFirstOrThrow()).spend ?? 0;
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
  const remaining = Math.max(
    0,
    subtractMoney(company.monthlyLimit, await getCompanySpend(tx, companyId, month, order.id)),
  );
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

import { createNotFoundError, DomainError } from '@/domain/errors';
import { canAmendOrder, getPurpose } from '@/domain/order-state';
import type { Executor } from '@/server/db/connection';
import { createCorporateUnavailableError } from './company-limit';
import type { OrderRecord } from './order-record';
import type { OrderEdit } from './update-order';

/** Returns the passenger's payment method. Throws if there is none or its company is inactive. */
export async function requireUsablePaymentMethod(
  { db }: Executor,
  profileId: string | null,
  paymentMethodId: string | null,
) {
  const method = await db
    .selectFrom('paymentMethods')
    .leftJoin('companies', 'companies.id', 'paymentMethods.companyId')
    .select([
      'paymentMethods.id',
      'kind',
      'cardLast4',
      'companyId',
      'companies.name as companyName',
      'companies.active as isCompanyActive',
    ])
    .where('paymentMethods.id', '=', paymentMethodId)
    .where('profileId', '=', profileId)
    .executeTakeFirst();
  if (!method) throw createNotFoundError('Payment method');
  if (method.isCompanyActive === false) throw createCorporateUnavailableError();
  return method;
}

export function assertOrderAmendable(order: OrderRecord): void {
  if (!canAmendOrder(order.trips)) {
    throw new DomainError(
      'invalid_state',
      `Order ${order.number} is finished or one of its cars has set off`,
    );
  }
}

export async function changePayment(
  { tx, order, addEvent }: OrderEdit,
  paymentMethodId: string,
): Promise<void> {
  assertOrderAmendable(order);
  const method = await requireUsablePaymentMethod(tx, order.profileId, paymentMethodId);
  if (method.id === order.paymentMethodId) return;

  order.paymentMethodId = method.id;
  order.paymentKind = method.kind;
  order.cardLast4 = method.cardLast4;
  order.companyId = method.companyId;
  order.company = method.companyName === null ? null : { name: method.companyName, isAvailable: true };
  order.purpose = getPurpose(method.kind);
  if (order.purpose === 'personal') order.costCenter = null;
  addEvent('payment_changed', { details: { paymentKind: method.kind } });
}

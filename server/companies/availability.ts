import { FINISHED_ORDER_STATES } from '@/domain/enums';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { notifyCompanyUnavailable } from '@/server/notices/company-notices';
import { loadOrdersByIds } from '@/server/orders/load-orders';
import { isPaymentUnavailable } from '@/server/orders/order-record';

/**
 * Call after a change to whether `profileIds` can bill the company. It sends notices for booked
 * orders that now need another payment, and refreshes the screens that show the company.
 */
export async function publishAvailabilityChange(
  context: ServerContext,
  tx: Transaction,
  companyId: string,
  profileIds: string[],
): Promise<void> {
  const openOrders = await tx.db
    .selectFrom('orders')
    .select('id')
    .where((eb) => eb('profileId', '=', eb.fn.any(eb.val(profileIds))))
    .where('state', 'not in', FINISHED_ORDER_STATES)
    .where('companyId', '=', companyId)
    .execute();
  const orders = await loadOrdersByIds(
    tx,
    openOrders.map((order) => order.id),
  );
  await notifyCompanyUnavailable(context, tx, orders.filter(isPaymentUnavailable));

  tx.afterCommit(() => {
    context.realtime.publishInvalidation({ profileIds, queryKey: ['payment-methods'] });
    context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['companies'] });
    if (orders.length === 0) return;
    context.realtime.publishInvalidation({ profileIds, queryKey: ['orders'] });
    context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['dispatch', 'orders'] });
  });
}

import { addMinutes } from 'date-fns/addMinutes';
import { subSeconds } from 'date-fns/subSeconds';
import { PREORDER_AUTO_ASSIGN_LEAD_MINUTES } from '@/domain/matching';
import type { ServerContext } from '@/server/context';
import { getOrderCustomReasons } from '@/server/dispatch/triage';
import { loadOrdersByIds } from '@/server/orders/load-orders';
import type { OrderRecord } from '@/server/orders/order-record';

/** Orders with a trip that dispatchers have left searching for `delaySeconds`, other than custom orders. */
export async function loadDueOrders(context: ServerContext, delaySeconds: number): Promise<OrderRecord[]> {
  const now = context.now();
  const cutoff = subSeconds(now, delaySeconds);
  const dueOrders = await context.db
    .selectFrom('trips')
    .innerJoin('orders', 'orders.id', 'trips.orderId')
    .select('orders.id')
    .distinct()
    .where('trips.state', '=', 'searching')
    .where('trips.updatedAt', '<=', cutoff.toISOString())
    .where('pickupAt', '<=', addMinutes(now, PREORDER_AUTO_ASSIGN_LEAD_MINUTES).toISOString())
    // The dispatcher who has just approved an order is probably choosing its driver.
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('orderEvents')
            .select('orderEvents.id')
            .whereRef('orderEvents.orderId', '=', 'orders.id')
            .where('orderEvents.type', '=', 'approved')
            .where('orderEvents.createdAt', '>', cutoff.toISOString()),
        ),
      ),
    )
    .execute();
  if (dueOrders.length === 0) return [];

  const orders = await loadOrdersByIds(
    context,
    dueOrders.map(({ id }) => id),
  );
  return orders.filter((order) => getOrderCustomReasons(order).length === 0);
}

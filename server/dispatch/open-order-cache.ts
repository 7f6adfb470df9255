import { isOrderOpen } from '@/domain/order-state';
import type { ClusterBus } from '@/server/cluster/bus';
import type { Executor } from '@/server/db/connection';
import { loadOpenOrders, loadOrdersByIds } from '@/server/orders/load-orders';
import type { OrderRecord } from '@/server/orders/order-record';
import { EVENT_TOPIC } from '@/server/realtime/topics';

/** Every console refetches the queue after each change. This cache reloads only the orders that changed. */
export interface OpenOrderCache {
  getAll(): Promise<OrderRecord[]>;
}

/** Bounds how long a change stays unseen if its server crashed between the commit and the publication. */
const MAX_AGE_MS = 10_000;
const QUEUE_QUERY_KEY = ['dispatch', 'orders'];

export function createOpenOrderCache({ bus, ...executor }: Executor & { bus: ClusterBus }): OpenOrderCache {
  const ordersById = new Map<string, OrderRecord>();
  const changedOrderIds = new Set<string>();
  let expiresAt = 0;
  let previousRefresh: Promise<unknown> = Promise.resolve();

  const isExpired = () => performance.now() >= expiresAt || !bus.isConnected();

  function expireCache(): void {
    expiresAt = 0;
  }

  async function refreshOrders(): Promise<OrderRecord[]> {
    const orderIds = [...changedOrderIds];
    changedOrderIds.clear();
    let loadedOrders: OrderRecord[] = [];
    if (isExpired()) {
      // Set before the query, so that a change published while it runs is still recorded.
      expiresAt = performance.now() + MAX_AGE_MS;
      ordersById.clear();
      loadedOrders = await loadOpenOrders(executor);
    } else if (orderIds.length > 0) {
      loadedOrders = await loadOrdersByIds(executor, orderIds);
    }
    for (const order of loadedOrders) {
      if (isOrderOpen(order.state)) ordersById.set(order.id, order);
      else ordersById.delete(order.id);
    }
    return [...ordersById.values()];
  }

  bus.onConnectionChange(expireCache);
  bus.subscribe(EVENT_TOPIC, ({ name, payload }) => {
    if (isExpired() || Array.isArray(payload)) return;
    if (name === 'order:update' && 'orderId' in payload && payload.orderId)
      changedOrderIds.add(payload.orderId);
    if ('queryKey' in payload && payload.queryKey.every((part, index) => part === QUEUE_QUERY_KEY[index]))
      expireCache();
  });

  return {
    getAll() {
      // Refreshes run one at a time, so an older result never overwrites a newer one.
      const refresh = previousRefresh.then(refreshOrders);
      previousRefresh = refresh.catch(expireCache);
      return refresh;
    },
  };
}

import type { OrderRequest } from '@/domain/contracts/order-request';
import { useServices } from '@/lib/services';
import { useStoreOrder } from './orders';

export function useCreateOrder() {
  const { api } = useServices();
  const storeOrder = useStoreOrder();
  return async (body: OrderRequest, idempotencyKey: string) => {
    const order = await api.request('POST /orders', { body, headers: { 'idempotency-key': idempotencyKey } });
    storeOrder(order);
    return order;
  };
}

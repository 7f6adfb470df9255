import { useQueryClient } from '@tanstack/react-query';
import type { DispatchOrder } from '@/domain/contracts/dispatch-order';
import type { EndpointKey } from '@/domain/contracts/endpoints';
import type { ApiInput } from '@/lib/api';
import { dispatchOrderKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

type Body<Key extends EndpointKey> = ApiInput<Key> extends { body: infer Value } ? Value : never;

/** The requests with which a dispatcher changes an order. Each takes the order's or the trip's id. */
export function useDispatchActions() {
  const { api } = useServices();
  const queryClient = useQueryClient();

  function refreshOrders(): void {
    void queryClient.invalidateQueries({ queryKey: dispatchOrderKeys.all });
  }

  /** Refreshes after a failure too, which often means that someone else has changed the order. */
  async function storeReply(request: Promise<DispatchOrder>): Promise<DispatchOrder> {
    const order = await request.finally(refreshOrders);
    queryClient.setQueryData(dispatchOrderKeys.detail(order.id), order);
    return order;
  }

  return {
    approveOrder: (id: string, body: Body<'POST /dispatch/orders/:id/approve'>) =>
      storeReply(api.request('POST /dispatch/orders/:id/approve', { params: { id }, body })),
    amendOrder: (id: string, body: Body<'PATCH /dispatch/orders/:id'>) =>
      storeReply(api.request('PATCH /dispatch/orders/:id', { params: { id }, body })),
    cancelOrder: (id: string, body: Body<'POST /dispatch/orders/:id/cancel'>) =>
      storeReply(api.request('POST /dispatch/orders/:id/cancel', { params: { id }, body })),
    fillOrder: (id: string) => storeReply(api.request('POST /dispatch/orders/:id/fill', { params: { id } })),
    replaceWishes: (id: string, body: Body<'PUT /orders/:id/wishes'>) =>
      api.request('PUT /orders/:id/wishes', { params: { id }, body }).finally(refreshOrders),
    changePayment: (id: string, body: Body<'PUT /orders/:id/payment'>) =>
      api.request('PUT /orders/:id/payment', { params: { id }, body }).finally(refreshOrders),
    assignDriver: (id: string, body: Body<'POST /dispatch/trips/:id/assign'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/assign', { params: { id }, body })),
    assignNanny: (id: string, body: Body<'POST /dispatch/trips/:id/nanny'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/nanny', { params: { id }, body })),
    cancelTrip: (id: string, body: Body<'POST /dispatch/trips/:id/cancel'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/cancel', { params: { id }, body })),
    recordHandover: (id: string, body: Body<'POST /dispatch/trips/:id/handover'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/handover', { params: { id }, body })),
    closeTrip: (id: string, body: Body<'POST /dispatch/trips/:id/close'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/close', { params: { id }, body })),
    correctFare: (id: string, body: Body<'POST /dispatch/trips/:id/fare-corrections'>) =>
      storeReply(api.request('POST /dispatch/trips/:id/fare-corrections', { params: { id }, body })),
  };
}

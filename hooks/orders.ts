import {
  queryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Order, OrderSummary } from '@/domain/contracts/order';
import type { WishRequest } from '@/domain/contracts/wish';
import type { Purpose } from '@/domain/enums';
import { isOrderOpen } from '@/domain/order-state';
import type { Api } from '@/lib/api';
import { CURSOR_PAGING } from '@/lib/paging';
import { orderKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export type OrderScope = 'upcoming' | 'past';

/** The socket delivers changes at once. Polling covers a connection that has died unnoticed. */
const FALLBACK_POLL_INTERVAL_MS = 30_000;
const PAGE_SIZE = 30;
const MAX_PREFETCHED_ORDER_COUNT = 10;
/** An order that the socket reports as changed is fetched again sooner. */
const PREFETCH_STALE_TIME_MS = 300_000;

function createOrderQuery(api: Api, id: string) {
  return queryOptions({
    queryKey: orderKeys.detail(id),
    queryFn: () => api.request('GET /orders/:id', { params: { id } }),
  });
}

export function useOrder(id: string) {
  const { api } = useServices();
  return useQuery({
    ...createOrderQuery(api, id),
    refetchInterval: ({ state }) =>
      state.data && isOrderOpen(state.data.state) ? FALLBACK_POLL_INTERVAL_MS : false,
  });
}

export function useOrderList(scope: OrderScope, purpose?: Purpose) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: orderKeys.list(scope, purpose),
    queryFn: ({ pageParam }) =>
      api.request('GET /orders', { query: { scope, purpose, cursor: pageParam, limit: PAGE_SIZE } }),
    ...CURSOR_PAGING,
    refetchInterval: ({ state }) =>
      scope === 'upcoming' && state.data?.pages[0]?.items.length ? FALLBACK_POLL_INTERVAL_MS : false,
  });
}

/** Drops all but each list's first page once `isUnused` is true, because a refetch reloads every kept page. */
export function useOrderListTrimming(isUnused: boolean): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isUnused) return;
    queryClient.setQueriesData<InfiniteData<unknown>>({ queryKey: orderKeys.lists }, (list) =>
      list && list.pages.length > 1
        ? { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) }
        : undefined,
    );
  }, [queryClient, isUnused]);
}

/** Lists the first page of open orders and caches the details of the nearest ones, so that they open offline. */
export function useOpenOrders(): OrderSummary[] | undefined {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { data, dataUpdatedAt } = useOrderList('upcoming');
  const orders = data?.pages[0]?.items;

  useEffect(() => {
    for (const { id } of orders?.slice(0, MAX_PREFETCHED_ORDER_COUNT) ?? []) {
      void queryClient.prefetchQuery({ ...createOrderQuery(api, id), staleTime: PREFETCH_STALE_TIME_MS });
    }
  }, [api, queryClient, orders, dataUpdatedAt]);

  return orders;
}

export function useRecentPlaces() {
  const { api } = useServices();
  return useQuery({ queryKey: orderKeys.recentPlaces, queryFn: () => api.request('GET /me/recent-places') });
}

/** Returns a function that caches an order from a server reply and refreshes the lists that show it. */
export function useStoreOrder() {
  const queryClient = useQueryClient();
  return useCallback(
    (order: Order) => {
      // A request that started before the change would otherwise overwrite it.
      void queryClient.cancelQueries({ queryKey: orderKeys.detail(order.id) });
      queryClient.setQueryData(orderKeys.detail(order.id), order);
      void queryClient.invalidateQueries({ queryKey: orderKeys.lists });
      void queryClient.invalidateQueries({ queryKey: orderKeys.recentPlaces });
    },
    [queryClient],
  );
}

function useOrderMutation<Input>(orderId: string, mutationFn: (input: Input) => Promise<Order>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: useStoreOrder(),
    // A refusal usually means that the cached order is out of date.
    onError: () => void queryClient.invalidateQueries({ queryKey: orderKeys.detail(orderId) }),
  });
}

/** Cancels the car `tripId`, or every car when it is null. */
export function useCancelOrder(id: string) {
  const { api } = useServices();
  return useOrderMutation(id, (tripId: string | null) =>
    tripId
      ? api.request('POST /trips/:id/cancel', { params: { id: tripId } })
      : api.request('POST /orders/:id/cancel', { params: { id } }),
  );
}

export function useUpdateWishes(id: string) {
  const { api } = useServices();
  return useOrderMutation(id, (wishes: WishRequest[]) =>
    api.request('PUT /orders/:id/wishes', { params: { id }, body: { wishes } }),
  );
}

export function useChangePayment(id: string) {
  const { api } = useServices();
  return useOrderMutation(id, (paymentMethodId: string) =>
    api.request('PUT /orders/:id/payment', { params: { id }, body: { paymentMethodId } }),
  );
}

import { keepPreviousData, skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { QueueQuery } from '@/domain/contracts/dispatch';
import { CURSOR_PAGING } from '@/lib/paging';
import { dispatchOrderKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export type QueueFilters = Pick<QueueQuery, 'state' | 'filter' | 'q'>;

const QUEUE_PAGE_SIZE = 50;
/** Alerts are raised by elapsed time, which no socket event announces. */
const ALERT_POLL_INTERVAL_MS = 15_000;

export function useQueue(filters: QueueFilters) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: dispatchOrderKeys.queue(filters),
    queryFn: ({ pageParam }) =>
      api.request('GET /dispatch/orders', {
        query: { ...filters, cursor: pageParam, limit: QUEUE_PAGE_SIZE },
      }),
    ...CURSOR_PAGING,
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
}

export function useQueueCounts() {
  const { api } = useServices();
  return useQuery({
    queryKey: dispatchOrderKeys.counts,
    queryFn: async () => (await api.request('GET /dispatch/orders', { query: { limit: 1 } })).counts,
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
}

export function useHasAnyOrder() {
  const { api } = useServices();
  return useQuery({
    queryKey: dispatchOrderKeys.hasAny,
    queryFn: async () =>
      (await api.request('GET /dispatch/orders', { query: { state: 'all', limit: 1 } })).items.length > 0,
    gcTime: 0,
  });
}

export function useDispatchOrder(orderId: string | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: dispatchOrderKeys.detail(orderId),
    queryFn: orderId ? () => api.request('GET /dispatch/orders/:id', { params: { id: orderId } }) : skipToken,
    refetchInterval: ALERT_POLL_INTERVAL_MS,
  });
}

export function useDriverCandidates(tripId: string, q: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: dispatchOrderKeys.drivers(tripId, q),
    queryFn: () => api.request('GET /dispatch/trips/:id/drivers', { params: { id: tripId }, query: { q } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useNannyCandidates(tripId: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: dispatchOrderKeys.nannies(tripId),
    queryFn: () => api.request('GET /dispatch/trips/:id/nannies', { params: { id: tripId } }),
    gcTime: 0,
  });
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/services';
import { useQueueCounts } from './dispatch-orders';
import { useNewRentalCount } from './rentals';

/** How many items in each console section wait for a dispatcher. */
export function usePendingCounts() {
  const { api } = useServices();
  const queueCounts = useQueueCounts();
  const routeCounts = useQuery({
    queryKey: ['dispatch', 'routes', 'counts'],
    queryFn: async () => (await api.request('GET /dispatch/route-requests', { query: { limit: 1 } })).counts,
  });
  const newRentalCount = useNewRentalCount();
  return { queue: queueCounts.data?.unassigned, routes: routeCounts.data?.new, rentals: newRentalCount };
}

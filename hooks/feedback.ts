import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { FeedbackQuery, FeedbackRequest } from '@/domain/contracts/feedback';
import type { Trip } from '@/domain/contracts/order';
import { CURSOR_PAGING } from '@/lib/paging';
import { orderKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export function useFeedbackList(subject: FeedbackQuery['subject']) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['feedback', subject],
    queryFn: ({ pageParam: cursor }) => api.request('GET /dispatch/feedback', { query: { subject, cursor } }),
    ...CURSOR_PAGING,
  });
}

export function useSaveTripFeedback(trip: Trip) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: FeedbackRequest) =>
      api.request('PUT /trips/:id/feedback', { params: { id: trip.id }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: orderKeys.detail(trip.orderId) }),
  });
}

export function useSendAppFeedback() {
  const { api } = useServices();
  return useMutation({ mutationFn: (body: FeedbackRequest) => api.request('POST /feedback', { body }) });
}

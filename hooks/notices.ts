import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { CURSOR_PAGING } from '@/lib/paging';
import { noticeKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

export function useNotices() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: noticeKeys.list,
    queryFn: ({ pageParam }) => api.request('GET /notices', { query: { cursor: pageParam } }),
    ...CURSOR_PAGING,
    staleTime: 0,
  });
}

export function useUnreadNoticeCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: noticeKeys.unread,
    queryFn: () => api.request('GET /notices/unread'),
  });
  return data?.count ?? 0;
}

/** Leaves the list as it is, so that new notices stay highlighted while the user reads them. */
export function useMarkNoticesRead() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (lastId: number) => api.request('POST /notices/read', { body: { lastId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: noticeKeys.unread }),
  });
}

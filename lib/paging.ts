/** `useInfiniteQuery` options for a list that the server returns as `{ items, next }`. */
export const CURSOR_PAGING = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { next: string | null }) => page.next,
};

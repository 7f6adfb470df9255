import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

export interface QueryInvalidator {
  invalidate(...queryKeys: QueryKey[]): void;
  stop(): void;
}

/**
 * Refetches at once after a quiet period, and at most once per `intervalMs` during a burst.
 * A query that is fetching waits for its response and is then fetched again: the response may predate
 * the change, and cancelling it on every event would starve a slow connection.
 */
export function createQueryInvalidator(queryClient: QueryClient, intervalMs: number): QueryInvalidator {
  /** Each query that awaits a refetch, with its error count when it was marked. */
  const staleQueries = new Map<Query, number>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function flushQueries(): void {
    timeoutId = staleQueries.size > 0 ? setTimeout(flushQueries, intervalMs) : undefined;
    for (const [query, errorCount] of staleQueries) {
      if (query.state.fetchStatus === 'fetching') continue;
      staleQueries.delete(query);
      // Refetching right after a failed first load would replace "Try again" with another spinner.
      if (query.state.data === undefined && query.state.errorUpdateCount > errorCount) continue;
      void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
    }
  }

  return {
    invalidate(...queryKeys) {
      const queries = queryKeys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
      for (const query of queries) staleQueries.set(query, query.state.errorUpdateCount);
      timeoutId ??= setTimeout(flushQueries, 0);
    },
    stop: () => clearTimeout(timeoutId),
  };
}

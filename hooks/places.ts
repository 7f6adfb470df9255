import { keepPreviousData, queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Coordinates } from '@/domain/geometry';
import { MINUTE_MS } from '@/domain/moscow-time';
import { useServices } from '@/lib/services';
import { useDebouncedValue } from './use-debounced-value';

const MIN_QUERY_LENGTH = 2;
const SEARCH_DEBOUNCE_MS = 180;
const STALE_TIME_MS = 5 * MINUTE_MS;

export function usePlaceSearch(text: string, near?: Coordinates | null) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const currentText = text.trim();
  const debouncedText = useDebouncedValue(currentText, SEARCH_DEBOUNCE_MS);
  const bias = near ? { lat: near.lat, lng: near.lng } : {};

  const createSearchQuery = (q: string) =>
    queryOptions({
      queryKey: ['places', 'search', q, bias],
      queryFn: () => api.request('GET /places/search', { query: { q, ...bias } }),
      staleTime: STALE_TIME_MS,
    });

  const query = useQuery({
    ...createSearchQuery(debouncedText),
    enabled: debouncedText.length >= MIN_QUERY_LENGTH,
    placeholderData: keepPreviousData,
  });

  return {
    query,
    isActive: currentText.length >= MIN_QUERY_LENGTH,
    /** The suggestions for the text as it is now, which those on screen may lag behind. */
    fetchCurrentSuggestions: () => queryClient.fetchQuery(createSearchQuery(currentText)),
  };
}

export function useNearestPlace(point: Coordinates | null | undefined) {
  const { api } = useServices();
  const query = point && { lat: point.lat, lng: point.lng };
  return useQuery({
    queryKey: ['places', 'nearest', query],
    queryFn: query ? () => api.request('GET /places/nearest', { query }) : skipToken,
    staleTime: STALE_TIME_MS,
  });
}

import { skipToken, useQuery } from '@tanstack/react-query';
import type { Place } from '@/domain/contracts/place';
import { useServices } from '@/lib/services';

/** The route and the tariffs of all classes between two places. Idle until both are known. */
export function useQuote(originPlace: Place | null, destPlace: Place | null) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['quotes', originPlace?.lat, originPlace?.lng, destPlace?.lat, destPlace?.lng],
    queryFn:
      originPlace && destPlace
        ? ({ signal }) =>
            api.request('POST /quotes', { body: { class: 'comfort_plus', originPlace, destPlace }, signal })
        : skipToken,
    // A background refetch could change the price just before a tap. The server reports a change instead.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 0,
  });
}

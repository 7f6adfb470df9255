import { useQuery } from '@tanstack/react-query';
import { isMissingResourceError } from '@/lib/api-error';
import { useServices } from '@/lib/services';

const POLL_INTERVAL_MS = 5000;

/** The data is null for a link that is unknown or has expired. */
export function useOrderTracking(token: string) {
  const { api } = useServices();
  return useQuery({
    queryKey: ['tracking', token],
    queryFn: () =>
      api.request('GET /tracking/:token', { params: { token } }).catch((error: unknown) => {
        if (isMissingResourceError(error)) return null;
        throw error;
      }),
    refetchInterval: ({ state }) => (state.data === null ? false : POLL_INTERVAL_MS),
  });
}

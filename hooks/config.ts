import { useQuery } from '@tanstack/react-query';
import { HOUR_MS } from '@/domain/moscow-time';
import { useServices } from '@/lib/services';

export function useConfig() {
  const { api } = useServices();
  return useQuery({ queryKey: ['config'], queryFn: () => api.request('GET /config'), staleTime: HOUR_MS });
}

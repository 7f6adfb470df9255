import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/services';

export function usePastDrivers() {
  const { api } = useServices();
  return useQuery({ queryKey: ['orders', 'past-drivers'], queryFn: () => api.request('GET /me/drivers') });
}

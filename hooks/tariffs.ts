import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/services';

export function useTariffs() {
  const { api } = useServices();
  return useQuery({ queryKey: ['tariffs'], queryFn: () => api.request('GET /tariffs') });
}

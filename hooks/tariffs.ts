import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { TariffUpdate } from '@/domain/contracts/tariffs';
import type { ServiceClass } from '@/domain/enums';
import { useServices } from '@/lib/services';

const TARIFFS_KEY = ['tariffs'];

export function useTariffs() {
  const { api } = useServices();
  return useQuery({ queryKey: TARIFFS_KEY, queryFn: () => api.request('GET /tariffs') });
}

export function useSaveTariff(serviceClass: ServiceClass) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: TariffUpdate) =>
      api.request('PUT /dispatch/tariffs/:class', { params: { class: serviceClass }, body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: TARIFFS_KEY }),
  });
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { AutoAssignSettings } from '@/domain/contracts/auto-assign';
import { useServices } from '@/lib/services';

const AUTO_ASSIGN_KEY = ['dispatch', 'auto-assign'];

export function useAutoAssignSettings() {
  const { api } = useServices();
  return useQuery({ queryKey: AUTO_ASSIGN_KEY, queryFn: () => api.request('GET /dispatch/auto-assign') });
}

export function useSaveAutoAssignSettings() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AutoAssignSettings) => api.request('PUT /dispatch/auto-assign', { body }),
    onSuccess: (settings) => queryClient.setQueryData(AUTO_ASSIGN_KEY, settings),
  });
}

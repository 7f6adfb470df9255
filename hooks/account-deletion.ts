import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/lib/services';
import { useClearAccount } from './session';

export function useDeletionPreview() {
  const { api } = useServices();
  // Never cached: the counts must be current when the passenger decides.
  return useQuery({
    queryKey: ['me', 'deletion'],
    queryFn: () => api.request('GET /me/deletion'),
    gcTime: 0,
  });
}

export function useDeleteAccount(onDeleted: () => void) {
  const { api } = useServices();
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => api.request('DELETE /me'),
    async onSuccess() {
      await clearAccount();
      onDeleted();
    },
  });
}

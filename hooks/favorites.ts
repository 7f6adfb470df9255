import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { PlaceInput } from '@/domain/contracts/place';
import { useServices } from '@/lib/services';

const FAVORITES_KEY = ['favorites'];

export function useFavorites() {
  const { api } = useServices();
  return useQuery({ queryKey: FAVORITES_KEY, queryFn: () => api.request('GET /places') });
}

function useInvalidateFavorites() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: FAVORITES_KEY });
}

export function useAddFavorite() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: PlaceInput) => api.request('POST /places', { body }),
    onSuccess: useInvalidateFavorites(),
  });
}

export function useRenameFavorite() {
  const { api } = useServices();
  return useMutation({
    mutationFn: ({ id, label }: { id: string; label: string }) =>
      api.request('PATCH /places/:id', { params: { id }, body: { label } }),
    onSuccess: useInvalidateFavorites(),
  });
}

export function useDeleteFavorite() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.request('DELETE /places/:id', { params: { id } }),
    onSuccess: useInvalidateFavorites(),
  });
}

import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import type { NewRentalRequest, RentalStateChange } from '@/domain/contracts/rentals';
import type { RentalRequestState } from '@/domain/enums';
import { CURSOR_PAGING } from '@/lib/paging';
import { useServices } from '@/lib/services';

const rentalKeys = {
  all: ['rentals'],
  own: ['rentals', 'own'],
  byState: (state: RentalRequestState) => ['rentals', 'state', state],
};

export function useOwnRentals() {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: rentalKeys.own,
    queryFn: ({ pageParam: cursor }) => api.request('GET /rental-requests', { query: { cursor } }),
    ...CURSOR_PAGING,
  });
}

export function useRentalsByState(state: RentalRequestState) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: rentalKeys.byState(state),
    queryFn: ({ pageParam: cursor }) =>
      api.request('GET /dispatch/rental-requests', { query: { state, cursor } }),
    ...CURSOR_PAGING,
  });
}

export function useRentalCounts() {
  return useRentalsByState('new').data?.pages[0]?.counts;
}

export function useNewRentalCount(): number {
  return useRentalCounts()?.new ?? 0;
}

function useInvalidateRentals() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: rentalKeys.all });
}

export function useCreateRental() {
  const { api } = useServices();
  return useMutation({
    mutationFn: ({ idempotencyKey, ...body }: NewRentalRequest & { idempotencyKey: string }) =>
      api.request('POST /rental-requests', { headers: { 'idempotency-key': idempotencyKey }, body }),
    onSuccess: useInvalidateRentals(),
  });
}

export function useWithdrawRental(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => api.request('POST /rental-requests/:id/withdraw', { params: { id } }),
    onSuccess: useInvalidateRentals(),
  });
}

export function useChangeRentalState(id: string) {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: RentalStateChange) =>
      api.request('POST /dispatch/rental-requests/:id/state', { params: { id }, body }),
    onSuccess: useInvalidateRentals(),
  });
}

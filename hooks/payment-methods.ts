import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { NewPaymentMethod } from '@/domain/contracts/payment-methods';
import { useServices } from '@/lib/services';

const PAYMENT_METHODS_KEY = ['payment-methods'];

export function usePaymentMethods() {
  const { api } = useServices();
  return useQuery({ queryKey: PAYMENT_METHODS_KEY, queryFn: () => api.request('GET /payment-methods') });
}

function useInvalidatePaymentMethods() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: PAYMENT_METHODS_KEY });
}

export function useAddPaymentMethod() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body: NewPaymentMethod) => api.request('POST /payment-methods', { body }),
    onSuccess: useInvalidatePaymentMethods(),
  });
}

export function useSetDefaultPaymentMethod() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.request('POST /payment-methods/:id/default', { params: { id } }),
    onSuccess: useInvalidatePaymentMethods(),
  });
}

export function useRemovePaymentMethod() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.request('DELETE /payment-methods/:id', { params: { id } }),
    onSuccess: useInvalidatePaymentMethods(),
  });
}

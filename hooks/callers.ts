import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { OrderRequest } from '@/domain/contracts/order-request';
import type { Contact } from '@/domain/contracts/primitives';
import { callerKeys, dispatchOrderKeys } from '@/lib/query-keys';
import { useServices } from '@/lib/services';

/** Keeps the car's position and ETA current during a call. */
const CALLER_POLL_INTERVAL_MS = 10_000;

/** `phone` is in E.164 form. The data is null for a number without an account. */
export function useCaller(phone: string | undefined) {
  const { api } = useServices();
  return useQuery({
    queryKey: callerKeys.byPhone(phone),
    queryFn: phone
      ? async () => (await api.request('POST /dispatch/callers/lookup', { body: { phone } })).caller
      : skipToken,
    staleTime: 0,
    refetchInterval: CALLER_POLL_INTERVAL_MS,
  });
}

export function useCreateCaller() {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Contact) => api.request('POST /dispatch/callers', { body }),
    onSuccess: (caller) => queryClient.setQueryData(callerKeys.byPhone(caller.phone), caller),
  });
}

export function useCreatePhoneOrder(callerId: string) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ request, idempotencyKey }: { request: OrderRequest; idempotencyKey: string }) =>
      api.request('POST /dispatch/callers/:id/orders', {
        params: { id: callerId },
        headers: { 'idempotency-key': idempotencyKey },
        body: request,
      }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: callerKeys.all });
      void queryClient.invalidateQueries({ queryKey: dispatchOrderKeys.all });
    },
  });
}

import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import type { OrderRequest } from '@/domain/contracts/order-request';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { getFieldErrors, hasErrorCode } from '@/lib/api-error';
import { playErrorHaptic, playSuccessHaptic } from '@/lib/haptics';
import type { OrderAttempt, OrderDraft } from '@/lib/order-draft';
import { createOrderAttempt, findRetriedAttempt, validateOrderDraft } from '@/lib/order-request';
import { getServerNow } from '@/store/clock';

export type SubmitOrder = (request: OrderRequest, idempotencyKey: string) => Promise<unknown>;

interface SubmissionOptions {
  draft: OrderDraft;
  paymentMethod: PaymentMethod | undefined;
  /** The price of one car as shown. Undefined until the quote has loaded. */
  estimate: number | undefined;
  onChange: (changes: Partial<OrderDraft>) => void;
  onSubmit: SubmitOrder;
  refetchQuote: () => Promise<unknown>;
}

export function useOrderSubmission({
  draft,
  paymentMethod,
  estimate,
  onChange,
  onSubmit,
  refetchQuote,
}: SubmissionOptions) {
  const [submitCount, setSubmitCount] = useState(0);
  // The second press of a double tap can arrive before the render that shows `isPending`.
  const isSendingRef = useRef(false);

  const mutation = useMutation({
    mutationFn: ({ request, attempt }: { request: OrderRequest; attempt: OrderAttempt }) =>
      onSubmit(request, attempt.idempotencyKey),
    onSuccess: playSuccessHaptic,
    async onError(error) {
      playErrorHaptic();
      if (hasErrorCode(error, 'idempotency_key_reused')) onChange({ lastAttempt: null });
      if (hasErrorCode(error, 'price_changed')) await refetchQuote();
    },
    onSettled() {
      isSendingRef.current = false;
    },
  });

  function submit() {
    if (isSendingRef.current) return;
    setSubmitCount(submitCount + 1);
    const now = getServerNow();
    const result = validateOrderDraft(draft, paymentMethod, now);
    if (!result.success) playErrorHaptic();
    if (!result.success || estimate === undefined) return;

    const attempt =
      findRetriedAttempt(draft, result.data, now) ?? createOrderAttempt(result.data, randomUUID(), now);
    // `scheduledAt` may be a default that is not stored yet, and a retry must send the same time.
    onChange({ lastAttempt: attempt, scheduledAt: draft.scheduledAt });
    isSendingRef.current = true;
    mutation.mutate({ request: { ...result.data, acceptedEstimate: estimate }, attempt });
  }

  const validation = submitCount > 0 ? validateOrderDraft(draft, paymentMethod, getServerNow()) : null;
  const isDraftUnchanged =
    validation?.success && JSON.stringify(validation.data) === mutation.variables?.attempt.content;
  const error = isDraftUnchanged ? mutation.error : null;

  return {
    submit,
    submitCount,
    isSubmitting: mutation.isPending,
    /** The last failure, until the draft is edited. */
    error,
    fieldErrors: validation?.success === false ? validation.fields : getFieldErrors(error),
    /** The price of one car that the server refused as out of date. */
    refusedEstimate: hasErrorCode(error, 'price_changed')
      ? (mutation.variables?.request.acceptedEstimate ?? null)
      : null,
    dismissError: mutation.reset,
  };
}

export type OrderSubmission = ReturnType<typeof useOrderSubmission>;

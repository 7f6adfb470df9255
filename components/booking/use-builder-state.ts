import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaymentMethod } from '@/domain/contracts/payment-methods';
import { MINUTE_MS } from '@/domain/moscow-time';
import { useQuote } from '@/hooks/quotes';
import { useTariffs } from '@/hooks/tariffs';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useStableValue } from '@/hooks/use-stable-value';
import { ApiError, getFieldErrors } from '@/lib/api-error';
import type { OrderDraft } from '@/lib/order-draft';
import { estimateClassFare, findPaymentMethod, isDraftInServiceArea } from '@/lib/order-request';
import { getDefaultPickupTime } from './pickup-time';
import { useOrderSubmission, type SubmitOrder } from './use-order-submission';

export interface BuilderInput {
  draft: OrderDraft;
  onChange: (changes: Partial<OrderDraft>) => void;
  paymentMethods: readonly PaymentMethod[];
  onSubmit: SubmitOrder;
}

/** Derives the price, the payment method and the errors of a draft. */
export function useBuilderState({ draft: storedDraft, onChange, paymentMethods, onSubmit }: BuilderInput) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getFieldErrorText } = useErrorText();
  const now = useNow(MINUTE_MS);
  const isInServiceArea = isDraftInServiceArea(storedDraft);
  // The forced pre-order is derived, so a route that returns into the service area is immediate again.
  const draft =
    isInServiceArea || storedDraft.scheduledAt
      ? storedDraft
      : { ...storedDraft, scheduledAt: getDefaultPickupTime(now) };

  const quoteQuery = useQuote(draft.origin, draft.destination);
  const quote = quoteQuery.data;
  const currentTariff = useTariffs().data?.find((tariff) => tariff.class === draft.serviceClass);
  const tariff = quote?.tariffs[draft.serviceClass] ?? currentTariff;
  const estimate = quote && estimateClassFare(quote, draft.serviceClass, draft.wishes);
  const paymentMethod = findPaymentMethod(paymentMethods, draft.paymentMethodId);
  const submission = useOrderSubmission({
    draft,
    paymentMethod,
    estimate,
    onChange,
    onSubmit,
    refetchQuote: quoteQuery.refetch,
  });

  const fieldErrors = useStableValue({ ...getFieldErrors(quoteQuery.error), ...submission.fieldErrors });
  /** Includes nested paths, so `wishes` also reports `wishes.0.driverId`. */
  const getFieldError = useCallback(
    (path: string) => {
      const errors = Object.entries(fieldErrors);
      return getFieldErrorText(
        errors.find(([errorPath]) => errorPath === path || errorPath.startsWith(`${path}.`))?.[1],
      );
    },
    [fieldErrors, getFieldErrorText],
  );

  function getPaymentError(): string | undefined {
    if (!paymentMethod) return t('booking.payment.required');
    const remaining = submission.error instanceof ApiError ? Number(submission.error.details.remaining) : 0;
    return remaining > 0
      ? t('booking.payment.overLimit', { remaining: formatMoney(remaining) })
      : getFieldError('paymentMethodId');
  }

  return {
    draft,
    isInServiceArea,
    quoteQuery,
    tariff,
    estimate,
    paymentMethod,
    paymentError: getPaymentError(),
    submission,
    getFieldError,
  };
}

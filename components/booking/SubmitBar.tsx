import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import { multiplyMoney } from '@/domain/money';
import type { useQuote } from '@/hooks/quotes';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { getFieldErrors, isTransientError } from '@/lib/api-error';
import type { OrderDraft } from '@/lib/order-draft';
import { isDraftInServiceArea } from '@/lib/order-request';
import { useIsOnline } from '@/store/connectivity';
import type { OrderSubmission } from './use-order-submission';

interface SubmitBarProps {
  draft: OrderDraft;
  estimate: number | undefined;
  quoteQuery: ReturnType<typeof useQuote>;
  submission: OrderSubmission;
}

/** The submit button with the total, and the failures that belong to no field. */
export function SubmitBar({ draft, estimate, quoteQuery, submission }: SubmitBarProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { getErrorText } = useErrorText();
  const isOnline = useIsOnline();

  const { refusedEstimate } = submission;
  const quoteError = quoteQuery.data ? null : quoteQuery.error;
  const error = submission.error ?? quoteError;
  const isPriceChanged = refusedEstimate !== null && estimate !== undefined && estimate !== refusedEstimate;
  const hasGeneralError =
    error !== null && Object.keys(getFieldErrors(error)).length === 0 && !isPriceChanged;

  function formatTotal(carPrice: number): string {
    const total = formatMoney(multiplyMoney(carPrice, draft.carCount));
    return isDraftInServiceArea(draft) ? total : `≈\u00A0${total}`;
  }

  function getLabel(): string {
    if (isTransientError(error)) return t('kit.tryAgain');
    if (draft.carCount > 1) return t('booking.submit.cars', { count: draft.carCount });
    return t(`booking.submit.${draft.serviceClass}`);
  }

  return (
    <>
      {hasGeneralError && isOnline && <Banner tone="danger" message={getErrorText(error)} />}
      <Button
        testID="submit-order"
        label={getLabel()}
        detail={estimate === undefined ? undefined : formatTotal(estimate)}
        loading={submission.isSubmitting || quoteQuery.isLoading}
        disabled={!isOnline}
        onPress={quoteError ? () => void quoteQuery.refetch() : submission.submit}
      />
      {isPriceChanged && (
        <Dialog
          visible
          title={t('booking.priceChanged.title')}
          message={t('booking.priceChanged.message', {
            oldTotal: formatTotal(refusedEstimate),
            newTotal: formatTotal(estimate),
          })}
          confirmLabel={t('booking.priceChanged.confirm', { total: formatTotal(estimate) })}
          cancelLabel={t('booking.priceChanged.cancel')}
          onConfirm={submission.submit}
          onClose={submission.dismissError}
        />
      )}
    </>
  );
}

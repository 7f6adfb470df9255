import { useTranslation } from 'react-i18next';
import { PaymentPicker } from '@/components/booking/PaymentPicker';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { useChangeRoutePayment } from '@/hooks/regular-routes';
import { useErrorText } from '@/hooks/use-error-text';
import { showToast } from '@/store/toast';

export function RoutePaymentSheet({ route, onClose }: { route: RouteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const methodsQuery = usePaymentMethods();
  const changePayment = useChangeRoutePayment(route.id);

  function selectMethod(paymentMethodId: string) {
    changePayment.mutate(paymentMethodId, {
      onSuccess() {
        onClose();
        showToast(t('routes.detail.paymentChanged'));
      },
    });
  }

  return (
    <Sheet
      visible
      title={t('routes.detail.payment')}
      subtitle={t('routes.detail.paymentHint')}
      onClose={onClose}
    >
      <QueryState query={methodsQuery}>
        {(methods) => (
          <PaymentPicker
            methods={methods}
            value={route.paymentMethodId}
            error={changePayment.error ? getErrorText(changePayment.error) : undefined}
            onChange={selectMethod}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

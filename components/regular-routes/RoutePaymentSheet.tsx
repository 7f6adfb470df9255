import { useTranslation } from 'react-i18next';
import { ChangePaymentSheet } from '@/components/payments/ChangePaymentSheet';
import type { RouteRequest } from '@/domain/contracts/regular-routes';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { useChangeRoutePayment } from '@/hooks/regular-routes';
import { getPaymentPurposeHint } from '@/lib/payment-text';

export function RoutePaymentSheet({ route, onClose }: { route: RouteRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const methodsQuery = usePaymentMethods();
  const changePayment = useChangeRoutePayment(route.id);
  return (
    <ChangePaymentSheet
      title={t('routes.detail.payment')}
      subtitle={t('routes.detail.paymentHint')}
      successMessage={t('routes.detail.paymentChanged')}
      methodsQuery={methodsQuery}
      selectedId={route.paymentMethodId}
      getHint={(method) => getPaymentPurposeHint(t, method)}
      onSave={changePayment.mutateAsync}
      onClose={onClose}
    />
  );
}

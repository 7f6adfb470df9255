import { useTranslation } from 'react-i18next';
import { ChangePaymentSheet } from '@/components/payments/ChangePaymentSheet';
import type { Order } from '@/domain/contracts/order';
import { useChangePayment } from '@/hooks/orders';
import { usePaymentMethods } from '@/hooks/payment-methods';

export function PaymentSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const methodsQuery = usePaymentMethods();
  const changePayment = useChangePayment(order.id);
  return (
    <ChangePaymentSheet
      title={t('trips.payment.title')}
      successMessage={t('trips.payment.changed')}
      methodsQuery={methodsQuery}
      selectedId={order.paymentMethodId}
      getHint={(method) => t(`trips.payment.hint.${method.kind}`)}
      onSave={changePayment.mutateAsync}
      onClose={onClose}
    />
  );
}

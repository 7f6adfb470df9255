import { useTranslation } from 'react-i18next';
import { ChangePaymentSheet } from '@/components/payments/ChangePaymentSheet';
import { useCaller } from '@/hooks/callers';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import type { OrderActionProps } from './order-action';

export function EditPaymentSheet({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { changePayment } = useDispatchActions();
  const { data: caller, error, isFetching, refetch } = useCaller(order.passenger?.phone);
  return (
    <ChangePaymentSheet
      title={t('dispatch.order.payment')}
      subtitle={t('dispatch.order.title', { number: order.number })}
      successMessage={t('dispatch.order.saved')}
      methodsQuery={{ data: caller === null ? [] : caller?.paymentMethods, error, isFetching, refetch }}
      selectedId={order.paymentMethodId}
      onSave={(paymentMethodId) => changePayment(order.id, { paymentMethodId })}
      onClose={onClose}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import { useCaller } from '@/hooks/callers';
import { useDispatchActions } from '@/hooks/dispatch-actions';
import { useErrorText } from '@/hooks/use-error-text';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';
import { showToast } from '@/store/toast';
import type { OrderActionProps } from './order-action';

export function EditPaymentSheet({ order, onClose }: OrderActionProps) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const { changePayment } = useDispatchActions();
  const callerQuery = useCaller(order.passenger?.phone);
  const paymentChange = useMutation({
    mutationFn: (paymentMethodId: string) => changePayment(order.id, { paymentMethodId }),
    onSuccess: () => {
      onClose();
      showToast(t('dispatch.order.saved'));
    },
  });

  return (
    <Sheet
      visible
      title={t('dispatch.order.payment')}
      subtitle={t('dispatch.order.title', { number: order.number })}
      onClose={onClose}
    >
      {paymentChange.error && <Banner tone="danger" message={getErrorText(paymentChange.error)} />}
      <QueryState query={callerQuery}>
        {(caller) => (
          <ListGroup>
            {caller?.paymentMethods.map((method) => (
              <ListRow
                key={method.id}
                icon={PAYMENT_ICONS[method.kind]}
                title={getPaymentTitle(t, method)}
                selected={method.id === order.paymentMethodId}
                disabled={paymentChange.isPending}
                onPress={() => paymentChange.mutate(method.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Sheet>
  );
}

import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { QueryState } from '@/components/core/QueryState';
import { Sheet } from '@/components/core/Sheet';
import type { Order } from '@/domain/contracts/order';
import { useChangePayment } from '@/hooks/orders';
import { usePaymentMethods } from '@/hooks/payment-methods';
import { useErrorText } from '@/hooks/use-error-text';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';
import { showToast } from '@/store/toast';

export function PaymentSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const methodsQuery = usePaymentMethods();
  const { mutate, isPending, error } = useChangePayment(order.id);

  function finishChange() {
    showToast(t('trips.payment.changed'));
    onClose();
  }

  return (
    <Sheet visible title={t('trips.payment.title')} onClose={onClose}>
      {error && <Banner tone="danger" message={getErrorText(error)} />}
      <QueryState query={methodsQuery}>
        {(methods) => (
          <ListGroup>
            {methods.map((method) => (
              <ListRow
                key={method.id}
                icon={PAYMENT_ICONS[method.kind]}
                title={getPaymentTitle(t, method)}
                subtitle={t(`trips.payment.hint.${method.kind}`)}
                selected={method.id === order.paymentMethodId}
                disabled={isPending}
                onPress={() => mutate(method.id, { onSuccess: finishChange })}
              />
            ))}
          </ListGroup>
        )}
      </QueryState>
    </Sheet>
  );
}

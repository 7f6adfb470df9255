import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { EmptyState } from '@/components/core/EmptyState';
import { ScrollArea } from '@/components/core/ScrollArea';
import { Column } from '@/components/core/Stack';
import type { Order } from '@/domain/contracts/order';
import { useFormat } from '@/hooks/use-format';
import { getQueueOrderPath } from '@/lib/console-paths';
import { formatPhone } from '@/lib/phone-text';
import { DetailRow } from '../DetailRow';
import { describeClass } from '../order-text';

interface PlacedOrderProps {
  order: Order;
  phone: string;
  onEndCall: () => void;
  onAnotherOrder: () => void;
}

/** What to read back to the caller. */
export function PlacedOrder({ order, phone, onEndCall, onAnotherOrder }: PlacedOrderProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();

  function continueInQueue() {
    router.navigate(getQueueOrderPath(order.id));
    onEndCall();
  }

  return (
    <ScrollArea>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t('dispatch.phoneOrder.created', { number: order.number })}
        message={t('dispatch.phoneOrder.createdHint', { phone: formatPhone(phone) })}
      >
        <Column style={styles.content}>
          <Card>
            <DetailRow
              label={describeClass(t, order)}
              value={order.scheduledAt ? formatDateTime(order.scheduledAt) : t('dispatch.queue.immediate')}
            />
            <DetailRow isTotal label={t('dispatch.order.total')} value={formatMoney(order.total)} />
          </Card>
          <Button label={t('dispatch.phoneOrder.goToOrder')} onPress={continueInQueue} />
          <Button variant="secondary" label={t('dispatch.phoneOrder.endCall')} onPress={onEndCall} />
          <Button variant="ghost" label={t('dispatch.phoneOrder.anotherOrder')} onPress={onAnotherOrder} />
        </Column>
      </EmptyState>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { width: '100%', maxWidth: 380 },
});

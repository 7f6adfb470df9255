import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/core/Button';
import { Row } from '@/components/core/Stack';
import type { Order } from '@/domain/contracts/order';
import { useOrderDraft } from '@/store/order-draft';

export function ReorderButtons({ order }: { order: Order }) {
  const { t } = useTranslation();
  const startFromOrder = useOrderDraft((state) => state.startFromOrder);

  function openBuilder(isReturn: boolean) {
    startFromOrder(order, { isReturn });
    router.push('/order/new');
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Row gap="sm" wrap>
      <Button {...buttonProps} label={t('trips.repeat')} icon="repeat" onPress={() => openBuilder(false)} />
      {order.state === 'completed' && (
        <Button
          {...buttonProps}
          label={t('trips.returnTrip')}
          icon="return-up-back"
          onPress={() => openBuilder(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 132 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, space } from '@/constants/theme';
import type { Order } from '@/domain/contracts/order';
import { itemizeEstimate, sumPriceLines } from '@/domain/fare';
import { canAmendOrder } from '@/domain/order-state';
import { listUncancelledTrips } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';
import { useShareText } from '@/hooks/use-share-text';
import { getPaymentTitle, PAYMENT_ICONS } from '@/lib/payment-text';
import { createReceiptText } from './receipt-text';
import { ReceiptLines, TotalLine } from './ReceiptLines';

/** The estimate of an open order, and the receipt of each car that has finished. */
export function PriceSection({ order, onChangePayment }: { order: Order; onChangePayment: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const shareText = useShareText();
  const { payment, tariff } = order;
  const isFinal = order.state === 'completed';
  const isDelivery = order.class === 'delivery';
  const hasSeveralCars = order.trips.length > 1;
  const billedCarCount = listUncancelledTrips(order.trips).length;
  const estimateLabel = t(order.isPriceApproved ? 'trips.price.approved' : 'trips.price.estimate');

  function getFootnote(): string {
    if (isFinal) return t('trips.receipt.notFiscal');
    if (order.reviewReasons.includes('out_of_area')) return t('trips.price.pendingApproval');
    return t('trips.price.waitingTerms', {
      minutes: tariff.freeWaitingMinutes,
      rate: formatMoney(tariff.perMin),
    });
  }

  return (
    <Section title={t(isFinal ? 'trips.receipt.title' : 'trips.price.title')}>
      <Card padded={false} testID="price-card">
        <Column gap="xl" style={styles.lines}>
          {!isFinal && (
            <ReceiptLines
              lines={itemizeEstimate(order.estimate, order.wishes, tariff.wishSurcharges)}
              total={order.estimate}
              totalLabel={hasSeveralCars ? t('trips.price.perCar') : estimateLabel}
              isDelivery={isDelivery}
            />
          )}
          {order.trips.map(
            ({ id, carNumber, receipt }) =>
              receipt && (
                <ReceiptLines
                  key={id}
                  lines={receipt}
                  total={sumPriceLines(receipt)}
                  totalLabel={hasSeveralCars ? t('trips.carNumber', { number: carNumber }) : undefined}
                  isDelivery={isDelivery}
                />
              ),
          )}
          {hasSeveralCars && (
            <TotalLine
              label={`${t('trips.total')}, ${t('trips.carCount', { count: billedCarCount })}`}
              amount={order.total}
              testID="order-total"
            />
          )}
        </Column>
        <Divider />
        <ListRow
          icon={PAYMENT_ICONS[payment.kind]}
          tone={payment.isUnavailable ? 'danger' : undefined}
          title={getPaymentTitle(t, payment)}
          subtitle={isFinal ? undefined : t(`trips.payment.hint.${payment.kind}`)}
          onPress={canAmendOrder(order.trips) ? onChangePayment : undefined}
        />
        {isFinal && (
          <>
            <Divider />
            <ListRow
              icon="share"
              tone="info"
              title={t('trips.receipt.share')}
              onPress={() => shareText(createReceiptText(order, t, formatMoney), t('trips.receipt.copied'))}
            />
          </>
        )}
      </Card>
      <Text variant="caption" color={colors.inkMuted} style={styles.footnote}>
        {getFootnote()}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  lines: { padding: space.lg },
  footnote: { paddingHorizontal: space.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { ReceiptLines } from '@/components/trips/ReceiptLines';
import { colors, space } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import { sumPriceLines } from '@/domain/fare';
import { buildReceipt } from '@/domain/receipt';
import { useFormat } from '@/hooks/use-format';
import { PAYMENT_ICONS } from '@/lib/payment-text';

export function CollectCard({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { paymentKind, delivery } = trip.order;
  // A trip finished offline is priced by the server's own rule, so the passenger need not wait for a signal.
  const lines = trip.receipt ?? buildReceipt(trip.order, trip);
  const fare = sumPriceLines(lines);
  const isPrepaid = paymentKind === 'corporate';
  const tone = isPrepaid ? 'success' : 'gold';

  return (
    <>
      <Card tone={tone} testID="collect-card" style={styles.hero}>
        <IconTile icon={PAYMENT_ICONS[paymentKind]} tone={tone} size={56} />
        <Column gap="xs">
          <Text variant={isPrepaid ? 'title' : 'heading'} align="center">
            {t(`driver.collect.${paymentKind}`)}
          </Text>
          {isPrepaid ? (
            <Text color={colors.inkSecondary} align="center">
              {t('driver.collect.corporateHint')}
            </Text>
          ) : (
            <Text variant="display" color={colors.gold} align="center" style={styles.amount}>
              {formatMoney(fare)}
            </Text>
          )}
          {!isPrepaid && trip.receipt === null && (
            <Text variant="caption" color={colors.inkSecondary} align="center">
              {t('driver.collect.provisional')}
            </Text>
          )}
        </Column>
      </Card>
      <Card>
        <ReceiptLines lines={lines} total={fare} isDelivery={delivery !== null} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: space.xxl },
  amount: { fontSize: 44, lineHeight: 52 },
});

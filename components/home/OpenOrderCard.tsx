import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { getStatusTitle, STATUS_APPEARANCES } from '@/components/tracking/status-appearance';
import { colors, space, tones } from '@/constants/theme';
import type { OrderSummary } from '@/domain/contracts/order';
import { useOrder } from '@/hooks/orders';
import { useFormat } from '@/hooks/use-format';
import { findLeadTrip, getOrderStatus } from '@/lib/order-status';
import { joinDetails } from '@/lib/text';

export function OpenOrderCard({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormat();
  const etaMinutes = findLeadTrip(useOrder(order.id).data?.trips ?? [])?.etaMin;
  const status = getOrderStatus(order);
  const trip = findLeadTrip(order.trips);
  const { icon, tone } = STATUS_APPEARANCES[status];
  const isCarShown = trip?.plate && (order.state === 'in_progress' || !order.scheduledAt);
  const captionParts = isCarShown
    ? [trip.plate, trip.car]
    : [order.scheduledAt && formatDateTime(order.scheduledAt), order.destPlace.label];

  return (
    <Card
      tone={tone}
      onPress={() => router.push(`/orders/${order.id}`)}
      style={styles.card}
      testID="open-order-card"
    >
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xxs">
        <Text variant="bodyStrong">{getStatusTitle(status, order.class, t)}</Text>
        <Text variant="caption" color={colors.inkSecondary} numberOfLines={1}>
          {joinDetails(captionParts)}
        </Text>
      </Column>
      {etaMinutes ? (
        <Text variant="bodyStrong" color={tones[tone].ink}>
          {formatDuration(etaMinutes)}
        </Text>
      ) : (
        <Icon name="chevron-forward" size={18} color={tones[tone].ink} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
});

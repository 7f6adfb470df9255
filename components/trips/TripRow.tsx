import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { getStatusTitle, STATUS_APPEARANCES } from '@/components/tracking/status-appearance';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { colors } from '@/constants/theme';
import type { OrderSummary } from '@/domain/contracts/order';
import { getPickupAt } from '@/domain/schedule';
import { useFormat } from '@/hooks/use-format';
import { getOrderStatus } from '@/lib/order-status';
import { capitalizeText, joinDetails } from '@/lib/text';
import { RouteSummary } from './RouteSummary';

export const TripRow = memo(function TripRow({ order }: { order: OrderSummary }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const status = getOrderStatus(order);
  const pickupText = formatDateTime(getPickupAt(order));
  const captionParts = [
    t(`catalog.class.${order.class}`),
    order.carCount > 1 && t('trips.carCount', { count: order.carCount }),
    t('trips.orderNumber', { number: order.number }),
  ];

  return (
    <Card onPress={() => router.push(`/orders/${order.id}`)} testID="trip-row">
      <Row>
        <Column fill gap="xxs">
          <Text variant="heading">{capitalizeText(pickupText)}</Text>
          <Text variant="caption" color={colors.inkMuted}>
            {joinDetails(captionParts)}
          </Text>
          {order.purpose === 'business' && (
            <Row gap="xs">
              <Icon name="briefcase" size={14} color={colors.gold} />
              <Text variant="captionStrong" color={colors.gold}>
                {t('trips.businessTrip')}
              </Text>
            </Row>
          )}
        </Column>
        <CarIllustration serviceClass={order.class} width={84} />
      </Row>
      <RouteSummary origin={order.originPlace} destination={order.destPlace} isCompact />
      <Row gap="sm" wrap>
        <Badge dot label={getStatusTitle(status, order.class, t)} tone={STATUS_APPEARANCES[status].tone} />

        {status !== 'cancelled' && (
          <Text variant="heading" color={colors.gold} style={styles.total}>
            {formatMoney(order.total)}
          </Text>
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  total: { marginLeft: 'auto' },
});

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Section } from '@/components/core/Section';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { colors } from '@/constants/theme';
import type { Order } from '@/domain/contracts/order';
import { getPickupAt } from '@/domain/schedule';
import { isTripActive, isTripOpen } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';
import { getQueueOrderPath } from '@/lib/console-paths';
import { joinDetails } from '@/lib/text';
import { CarLocation } from '../CarLocation';
import { CarPlateRow } from '../CarPlateRow';
import { describeClass } from '../order-text';
import { OrderProgressBadge } from '../OrderProgressBadge';

function CallerOrderCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="bodyStrong">{t('dispatch.order.number', { number: order.number })}</Text>
          <OrderProgressBadge order={order} />
        </Row>
        <Text variant="caption" color={colors.inkMuted}>
          {joinDetails([
            formatDateTime(getPickupAt(order)),
            describeClass(t, order),
            formatMoney(order.total),
          ])}
        </Text>
      </Column>
      <RouteSummary origin={order.originPlace} destination={order.destPlace} />
      {order.trips
        .filter((trip) => trip.driver && isTripOpen(trip.state))
        .map((trip) => (
          <Column key={trip.id}>
            <Divider />
            <CarPlateRow car={joinDetails([trip.driver?.name, trip.car])} plate={trip.plate} />
            {isTripActive(trip.state) && <CarLocation trip={trip} />}
          </Column>
        ))}
      <Button
        size="small"
        variant="secondary"
        label={t('dispatch.phoneOrder.openInQueue')}
        onPress={() => router.navigate(getQueueOrderPath(order.id))}
      />
    </Card>
  );
}

export function CallerOrders({ orders }: { orders: readonly Order[] }) {
  const { t } = useTranslation();
  return (
    <Section title={t('dispatch.phoneOrder.openOrders')}>
      {orders.map((order) => (
        <CallerOrderCard key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <Card>
          <Text variant="caption" color={colors.inkMuted}>
            {t('dispatch.phoneOrder.noOpenOrders')}
          </Text>
        </Card>
      )}
    </Section>
  );
}

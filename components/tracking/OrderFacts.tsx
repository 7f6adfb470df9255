import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Divider } from '@/components/core/Divider';
import { Section } from '@/components/core/Section';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { colors, space } from '@/constants/theme';
import type { Order } from '@/domain/contracts/order';
import { getPickupAt } from '@/domain/schedule';
import { useFormat } from '@/hooks/use-format';
import { formatPhone } from '@/lib/phone-text';

export function OrderFacts({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatDuration } = useFormat();
  const { delivery, rider } = order;
  const facts = [
    [order.scheduledAt ? 'pickupAt' : 'orderedAt', formatDateTime(getPickupAt(order))],
    ['class', t(`catalog.class.${order.class}`)],
    ['length', `${formatDistance(order.km)} · ≈\u00A0${formatDuration(order.minutes)}`],
    ['transferNumber', order.transferNumber],
    ['rider', rider?.name],
    ['riderPhone', rider && formatPhone(rider.phone)],
    ['recipient', delivery?.recipientName],
    ['recipientPhone', delivery && formatPhone(delivery.recipientPhone)],
    ['cargo', delivery?.cargo],
    ['costCenter', order.costCenter],
    ['note', order.note],
  ] as const;

  return (
    <Section title={t('tracking.route')}>
      <Card>
        <RouteSummary origin={order.originPlace} destination={order.destPlace} />
        <Divider />
        <Column gap="sm">
          {facts
            .filter(([, value]) => value)
            .map(([name, value]) => (
              <Row key={name} wrap justify="space-between" style={styles.fact}>
                <Text color={colors.inkMuted}>{t(`tracking.facts.${name}`)}</Text>
                <Text style={styles.value}>{value}</Text>
              </Row>
            ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  fact: { rowGap: 0, columnGap: space.lg },
  value: { flexShrink: 1 },
});

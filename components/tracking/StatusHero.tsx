import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { useLiveAnnouncement } from '@/components/core/use-live-announcement';
import { isPositionStale } from '@/components/map/map-cars';
import { colors, layout, radii, space, tones } from '@/constants/theme';
import type { OrderTracking } from '@/domain/contracts/tracking';
import { isOrderOpen } from '@/domain/order-state';
import { isTripActive } from '@/domain/trip-state';
import { useNow } from '@/hooks/use-now';
import { findLeadTrip, getOrderStatus, type OrderStatus } from '@/lib/order-status';
import { CarStateCounts } from './CarStateCounts';
import { getStatusTitle, STATUS_APPEARANCES } from './status-appearance';
import { StatusEmblem } from './StatusEmblem';
import { useStatusMessage } from './use-status-message';

const PROGRESS_STEPS: readonly OrderStatus[] = [
  'searching',
  'assigned',
  'en_route',
  'arrived',
  'on_trip',
  'done',
];

export function StatusHero({ order }: { order: OrderTracking }) {
  const { t } = useTranslation();
  const now = useNow();
  const message = useStatusMessage(order);
  const status = getOrderStatus(order);
  const trip = findLeadTrip(order.trips);
  const isStale = trip !== undefined && isTripActive(trip.state) && isPositionStale(trip, now);
  const tone = tones[STATUS_APPEARANCES[status].tone];
  const stepIndex = Math.max(0, PROGRESS_STEPS.indexOf(status));
  const title = getStatusTitle(status, order.class, t);
  useLiveAnnouncement(title);

  return (
    <LinearGradient colors={[tone.fill, colors.transparent]} style={styles.hero} testID="status-hero">
      <Row gap="lg">
        <Column fill gap="xs">
          <Text
            role="heading"
            aria-live="polite"
            variant="title"
            color={status === 'arrived' ? tone.ink : colors.ink}
            testID="order-status"
          >
            {title}
          </Text>
          <Text color={colors.inkSecondary}>{message}</Text>
        </Column>
        <StatusEmblem status={status} etaMinutes={trip?.etaMin ?? null} isStale={isStale} />
      </Row>
      {isStale && <Badge icon="sync" label={t('tracking.positionUpdating')} style={styles.badge} />}
      {isOrderOpen(order.state) && (
        <Row gap="xs">
          {PROGRESS_STEPS.map((step, index) => (
            <View key={step} style={[styles.step, index <= stepIndex && { backgroundColor: tone.ink }]} />
          ))}
        </Row>
      )}
      {order.trips.length > 1 && order.trips.some(({ driver }) => driver) && (
        <CarStateCounts trips={order.trips} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, paddingHorizontal: layout.margin, paddingTop: space.xxl, paddingBottom: space.xl },
  badge: { alignSelf: 'flex-start' },
  step: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.lineStrong },
});

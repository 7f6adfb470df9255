import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { WISH_ICONS } from '@/components/wishes/wish-icons';
import { colors } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import { getPickupAt } from '@/domain/schedule';
import { isTripActive, isTripOpen } from '@/domain/trip-state';
import { useUnreadMessageCount } from '@/hooks/messages';
import { useFormat } from '@/hooks/use-format';
import { QueueStatus } from './QueueStatus';
import { DRIVER_STATE_TONES } from './trip-display';
import { useWishChanges } from './use-wish-changes';

export const DriverTripCard = memo(function DriverTripCard({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormat();
  const unreadCount = useUnreadMessageCount(trip.id);
  const { hasChanges } = useWishChanges(trip);
  const { order, state } = trip;
  const isOpen = isTripOpen(state);
  const isUnseen = state === 'assigned' && trip.seenAt === null;
  const wishCodes = isOpen ? [...new Set(order.wishes.map(({ code }) => code))] : [];
  const activeTone = isTripActive(state) ? 'info' : undefined;

  return (
    <Card
      tone={isUnseen ? 'gold' : activeTone}
      testID="driver-trip"
      onPress={() => router.navigate(`/driver/trips/${trip.id}`)}
    >
      <Column gap="xxs">
        <Row justify="space-between" gap="xs" wrap>
          <Text variant="heading">
            {isOpen && !order.scheduledAt ? t('driver.now') : formatDateTime(getPickupAt(order))}
          </Text>
          <Badge
            dot
            tone={isUnseen ? 'gold' : DRIVER_STATE_TONES[state]}
            label={t(isUnseen ? 'driver.unseen' : `driver.states.${state}`)}
          />
        </Row>
        <Text variant="caption" color={colors.inkMuted}>
          {t('driver.orderNumber', { number: order.number })} · {t(`catalog.class.${order.class}`)}
        </Text>
      </Column>
      <RouteSummary origin={order.originPlace} destination={order.destPlace} />
      {(wishCodes.length > 0 || hasChanges || unreadCount > 0) && (
        <Row wrap gap="xs">
          {unreadCount > 0 && (
            <Badge tone="info" icon="chatbubble" label={t('driver.unreadMessages', { count: unreadCount })} />
          )}
          {hasChanges && <Badge tone="warning" icon="create" label={t('driver.wishes.changed')} />}
          {wishCodes.map((code) => (
            <Badge key={code} icon={WISH_ICONS[code]} label={t(`catalog.wish.${code}`)} />
          ))}
        </Row>
      )}
      {state !== 'cancelled' && (
        <Row justify="space-between" wrap>
          <Text variant="caption" color={colors.inkSecondary}>
            {t(`catalog.paymentKind.${order.paymentKind}`)}
          </Text>
          <Text variant="bodyStrong" color={colors.gold}>
            {formatMoney(trip.fare ?? order.estimate)}
          </Text>
        </Row>
      )}
      <QueueStatus tripId={trip.id} />
    </Card>
  );
});

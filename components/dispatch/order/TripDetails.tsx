import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Banner } from '@/components/core/Banner';
import { Button } from '@/components/core/Button';
import { Divider } from '@/components/core/Divider';
import { IconButton } from '@/components/core/IconButton';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { ContactRow } from '@/components/support/ContactRow';
import { ReceiptLines } from '@/components/trips/ReceiptLines';
import { colors, space } from '@/constants/theme';
import type { DispatchTrip } from '@/domain/contracts/dispatch-order';
import { isTripActive } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';
import { getServerNow } from '@/store/clock';
import { getNextAction, listTripActions } from '../actions/order-action';
import { CarLocation } from '../CarLocation';
import { CarPlateRow } from '../CarPlateRow';
import { describeUnmetWishes } from '../order-text';
import type { OrderSectionProps } from './order-section-props';

export function TripDetails({ order, trip, onAction }: OrderSectionProps & { trip: DispatchTrip }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { driver, nanny, handover, cancellation, receipt, fare, feedback } = trip;
  const now = getServerNow();
  const footerActionKind = order.trips.length === 1 ? getNextAction(order, now)?.kind : undefined;
  const actionKinds = listTripActions(order, trip, now).filter((kind) => kind !== footerActionKind);

  return (
    <>
      {driver && (
        <ContactRow
          caption={t('dispatch.history.roles.driver')}
          name={driver.name}
          phone={driver.phone}
          actions={
            <IconButton
              icon="chatbubble"
              label={t('chat.title')}
              onPress={() => onAction({ kind: 'chat', trip })}
            />
          }
        />
      )}
      <CarPlateRow car={trip.car} plate={trip.plate} />
      {nanny && <ContactRow caption={t('dispatch.trip.nanny')} name={nanny.name} phone={nanny.phone} />}
      {trip.state === 'assigned' && (
        <Badge
          tone={trip.seenAt ? 'success' : 'neutral'}
          icon={trip.seenAt ? 'checkmark-done' : 'hourglass'}
          label={t(trip.seenAt ? 'dispatch.trip.seen' : 'dispatch.trip.unseen')}
        />
      )}
      {describeUnmetWishes(t, order, trip.unmetWishIds).map(({ id, text }) => (
        <Badge key={id} tone="warning" icon="warning" label={text} />
      ))}
      {isTripActive(trip.state) && <CarLocation trip={trip} />}
      {handover && (
        <Banner
          tone={handover.outcome === 'handed_over' ? 'success' : 'warning'}
          message={t(`dispatch.trip.handoverReports.${handover.outcome}`, {
            time: formatTime(handover.reportedAt),
            name: handover.recipientName,
          })}
        />
      )}
      {cancellation && (
        <Text variant="caption" color={colors.inkSecondary}>
          {joinDetails([t(`dispatch.cancel.reasons.${cancellation.reason}`), cancellation.comment])}
        </Text>
      )}
      {feedback && (
        <Banner
          tone="gold"
          icon="star-filled"
          message={joinDetails([t('kit.stars', { count: feedback.stars }), feedback.comment])}
        />
      )}
      {receipt && fare !== null && (
        <>
          <Divider />
          <ReceiptLines lines={receipt} total={fare} />
        </>
      )}
      {actionKinds.length > 0 && (
        <Row wrap gap="sm">
          {actionKinds.map((kind) => (
            <Button
              key={kind}
              size="small"
              variant={kind === 'cancel' ? 'danger' : 'secondary'}
              label={t(`dispatch.trip.${kind}`)}
              onPress={() => onAction({ kind, trip })}
              style={styles.action}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.md },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { RouteSummary } from '@/components/trips/RouteSummary';
import { space } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import { isTripOpen } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';

/** What the booker wrote for the driver. */
export function TripNotes({ order: { note, transferNumber, delivery } }: Pick<DriverTrip, 'order'>) {
  const { t } = useTranslation();
  if (!note && !transferNumber && !delivery) return null;
  return (
    <ListGroup>
      {delivery && (
        <ListRow icon="cube" tone="gold" title={delivery.cargo} subtitle={t('driver.facts.cargo')} />
      )}
      {transferNumber ? (
        <ListRow
          icon="airplane"
          tone="gold"
          title={transferNumber}
          subtitle={t('driver.facts.transferNumber')}
        />
      ) : null}
      {note ? (
        <ListRow icon="document-text" tone="gold" title={note} subtitle={t('driver.facts.note')} />
      ) : null}
    </ListGroup>
  );
}

export function TripFacts({ trip: { order, state } }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatMoney } = useFormat();
  return (
    <ListGroup title={t('driver.facts.route')}>
      <View style={styles.route}>
        <RouteSummary origin={order.originPlace} destination={order.destPlace} />
      </View>
      <ListRow
        icon="speedometer"
        title={`${formatDistance(order.km)} · ≈\u00A0${formatDuration(order.minutes)}`}
      />
      {isTripOpen(state) && (
        <ListRow
          icon="wallet"
          title={t(`catalog.paymentKind.${order.paymentKind}`)}
          subtitle={t('driver.facts.estimate', { amount: formatMoney(order.estimate) })}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  route: { padding: space.lg },
});

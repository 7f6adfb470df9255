import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/core/Section';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space } from '@/constants/theme';
import type { DispatchTrip } from '@/domain/contracts/dispatch-order';
import { STATE_TONES } from '../state-tones';
import type { OrderSectionProps } from './order-section-props';
import { TripDetails } from './TripDetails';

function TripStateBadge({ trip }: { trip: DispatchTrip }) {
  const { t } = useTranslation();
  const needsAttention = trip.alerts.length > 0 || trip.unmetWishIds.length > 0;
  return (
    <Badge
      dot
      tone={needsAttention ? 'danger' : STATE_TONES[trip.state]}
      label={t(`dispatch.trip.states.${trip.state}`)}
    />
  );
}

function CollapsibleTrip({ trip, ...props }: OrderSectionProps & { trip: DispatchTrip }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t('dispatch.trip.numberedTitle', { number: trip.carNumber });
  return (
    <View role="group" aria-label={title}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.summary}>
        <View style={styles.titles}>
          <Text variant="captionStrong">{title}</Text>
          {trip.driver && !isExpanded && (
            <Text variant="caption" color={colors.inkMuted} numberOfLines={1}>
              {trip.driver.name}
            </Text>
          )}
        </View>
        <TripStateBadge trip={trip} />
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.inkMuted} />
      </Touchable>
      {isExpanded && (
        <Column style={styles.details}>
          <TripDetails {...props} trip={trip} />
        </Column>
      )}
    </View>
  );
}

export function CarsSection(props: OrderSectionProps) {
  const { t } = useTranslation();
  const { trips } = props.order;
  const [firstTrip] = trips;

  if (trips.length > 1) {
    return (
      <ListGroup title={t('dispatch.order.carCount', { count: trips.length })}>
        {trips.map((trip) => (
          <CollapsibleTrip {...props} key={trip.id} trip={trip} />
        ))}
      </ListGroup>
    );
  }
  // A single car without a driver has nothing to show beyond the order's next action.
  if (!firstTrip || firstTrip.state === 'searching') return null;
  return (
    <Section title={t('dispatch.trip.title')} action={<TripStateBadge trip={firstTrip} />}>
      <Card>
        <TripDetails {...props} trip={firstTrip} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
  },
  titles: { flex: 1 },
  details: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

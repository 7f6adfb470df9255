import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/core/Icon';
import { Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { colors, radii, space, tones } from '@/constants/theme';
import type { Order, Trip } from '@/domain/contracts/order';
import { getMoscowDate } from '@/domain/moscow-time';
import { getPickupAt } from '@/domain/schedule';
import { useFormat } from '@/hooks/use-format';
import { getWording } from './status-appearance';

const DOT_SIZE = 22;

function getSteps(order: Order, trip: Trip) {
  const steps = [
    { name: 'created', at: order.createdAt },
    { name: 'assigned', at: trip.assignedAt },
    { name: 'en_route', at: trip.enRouteAt },
    { name: 'arrived', at: trip.arrivedAt },
    { name: 'on_trip', at: trip.onTripAt },
  ] as const;
  return trip.state === 'cancelled'
    ? ([...steps.filter((step) => step.at), { name: 'cancelled', at: trip.finishedAt }] as const)
    : ([...steps, { name: 'done', at: trip.finishedAt }] as const);
}

export function TripTimeline({ order, trip }: { order: Order; trip: Trip }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const steps = getSteps(order, trip);
  const pickupDate = getMoscowDate(getPickupAt(order));

  return (
    <View role="list">
      {steps.map(({ name, at }, index) => {
        const nextStep = steps[index + 1];
        const tone = name === 'cancelled' ? tones.neutral : tones.success;
        return (
          <Row key={name} role="listitem" align="stretch">
            <View style={styles.rail}>
              <View
                style={[styles.dot, at !== null && { backgroundColor: tone.fill, borderColor: tone.line }]}
              >
                {at ? (
                  <Icon name={name === 'cancelled' ? 'close' : 'checkmark'} size={13} color={tone.ink} />
                ) : null}
              </View>
              {nextStep && (
                <View style={[styles.connector, nextStep.at !== null && styles.passedConnector]} />
              )}
            </View>
            <Text
              color={at ? colors.ink : colors.inkMuted}
              style={[styles.name, nextStep && styles.spacedName]}
            >
              {t(`tracking.${getWording(order.class)}.timeline.${name}`)}
            </Text>
            {at ? (
              <Text variant="caption" color={colors.inkMuted} align="right" tabular style={styles.time}>
                {getMoscowDate(at) === pickupDate ? formatTime(at) : formatDateTime(at)}
              </Text>
            ) : null}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.lineStrong,
  },
  connector: { flex: 1, width: 1.5, backgroundColor: colors.lineStrong },
  passedConnector: { backgroundColor: tones.success.line },
  name: { flex: 1 },
  spacedName: { paddingBottom: space.lg },
  time: { maxWidth: '45%', paddingTop: space.xxs },
});

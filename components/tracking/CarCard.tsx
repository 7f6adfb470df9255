import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { colors, radii, space, tones } from '@/constants/theme';
import type { ServiceClass } from '@/domain/enums';
import { useFormat } from '@/hooks/use-format';
import type { OrderStatus } from '@/lib/order-status';
import { joinDetails } from '@/lib/text';
import { getStatusTitle, STATUS_APPEARANCES } from './status-appearance';
import type { TrackedTrip } from './use-status-message';

interface CarCardProps {
  trip: TrackedTrip;
  status: OrderStatus;
  serviceClass: ServiceClass;
  isExpanded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** One car of a multi-car order. */
export function CarCard({ trip, status, serviceClass, isExpanded, onToggle, children }: CarCardProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { icon, tone } = STATUS_APPEARANCES[status];
  const statusText =
    trip.state === 'cancelled' ? t('catalog.tripState.cancelled') : getStatusTitle(status, serviceClass, t);
  const statusParts = [statusText, trip.etaMin && formatDuration(trip.etaMin)];

  return (
    <Card padded={false} style={isExpanded && styles.expanded} testID="car-card">
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.summary}>
        <IconTile icon={icon} tone={tone} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{t('trips.carNumber', { number: trip.carNumber })}</Text>
          <Text variant="caption" color={tones[tone].ink}>
            {joinDetails(statusParts)}
          </Text>
          {trip.driver && trip.state !== 'cancelled' && !isExpanded && (
            <Text variant="caption" color={colors.inkMuted}>{`${trip.plate} · ${trip.driver.name}`}</Text>
          )}
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={colors.inkMuted} />
      </Touchable>
      {isExpanded && <Column style={styles.details}>{children}</Column>}
    </Card>
  );
}

const styles = StyleSheet.create({
  expanded: { borderColor: tones.gold.line },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radii.lg,
  },
  details: { padding: space.lg, paddingTop: space.xs },
});

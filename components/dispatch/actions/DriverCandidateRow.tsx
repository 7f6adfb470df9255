import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { LicensePlate } from '@/components/vehicles/LicensePlate';
import { colors, space } from '@/constants/theme';
import type { DispatchOrder, DriverCandidate } from '@/domain/contracts/dispatch-order';
import { isCandidateBooked } from '@/domain/driver-ranking';
import { useFormat } from '@/hooks/use-format';
import { joinDetails } from '@/lib/text';
import { describeUnmetWishes } from '../order-text';
import { useBookingText } from './use-booking-text';

interface DriverCandidateRowProps {
  order: DispatchOrder;
  driver: DriverCandidate;
  isRecommended: boolean;
  isAssigning: boolean;
  onSelect: () => void;
}

export function isFullMatch(driver: DriverCandidate): boolean {
  return driver.isClassMatch && driver.unmetWishIds.length === 0 && !isCandidateBooked(driver);
}

export function DriverCandidateRow({
  order,
  driver,
  isRecommended,
  isAssigning,
  onSelect,
}: DriverCandidateRowProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance, formatDuration, formatNumber } = useFormat();
  const getBookingText = useBookingText();
  const { distanceKm, etaMin, conflict, nextBooking } = driver;
  const schedule = joinDetails([
    distanceKm !== null &&
      etaMin !== null &&
      t('dispatch.assign.approach', {
        distance: formatDistance(distanceKm),
        duration: formatDuration(etaMin),
      }),
    nextBooking && t('dispatch.assign.nextBooking', { time: formatDateTime(nextBooking.start) }),
  ]);

  return (
    <Column role="group" aria-label={driver.name} gap="sm" style={styles.row}>
      <Row>
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{driver.name}</Text>
          <Text variant="caption" color={colors.inkMuted}>
            {driver.car}
          </Text>
        </Column>
        <Button
          size="small"
          variant={isRecommended ? 'primary' : 'secondary'}
          label={t('dispatch.assign.select')}
          accessibilityLabel={t('dispatch.assign.selectLabel', { name: driver.name })}
          disabled={isCandidateBooked(driver)}
          loading={isAssigning}
          onPress={onSelect}
        />
      </Row>
      <Row wrap gap="sm">
        <LicensePlate plate={driver.plate} size="small" />
        {driver.isPreferred && <Badge tone="gold" icon="heart" label={t('dispatch.assign.preferred')} />}
        {isFullMatch(driver) && <Badge tone="success" icon="checkmark" label={t('dispatch.assign.fits')} />}
        {conflict && <Badge tone="danger" icon="time" label={getBookingText(conflict)} />}
        {driver.conflictingRouteNumber !== null && (
          <Badge
            tone="danger"
            icon="repeat"
            label={t('dispatch.assign.routeConflict', { number: driver.conflictingRouteNumber })}
          />
        )}
        {!driver.isClassMatch && (
          <Badge
            tone="warning"
            label={t('dispatch.lacks.class', { name: t(`catalog.class.${driver.class}`) })}
          />
        )}
        {describeUnmetWishes(t, order, driver.unmetWishIds).map(({ id, text }) => (
          <Badge key={id} tone="warning" label={text} />
        ))}
        {driver.hasActiveTrip && !conflict && <Badge tone="info" label={t('dispatch.assign.onTrip')} />}
        {!driver.isOnShift && !driver.hasActiveTrip && <Badge label={t('dispatch.assign.offShift')} />}
        {driver.rating !== null && <Badge icon="star-filled" label={formatNumber(driver.rating, 1)} />}
      </Row>
      {schedule ? (
        <Text variant="caption" color={colors.inkSecondary}>
          {schedule}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/core/Avatar';
import { Button } from '@/components/core/Button';
import { Divider } from '@/components/core/Divider';
import { Icon } from '@/components/core/Icon';
import { Column, Row } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { CarIllustration } from '@/components/vehicles/CarIllustration';
import { LicensePlate } from '@/components/vehicles/LicensePlate';
import { colors } from '@/constants/theme';
import type { ServiceClass } from '@/domain/enums';
import { useCallPhone } from '@/hooks/use-call-phone';
import { useFormat } from '@/hooks/use-format';
import type { TrackedTrip } from './use-status-message';

const NARROW_WINDOW_WIDTH = 360;

interface DriverDetailsProps {
  trip: Pick<TrackedTrip, 'driver' | 'car' | 'plate'>;
  serviceClass: ServiceClass;
  /** Shown beside the call button. */
  action?: ReactNode;
}

/** The car, its plate and its driver. Renders nothing until a driver is assigned. */
export function DriverDetails({ trip: { driver, car, plate }, serviceClass, action }: DriverDetailsProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const callPhone = useCallPhone();
  if (!driver) return null;
  const { phone } = driver;

  return (
    <Column testID="driver-details">
      <Column gap="xxs">
        <Text variant="bodyStrong">{car}</Text>
        <Row gap="sm" justify="space-between">
          {plate ? <LicensePlate plate={plate} /> : null}
          <CarIllustration serviceClass={serviceClass} width={isNarrow ? 96 : 136} />
        </Row>
      </Column>
      <Divider />
      <Row>
        <Avatar name={driver.name} />
        <Column fill gap="xxs">
          <Text variant="bodyStrong">{driver.name}</Text>
          <Row gap="xs">
            {driver.rating !== null && <Icon name="star-filled" size={13} color={colors.gold} />}
            <Text variant="caption" color={colors.inkMuted}>
              {driver.rating === null
                ? t('tracking.driver')
                : t('tracking.driverRating', { rating: formatNumber(driver.rating) })}
            </Text>
          </Row>
        </Column>
      </Row>
      {phone ? (
        <Row gap="sm">
          <Button
            label={t('common.call')}
            accessibilityLabel={t('tracking.callDriver')}
            icon="call"
            variant="secondary"
            size="small"
            onPress={() => void callPhone(phone)}
            style={styles.action}
          />
          {action && <View style={styles.action}>{action}</View>}
        </Row>
      ) : (
        action
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1 },
});

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Column } from '@/components/core/Stack';
import { Text } from '@/components/core/Text';
import { createArc } from '@/components/map/map-geometry';
import { RideMap } from '@/components/map/RideMap';
import { colors, space } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';
import { openNavigator } from '@/lib/open-navigator';
import { getPlaceSubtitle, getPlaceTitle } from '@/lib/place-text';
import { toServerTime } from '@/store/clock';
import { useLocationSharing } from '@/store/location-sharing';
import { showToast } from '@/store/toast';
import { getWordingKey, getNextStop } from './trip-display';

export function NextStopCard({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { id, order, state } = trip;
  const stop = getNextStop(trip);
  // The phone's own fix keeps the marker moving while offline.
  const fix = useLocationSharing((sharing) => sharing.lastFix);
  const cars = useMemo(
    () => (fix ? [{ ...fix, id, positionAt: toServerTime(fix.takenAtMs).toISOString() }] : []),
    [fix, id],
  );
  const isPickup = isBeforeBoarding(state);
  // Waiting starts only at the pickup, so a driver who reported the arrival early still gets directions.
  const isDriving = state !== 'arrived' || trip.waitingStartedAt === null;
  const subtitle = getPlaceSubtitle(stop, t);

  async function handleNavigate() {
    if (!(await openNavigator(stop))) showToast(t('driver.noNavigator'), 'danger');
  }

  return (
    <Card padded={false}>
      {isDriving && (
        <View style={styles.map}>
          <RideMap
            isInteractive={false}
            pickup={order.originPlace}
            destination={isPickup ? null : order.destPlace}
            routePath={isPickup ? null : order.routePath}
            route={fix && isPickup ? { path: createArc(fix, stop), isSchematic: true } : undefined}
            cars={cars}
            focus={fix ? [fix, stop] : undefined}
            focusKey={state}
          />
        </View>
      )}
      <Column style={styles.details}>
        <Column gap="xs">
          <Text variant="label" color={colors.inkMuted}>
            {t(`driver.${getWordingKey(trip)}.${isPickup ? 'pickup' : 'destination'}`)}
          </Text>
          <Text variant="title">{getPlaceTitle(stop)}</Text>
          {subtitle ? <Text color={colors.inkSecondary}>{subtitle}</Text> : null}
          {isPickup && (isDriving || order.scheduledAt !== null) && (
            <Text variant="bodyStrong" color={colors.gold}>
              {order.scheduledAt ? formatDateTime(order.scheduledAt) : t('driver.asSoonAsPossible')}
            </Text>
          )}
        </Column>
        {isDriving && (
          <Button
            label={t('driver.openNavigator')}
            icon="navigate"
            variant="secondary"
            size="small"
            onPress={handleNavigate}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 176 },
  details: { padding: space.lg },
});

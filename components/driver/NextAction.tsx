import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { Dialog } from '@/components/core/Dialog';
import { navigateBack } from '@/components/core/Header';
import { Text } from '@/components/core/Text';
import { colors } from '@/constants/theme';
import type { DriverTrip } from '@/domain/contracts/driver';
import type { DriverTripState } from '@/domain/enums';
import { getDistanceKm } from '@/domain/geometry';
import { getMinutesBetween } from '@/domain/moscow-time';
import { getNextDriverState } from '@/domain/trip-state';
import { isAtPickup } from '@/domain/waiting';
import { isHandoverDue } from '@/domain/wishes';
import { enqueueTripAction } from '@/hooks/driver';
import { useFormat } from '@/hooks/use-format';
import { playSuccessHaptic } from '@/lib/haptics';
import { getServerNow } from '@/store/clock';
import { getRecentPosition } from '@/store/location-sharing';
import { HandoverButton } from './HandoverButton';
import { getWordingKey, getNextStop, listUnconfirmedWishIds } from './trip-display';

/** The next action appears under the same finger, so a double tap would otherwise skip a state. */
const DOUBLE_TAP_GUARD_MS = 1000;
const EARLY_START_MINUTES = 180;
const STATE_ICONS = { en_route: 'car', arrived: 'location', on_trip: 'play', done: 'flag' } as const;

interface NextActionProps {
  trip: DriverTrip;
  hasOtherActiveTrip: boolean;
  onChecklistRequired: () => void;
}

export function NextAction({ trip, hasOtherActiveTrip, onChecklistRequired }: NextActionProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatDistance } = useFormat();
  const [isGuarded, setIsGuarded] = useState(false);
  const [warning, setWarning] = useState<{ title: string; message: string } | null>(null);
  const nextState = getNextDriverState(trip.state);

  useEffect(() => {
    if (!isGuarded) return;
    const timeoutId = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [isGuarded]);

  /** A state cannot be undone, so a tap that looks like a mistake needs confirmation. */
  function findWarning(state: DriverTripState) {
    const { scheduledAt } = trip.order;
    if (
      state === 'en_route' &&
      scheduledAt &&
      getMinutesBetween(getServerNow(), scheduledAt) > EARLY_START_MINUTES
    ) {
      return {
        title: t('driver.confirm.en_route'),
        message: t('driver.confirm.pickupTime', { time: formatDateTime(scheduledAt) }),
      };
    }
    const position = getRecentPosition();
    const stop = getNextStop(trip);
    if ((state !== 'arrived' && state !== 'done') || !position || isAtPickup(position, stop)) return null;
    const distance = formatDistance(getDistanceKm(position, stop));
    return { title: t(`driver.confirm.${state}`), message: t('driver.confirm.distance', { distance }) };
  }

  function advanceTrip(state: DriverTripState) {
    setWarning(null);
    setIsGuarded(true);
    playSuccessHaptic();
    enqueueTripAction(trip, { kind: 'state', state, position: getRecentPosition() });
  }

  function handlePress(state: DriverTripState) {
    if (state === 'en_route' && listUnconfirmedWishIds(trip).length > 0) return onChecklistRequired();
    const newWarning = findWarning(state);
    if (newWarning) setWarning(newWarning);
    else advanceTrip(state);
  }

  if (isHandoverDue(trip, trip.order.wishes)) return <HandoverButton trip={trip} />;
  if (!nextState) {
    return (
      <Button
        label={t('driver.backToTrips')}
        variant="secondary"
        disabled={isGuarded}
        onPress={() => navigateBack('/driver')}
      />
    );
  }

  const label = t(`driver.${getWordingKey(trip)}.${nextState}`);
  return (
    <>
      {hasOtherActiveTrip && (
        <Text variant="caption" color={colors.inkMuted} align="center">
          {t('errors.codes.driver_has_active_trip')}
        </Text>
      )}
      <Button
        testID="next-action"
        label={label}
        icon={STATE_ICONS[nextState]}
        disabled={isGuarded || hasOtherActiveTrip}
        onPress={() => handlePress(nextState)}
      />
      {warning && (
        <Dialog
          visible
          {...warning}
          confirmLabel={label}
          onConfirm={() => advanceTrip(nextState)}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}

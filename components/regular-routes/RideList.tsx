import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/core/Button';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import type { RouteRequest, RouteRide } from '@/domain/contracts/regular-routes';
import { isBeforeBoarding } from '@/domain/trip-state';
import { useSetRideSkipped } from '@/hooks/regular-routes';
import { useErrorText } from '@/hooks/use-error-text';
import { useFormat } from '@/hooks/use-format';
import { showToast } from '@/store/toast';

interface RideListProps {
  route: RouteRequest;
  onOpenOrder: (orderId: string) => void;
}

function describeRide(
  t: TFunction,
  route: RouteRequest,
  { status, failureReason, order }: RouteRide,
): string {
  if (failureReason) return t(`routes.rides.failures.${failureReason}`);
  if (!order)
    return t(`routes.rides.statuses.${status === 'skipped' || status === 'paused' ? status : 'planned'}`);
  if (order.tripState !== 'assigned' || !order.driverName) return t(`catalog.tripState.${order.tripState}`);
  const isSubstitute = route.driverId !== null && order.driverId !== route.driverId;
  return isSubstitute ? t('routes.rides.substitute', { name: order.driverName }) : order.driverName;
}

function RideRow({ route, ride, onOpenOrder }: RideListProps & { ride: RouteRide }) {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const date = useFormat().formatDay(ride.date);
  const setSkipped = useSetRideSkipped(route.id, ride.date);
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  const { order, status } = ride;
  const canRestore = status === 'skipped' || order?.tripState === 'cancelled';
  const canSkip = order ? isBeforeBoarding(order.tripState) : status === 'planned' || status === 'failed';

  function restoreRide() {
    setSkipped.mutate(false, { onError: (error) => showToast(getErrorText(error), 'danger') });
  }

  return (
    <>
      <ListRow
        testID="route-ride"
        title={date}
        subtitle={describeRide(t, route, ride)}
        chevron={false}
        onPress={order ? () => onOpenOrder(order.id) : undefined}
        actions={
          (canSkip || canRestore) && (
            <Button
              size="small"
              variant="ghost"
              label={t(canSkip ? 'routes.rides.skip' : 'routes.rides.restore')}
              accessibilityLabel={t(canSkip ? 'routes.rides.skipLabel' : 'routes.rides.restoreLabel', {
                date,
              })}
              loading={canRestore && setSkipped.isPending}
              onPress={canSkip ? () => setIsConfirmingSkip(true) : restoreRide}
            />
          )
        }
      />
      {isConfirmingSkip && (
        <ConfirmDialog
          title={t('routes.rides.skipTitle')}
          message={t('routes.rides.skipMessage', { date })}
          confirmLabel={t('routes.rides.skip')}
          onConfirm={() => setSkipped.mutateAsync(true)}
          onClose={() => setIsConfirmingSkip(false)}
        />
      )}
    </>
  );
}

export function RideList({ route, onOpenOrder }: RideListProps) {
  const { t } = useTranslation();
  if (route.rides.length === 0) return null;
  return (
    <ListGroup title={t('routes.rides.title')}>
      {route.rides.map((ride) => (
        <RideRow key={ride.date} route={route} ride={ride} onOpenOrder={onOpenOrder} />
      ))}
    </ListGroup>
  );
}

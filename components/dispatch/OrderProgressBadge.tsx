import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/core/Badge';
import type { Order, Trip } from '@/domain/contracts/order';
import { listUncancelledTrips } from '@/domain/trip-state';
import { STATE_TONES } from './state-tones';

interface OrderProgressBadgeProps {
  order: Pick<Order, 'state'> & { trips: readonly Pick<Trip, 'state' | 'driverId'>[] };
}

/** The state of an order's only car, or how many of its cars have a driver. */
export function OrderProgressBadge({ order }: OrderProgressBadgeProps) {
  const { t } = useTranslation();
  const trips = listUncancelledTrips(order.trips);
  const [firstTrip] = trips;
  if (!firstTrip || order.state === 'completed' || order.state === 'needs_dispatch') {
    return <Badge dot tone={STATE_TONES[order.state]} label={t(`catalog.orderState.${order.state}`)} />;
  }
  if (trips.length === 1)
    return (
      <Badge dot tone={STATE_TONES[firstTrip.state]} label={t(`dispatch.trip.states.${firstTrip.state}`)} />
    );

  const assignedCount = trips.filter((trip) => trip.driverId !== null).length;
  const tone = STATE_TONES[assignedCount < trips.length ? 'searching' : order.state];
  return (
    <Badge
      dot
      tone={tone}
      label={t('dispatch.queue.assignedCount', { assigned: assignedCount, total: trips.length })}
    />
  );
}

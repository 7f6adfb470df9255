import { addMinutes } from 'date-fns/addMinutes';
import { useTranslation } from 'react-i18next';
import type { Cancellation } from '@/domain/contracts/order';
import type { OrderTracking } from '@/domain/contracts/tracking';
import { useFormat } from '@/hooks/use-format';
import { findLeadTrip, getOrderStatus } from '@/lib/order-status';

export type TrackedTrip = OrderTracking['trips'][number] & { cancellation?: Cancellation | null };

/** The sentence under the status title. */
export function useStatusMessage(order: OrderTracking): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatDateTime } = useFormat();
  const status = getOrderStatus(order);
  const trip = findLeadTrip<TrackedTrip>(order.trips);
  const { scheduledAt } = order;
  const pickupText =
    scheduledAt &&
    t('tracking.message.pickupAt', { date: formatDate(scheduledAt), time: formatTime(scheduledAt) });

  switch (status) {
    case 'needs_dispatch':
    case 'booked':
    case 'searching':
      return [pickupText, t(`tracking.message.${status}`)].filter(Boolean).join('. ');
    case 'assigned':
      return pickupText ?? t('tracking.message.assigned');
    case 'en_route':
    case 'on_trip':
      if (!trip?.positionAt || trip.etaMin === null)
        return (status === 'en_route' ? order.originPlace : order.destPlace).label;
      return t(`tracking.message.${status}`, { time: formatTime(addMinutes(trip.positionAt, trip.etaMin)) });
    case 'arrived':
      return t('tracking.message.arrived', { place: order.originPlace.label });
    case 'done':
      return trip?.finishedAt ? formatDateTime(trip.finishedAt) : '';
    case 'cancelled':
      return t(`tracking.cancelReason.${trip?.cancellation?.reason ?? 'unknown'}`);
  }
}

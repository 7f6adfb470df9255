import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import type { Order } from '@/domain/contracts/order';
import { canAmendOrder } from '@/domain/order-state';
import { isTripOpen } from '@/domain/trip-state';
import { useFormat } from '@/hooks/use-format';
import { HandoverBanner } from './HandoverBanner';

/** True once every open car has a driver and none of them is the one that was asked for. */
function hasSubstituteDriver({ trips, requestedDriverId }: Order): boolean {
  if (!requestedDriverId || trips.some((trip) => trip.driverId === requestedDriverId)) return false;
  const openTrips = trips.filter((trip) => isTripOpen(trip.state));
  return openTrips.length > 0 && openTrips.every((trip) => trip.driverId !== null);
}

/** What the booker must know or act on, most urgent first. */
export function OrderAlerts({ order, onChangePayment }: { order: Order; onChangePayment: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const isBeforeDeparture = order.state === 'needs_dispatch' || canAmendOrder(order.trips);
  const reviewTexts = order.reviewReasons.map((reason) => t(`tracking.review.${reason}`));
  const cancelComment = order.trips.find((trip) => trip.cancellation?.comment)?.cancellation?.comment;

  return (
    <>
      {order.trips.map((trip) => (
        <HandoverBanner key={trip.id} trip={trip} />
      ))}
      {isBeforeDeparture && order.payment.isUnavailable && (
        <Banner
          tone="danger"
          title={t('trips.payment.unavailableTitle')}
          message={t('trips.payment.unavailable')}
          action={{ label: t('trips.payment.change'), onPress: onChangePayment }}
        />
      )}
      {isBeforeDeparture && reviewTexts.length > 0 && (
        <Banner tone="warning" icon="headset" message={reviewTexts.join(' ')} />
      )}
      {isBeforeDeparture && order.isPriceApproved && (
        <Banner
          tone="gold"
          icon="pricetag"
          title={t('tracking.approved.title', { total: formatMoney(order.total) })}
          message={t('tracking.approved.message')}
        />
      )}
      {hasSubstituteDriver(order) && (
        <Banner
          icon="swap-horizontal"
          title={t('tracking.substitute.title')}
          message={t('tracking.substitute.message')}
        />
      )}
      {cancelComment ? (
        <Banner icon="headset" title={t('tracking.cancelComment')} message={cancelComment} />
      ) : null}
    </>
  );
}

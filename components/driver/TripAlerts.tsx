import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import type { DriverTrip } from '@/domain/contracts/driver';
import { isTripOpen } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';
import { acknowledgeWishes } from '@/store/acknowledged-wishes';
import { useWishChanges } from './use-wish-changes';

function WishChangesBanner({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { newWishIds, removedCodes, hasChanges } = useWishChanges(trip);
  if (!hasChanges) return null;

  const addedCodes = [
    ...new Set(trip.order.wishes.filter(({ id }) => newWishIds.includes(id)).map(({ code }) => code)),
  ];
  const lines = (
    [
      ['added', addedCodes],
      ['removed', removedCodes],
    ] as const
  )
    .filter(([, codes]) => codes.length > 0)
    .map(([change, codes]) =>
      t(`driver.wishes.${change}`, {
        names: codes.map((code) => t(`catalog.wish.${code}`).toLowerCase()).join(', '),
      }),
    );
  return (
    <Banner
      tone="warning"
      icon="create"
      title={t('driver.wishes.changed')}
      message={lines.join('\n')}
      action={{
        label: t('driver.acknowledge'),
        onPress: () => acknowledgeWishes(trip.id, trip.order.wishes),
      }}
    />
  );
}

/** What the driver must not miss, above everything else on the trip's screen. */
export function TripAlerts({ trip }: { trip: DriverTrip }) {
  const { t } = useTranslation();
  const { handover } = trip;
  return (
    <>
      <WishChangesBanner trip={trip} />
      {handover?.outcome === 'nobody_came' && (
        <Banner
          tone="danger"
          title={t('driver.handover.nobodyCame')}
          message={t('driver.handover.stayWithChild')}
        />
      )}
      {handover?.outcome === 'handed_over' && (
        <Banner
          tone="success"
          title={t('driver.handover.handedOver')}
          message={t('driver.handover.receivedBy', { name: handover.recipientName })}
        />
      )}
      {isTripOpen(trip.state) && findWish(trip.order.wishes, 'silent') && (
        <Banner
          tone="gold"
          icon="volume-mute"
          title={t('catalog.wish.silent')}
          message={t('driver.silentRide')}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/core/Banner';
import { isPositionStale, toMapCar } from '@/components/map/map-cars';
import type { Trip } from '@/domain/contracts/order';
import { useNearestPlace } from '@/hooks/places';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { joinDetails } from '@/lib/text';

const STALENESS_CHECK_INTERVAL_MS = 10_000;

/** Says where an active trip's car is, in words that can be read to a caller. */
export function CarLocation({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatTime } = useFormat();
  const now = useNow(STALENESS_CHECK_INTERVAL_MS);
  const car = toMapCar(trip);
  const nearestPlace = useNearestPlace(car).data;
  // The previous place stays on screen while the next position is being looked up.
  const [place, setPlace] = useState(nearestPlace);
  if (nearestPlace && nearestPlace !== place) setPlace(nearestPlace);
  const isStale = isPositionStale(trip, now);

  function describeProgress(): string {
    if (trip.state === 'arrived' && trip.arrivedAt)
      return t('dispatch.location.arrived', { time: formatTime(trip.arrivedAt) });
    if (trip.etaMin === null) return t('dispatch.location.label');
    const duration = formatDuration(trip.etaMin);
    return t(trip.state === 'on_trip' ? 'dispatch.location.toDestination' : 'dispatch.location.toPickup', {
      duration,
    });
  }

  function describeSurroundings(): string {
    if (!place) return t('dispatch.location.onMap');
    if (!place.vicinity) return t('dispatch.location.near', { place: place.address });
    const { label, distanceKm } = place.vicinity;
    return t('dispatch.location.vicinity', { place: label, distance: formatDistance(distanceKm) });
  }

  function describePosition(): string {
    if (!car) return t('dispatch.location.unknown');
    return joinDetails([
      describeSurroundings(),
      isStale && car.positionAt && t('dispatch.location.stale', { time: formatTime(car.positionAt) }),
    ]);
  }

  return (
    <Banner
      icon="navigate"
      tone={isStale ? 'neutral' : 'success'}
      title={describeProgress()}
      message={describePosition()}
    />
  );
}

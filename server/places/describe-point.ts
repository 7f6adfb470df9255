import type { PointDescription } from '@/domain/contracts/places';
import type { Language } from '@/domain/enums';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import type { Executor } from '@/server/db/connection';
import { BUNDLED_PICKUP_POINTS, BUNDLED_TOWNS } from './gazetteer';
import { findNearestHouse } from './houses';
import { createPlace, joinAddress, toHousePlace, toPlace } from './named-place';
import { findBundledTown, findNearest } from './proximity';

/** A farther address would send the driver to the wrong door. */
const MAX_ADDRESS_DISTANCE_KM = 0.25;

const PIN_LABELS: Record<Language, string> = { ru: 'Точка на карте', en: 'Point on the map' };

const pickupPlaces = BUNDLED_PICKUP_POINTS.map(toPlace);
const townPlaces = BUNDLED_TOWNS.map(toPlace);

/** Names `point` after the nearest house, terminal or station. The result keeps the coordinates of `point`. */
export async function describePoint(
  executor: Executor,
  point: Coordinates,
  language: Language,
): Promise<PointDescription> {
  const house = await findNearestHouse(executor, point);
  const addresses = house ? [...pickupPlaces, toHousePlace(house, house.number, house)] : pickupPlaces;
  const nearest = findNearest(addresses, point);
  if (nearest && getDistanceKm(nearest, point) <= MAX_ADDRESS_DISTANCE_KM) return { ...nearest, ...point };

  const address = joinAddress(
    findBundledTown(point)?.name,
    `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
  );
  const reference = findNearest(addresses.concat(townPlaces), point);
  return {
    ...createPlace('pin', PIN_LABELS[language], address, point),
    vicinity: reference && {
      label: reference.label,
      distanceKm: Number(getDistanceKm(reference, point).toFixed(1)),
    },
  };
}

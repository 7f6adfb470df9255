import type { Place } from '@/domain/contracts/place';
import type { Language } from '@/domain/enums';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import type { Executor } from '@/server/db/connection';
import { BUNDLED_PICKUP_POINTS } from './gazetteer';
import { findNearestHouse } from './houses';
import { createPlace, joinAddress, toHousePlace, toPlace } from './named-place';
import { findBundledTown } from './town-finder';

/** A farther address would send the driver to the wrong door. */
const MAX_ADDRESS_DISTANCE_KM = 0.25;

const PIN_LABELS: Record<Language, string> = { ru: 'Точка на карте', en: 'Point on the map' };

/** Names `point` after the nearest house, terminal or station. The result keeps the coordinates of `point`. */
export async function describePoint(
  executor: Executor,
  point: Coordinates,
  language: Language,
): Promise<Place> {
  const house = await findNearestHouse(executor, point);
  const [nearest] = [...BUNDLED_PICKUP_POINTS, ...(house ? [house] : [])]
    .filter((candidate) => getDistanceKm(candidate, point) <= MAX_ADDRESS_DISTANCE_KM)
    .sort((first, second) => getDistanceKm(first, point) - getDistanceKm(second, point));
  if (nearest)
    return 'number' in nearest ? toHousePlace(nearest, nearest.number, point) : toPlace(nearest, point);

  const address = joinAddress(
    findBundledTown(point)?.name,
    `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
  );
  return createPlace('pin', PIN_LABELS[language], address, point);
}

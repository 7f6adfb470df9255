import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import type { NamedPlace } from '@/server/places/named-place';

/**
 * Results are ordered by the sum of these costs. Distance inside the region costs less than
 * `missingHouse`, so an exact house is first. `missingHouse` costs less than any inexact name, so the
 * street that was typed is never outranked by the same house number on a similar street.
 */
export const COSTS = {
  omittedDefaultType: 0.2,
  omittedGenericWord: 0.5,
  unmatchedFiller: 0.5,
  latinKey: 0.5,
  alias: 0.5,
  contextWord: 1,
  abbreviation: 1,
  otherLayout: 2,
  partialHouseNumber: 4,
  missingHouse: 8,
  relatedHouse: 8.1,
  prefix: 9,
  earlierHouseNumber: 9,
  omittedWord: 10,
  contextNumber: 10,
  typo: 12,
  unmatchedStreetType: 12,
};

const KIND_COSTS: Record<NamedPlace['kind'], number> = {
  airport: -7,
  terminal: -6.5,
  metro: -0.5,
  station: 0,
  street: 0,
  town: 0,
  landmark: 2,
};

/** The part of the cost that does not depend on the query text: distance and prominence. */
export function getPlaceCost(place: NamedPlace, near: Coordinates): number {
  const populationBonus = place.population ? Math.max(0, 2 * Math.log10(place.population / 1000)) : 0;
  return Math.log2(1 + getDistanceKm(near, place) / 2) + KIND_COSTS[place.kind] - populationBonus;
}

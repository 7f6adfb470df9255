import { KM_PER_LAT_DEGREE, type Coordinates } from '@/domain/geometry';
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
  unmatchedLetter: 1.5,
  otherLayout: 2,
  partialHouseNumber: 4,
  missingHouse: 8,
  relatedHouse: 8.1,
  prefix: 9,
  earlierHouseNumber: 9,
  omittedWord: 10,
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

/** At the latitude of Moscow. */
const KM_PER_LNG_DEGREE = 62.6;

export function getProminenceCost({ kind, population }: NamedPlace): number {
  return KIND_COSTS[kind] - (population ? Math.max(0, 2 * Math.log10(population / 1000)) : 0);
}

/** Planar, because it runs for every candidate and only orders them. */
export function getDistanceCost(from: Coordinates, to: Coordinates): number {
  const northKm = (to.lat - from.lat) * KM_PER_LAT_DEGREE;
  const eastKm = (to.lng - from.lng) * KM_PER_LNG_DEGREE;
  return Math.log2(1 + Math.sqrt(northKm * northKm + eastKm * eastKm) / 2);
}

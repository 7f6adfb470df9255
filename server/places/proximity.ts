import { getDistanceKm, getLongitudeScale, KM_PER_LAT_DEGREE, type Coordinates } from '@/domain/geometry';
import { BUNDLED_TOWNS } from './gazetteer';
import { createSpatialGrid } from './spatial-grid';

/** A point this far outside a town's estimated radius still takes its name. */
const OUTSKIRTS_KM = 3;

/** About 19 km for Moscow, 3 km for a town of 100,000 and 0.4 km for a village of 500. */
const estimateRadiusKm = (population: number) => 0.03 * Math.max(population, 100) ** 0.4;

export function findNearest<Item extends Coordinates>(items: Item[], point: Coordinates): Item | undefined {
  const distances = items.map((item) => getDistanceKm(item, point));
  return items[distances.indexOf(Math.min(...distances))];
}

/** Builds a lookup of the town that a point most likely belongs to, for towns with no known boundary. */
export function createTownFinder<Town extends Coordinates & { population?: number | null }>(
  towns: Town[],
): (point: Coordinates) => Town | undefined {
  const grid = createSpatialGrid<{ town: Town; radiusKm: number }>();
  for (const town of towns) {
    const radiusKm = estimateRadiusKm(town.population ?? 0);
    const latSpan = (radiusKm + OUTSKIRTS_KM) / KM_PER_LAT_DEGREE;
    const lngSpan = latSpan / Math.max(0.1, getLongitudeScale(town.lat));
    const corners = [-1, 1].map((sign) => ({
      lat: town.lat + sign * latSpan,
      lng: town.lng + sign * lngSpan,
    }));
    grid.add({ town, radiusKm }, corners);
  }

  return (point) => {
    let bestTown: Town | undefined;
    let bestScore = OUTSKIRTS_KM;
    for (const { town, radiusKm } of grid.listAt(point)) {
      // Inside the radius the score is relative, so a suburb wins over the city that surrounds it.
      const excessKm = getDistanceKm(town, point) - radiusKm;
      const score = excessKm < 0 ? excessKm / radiusKm : excessKm;
      if (score >= bestScore) continue;
      bestTown = town;
      bestScore = score;
    }
    return bestTown;
  };
}

export const findBundledTown = createTownFinder(BUNDLED_TOWNS);

import type { Coordinates } from './geometry';

type Edge = readonly [Coordinates, Coordinates];

const EDGES_PER_BAND = 4;

/**
 * Builds an even-odd containment test. `lines` may come in any order and direction, as long as they
 * join into closed rings. Edges are indexed by latitude band, so a test reads only a few of them.
 */
export function createContainmentTest(lines: readonly Coordinates[][]): (point: Coordinates) => boolean {
  const edges = lines.flatMap((line) => line.map((to, index): Edge => [line[index - 1] ?? to, to]));
  const minLat = edges.reduce((min, [, to]) => Math.min(min, to.lat), Infinity);
  const maxLat = edges.reduce((max, [, to]) => Math.max(max, to.lat), -Infinity);
  const bandHeight = (maxLat - minLat) / Math.ceil(edges.length / EDGES_PER_BAND);
  const getBandIndex = (lat: number) => Math.floor((lat - minLat) / bandHeight);

  const bands: Edge[][] = [];
  for (const edge of edges) {
    const indexes = edge.map(({ lat }) => getBandIndex(lat));
    for (let index = Math.min(...indexes); index <= Math.max(...indexes); index++) {
      (bands[index] ??= []).push(edge);
    }
  }

  return ({ lat, lng }) => {
    let isInside = false;
    for (const [from, to] of bands[getBandIndex(lat)] ?? []) {
      if (from.lat > lat === to.lat > lat) continue;
      const crossingLng = from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat);
      if (lng < crossingLng) isInside = !isInside;
    }
    return isInside;
  };
}

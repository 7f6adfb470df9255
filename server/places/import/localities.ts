import { foldCase } from '@/domain/fold-case';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import { createContainmentTest } from '@/domain/polygon';
import { BUNDLED_TOWNS } from '@/server/places/gazetteer';
import { joinAddress, MOSCOW } from '@/server/places/named-place';
import { createSpatialGrid } from '@/server/places/spatial-grid';
import { createTownFinder, findBundledTown, findNearest } from '@/server/places/proximity';
import type { OsmGeometry } from './osm-geometry';
import type { OsmElement } from './osm-reader';
import { getAliases, getName, getPopulation, isDistrict, isSettlement } from './osm-tags';
import type { NamedPlaceRecord } from './place-record';

export interface Localities {
  /** The settlements of the extract. */
  settlements: NamedPlaceRecord[];
  /** Decides by boundary, by the element's own `addr:city`, and failing both by distance. */
  findSettlement(point: Coordinates, taggedName: string | undefined): NamedPlaceRecord | undefined;
}

/** Names of smaller settlements repeat across the region, so their addresses include the district. */
const MIN_TOWN_POPULATION = 10_000;
const SAME_TOWN_RADIUS_KM = 70;
const SAME_VILLAGE_RADIUS_KM = 4;

const isTown = ({ population }: NamedPlaceRecord) => (population ?? 0) >= MIN_TOWN_POPULATION;

/** The text that precedes a street in an address. */
export function formatLocality(settlement: NamedPlaceRecord | undefined): string {
  if (!settlement) return '';
  const needsDistrict = !isTown(settlement) || settlement.locality === MOSCOW;
  return needsDistrict ? joinAddress(settlement.locality, settlement.name) : settlement.name;
}

/** A lookup of the smallest outline that contains a point. */
function createOutlineIndex<Value>(geometry: OsmGeometry) {
  const grid = createSpatialGrid<{ value: Value; extentKm: number; contains(point: Coordinates): boolean }>();
  return {
    add(element: OsmElement, value: Value) {
      const lines = geometry.getOutline(element);
      const center = geometry.getCenter(element);
      if (!lines || !center) return;
      const points = lines.flat();
      const extentKm = points.reduce((max, point) => Math.max(max, getDistanceKm(center, point)), 0);
      grid.add({ value, extentKm, contains: createContainmentTest(lines) }, points);
    },
    find: (point: Coordinates) =>
      grid
        .listAt(point)
        .filter((outline) => outline.contains(point))
        .sort((first, second) => first.extentKm - second.extentKm)[0]?.value,
  };
}

/** A lookup of the nearest settlement with a given name. */
function createNameIndex() {
  const settlementsByName = new Map<string, NamedPlaceRecord[]>();
  const listNamed = (name: string) => settlementsByName.get(foldCase(name)) ?? [];
  return {
    add: (settlement: NamedPlaceRecord) =>
      settlementsByName.set(foldCase(settlement.name), [...listNamed(settlement.name), settlement]),
    find: (name: string, point: Coordinates) =>
      findNearest(
        listNamed(name).filter(
          (other) =>
            getDistanceKm(other, point) < (isTown(other) ? SAME_TOWN_RADIUS_KM : SAME_VILLAGE_RADIUS_KM),
        ),
        point,
      ),
  };
}

export function createLocalities(geometry: OsmGeometry): Localities {
  const districts = createOutlineIndex<string | undefined>(geometry);
  for (const area of geometry.areas) {
    if (area.tags && isDistrict(area.tags)) districts.add(area, getName(area.tags));
  }

  const settlements: NamedPlaceRecord[] = [];
  const boundaries = createOutlineIndex<NamedPlaceRecord>(geometry);
  const names = createNameIndex();
  const findDuplicate = (settlement: NamedPlaceRecord) => {
    const other = names.find(settlement.name, settlement);
    if (!other) return undefined;
    const isSame =
      (isTown(settlement) && isTown(other)) || getDistanceKm(other, settlement) < SAME_VILLAGE_RADIUS_KM;
    return isSame ? other : undefined;
  };
  // A settlement is often mapped twice. Its node marks the real center, and was read after its outline.
  for (const area of [...geometry.areas].reverse()) {
    const { tags = {} } = area;
    const [name, center] = [getName(tags), geometry.getCenter(area)];
    if (!isSettlement(tags) || !name || !center) continue;
    const settlement: NamedPlaceRecord = {
      ...center,
      kind: 'town',
      name,
      locality: districts.find(center) ?? tags['addr:district'] ?? findBundledTown(center)?.locality ?? '',
      settlementKey: area.type + area.id,
      aliases: getAliases(tags),
      population: getPopulation(tags),
    };
    const duplicate = findDuplicate(settlement);
    boundaries.add(area, duplicate ?? settlement);
    if (duplicate) continue;
    settlements.push(settlement);
    names.add(settlement);
  }

  // A small extract may hold neither the center nor the boundary of its town.
  const bundledTowns = BUNDLED_TOWNS.filter((town) => {
    const duplicate = findDuplicate(town);
    if (duplicate) duplicate.population = Math.max(duplicate.population ?? 0, town.population ?? 0);
    return !duplicate;
  });
  bundledTowns.forEach(names.add);
  const findTown = createTownFinder<NamedPlaceRecord>([...settlements, ...bundledTowns]);

  return {
    settlements,
    findSettlement(point, taggedName) {
      const enclosing = boundaries.find(point);
      // Houses in Зеленоград and in the villages of New Moscow are tagged with the city as a whole.
      if (enclosing && (!taggedName || taggedName === MOSCOW || taggedName === enclosing.name))
        return enclosing;
      if (!taggedName) return findTown(point);
      return (
        names.find(taggedName, point) ?? {
          ...point,
          kind: 'town',
          name: taggedName,
          locality: districts.find(point) ?? '',
        }
      );
    },
  };
}

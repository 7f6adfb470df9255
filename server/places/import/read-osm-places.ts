import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import { BUNDLED_PLACES } from '@/server/places/gazetteer';
import { AIRPORT_RADIUS_KM, type NamedPlace } from '@/server/places/named-place';
import { createLocalities, formatLocality } from './localities';
import { OsmGeometry } from './osm-geometry';
import { createOsmReader, type OsmElement, type OsmTags, type ProgressListener } from './osm-reader';
import { getAliases, getKeywords, getName, getNamedPlaceKind, isSearchable } from './osm-tags';
import type { HouseRecord, NamedPlaceRecord, PlaceRecord } from './place-record';

type Airfield = Coordinates & { name: string };

const SAME_TERMINAL_RADIUS_KM = 0.3;
const MAX_HOUSE_NUMBER_LENGTH = 50;

const bundledAirports = BUNDLED_PLACES.filter(({ kind }) => kind === 'airport');
const bundledTerminals = BUNDLED_PLACES.filter(({ kind }) => kind === 'terminal');

function isBundled(kind: NamedPlace['kind'], point: Coordinates): boolean {
  if (kind === 'airport')
    return bundledAirports.some((other) => getDistanceKm(other, point) < AIRPORT_RADIUS_KM);
  return (
    kind === 'terminal' &&
    bundledTerminals.some((other) => getDistanceKm(other, point) < SAME_TERMINAL_RADIUS_KM)
  );
}

/** `Сокол` or `Терминал E` alone would not tell a driver where to go. */
function qualifyName(
  kind: NamedPlace['kind'],
  name: string,
  point: Coordinates,
  airfields: Airfield[],
): string {
  if (kind === 'metro') return `Метро ${name}`;
  if (kind === 'station') return /вокзал|станция|платформа/i.test(name) ? name : `Станция ${name}`;
  if (kind !== 'terminal') return name;
  const airfield = airfields.find((candidate) => getDistanceKm(candidate, point) < AIRPORT_RADIUS_KM);
  const airportName = airfield?.name.replace(/(международный )?аэропорт /i, '');
  return airportName && !name.includes(airportName)
    ? `${airportName}, ${name.replace(/^Терминал/, 'терминал')}`
    : name;
}

/** A corner building has a second address under `addr2`, and one tag can list several numbers. */
function toHouseRecords(
  tags: OsmTags,
  point: Coordinates,
  settlement: NamedPlaceRecord | undefined,
  relatedStreet: string | undefined,
): HouseRecord[] {
  const addresses = [
    [tags['addr:street'] ?? relatedStreet ?? tags['addr:place'], tags['addr:housenumber']],
    [tags['addr2:street'] ?? tags['addr:street2'], tags['addr2:housenumber'] ?? tags['addr:housenumber2']],
  ];
  return addresses.flatMap(([street, numbers]) => {
    if (!street || !numbers) return [];
    const isStreetless = street === settlement?.name;
    return numbers
      .split(';')
      .map((number) => number.trim())
      .filter((number) => number && number.length <= MAX_HOUSE_NUMBER_LENGTH)
      .map((number) => ({
        kind: 'house' as const,
        lat: point.lat,
        lng: point.lng,
        street,
        isStreetless,
        number,
        locality: isStreetless ? settlement.locality : formatLocality(settlement),
        settlementKey: settlement?.settlementKey,
        isBuilding: 'building' in tags,
      }));
  });
}

/** Streams the houses and named places of an OpenStreetMap PBF extract, in four passes over the file. */
export async function* readOsmPlaces(
  filePath: string,
  onProgress: ProgressListener,
): AsyncGenerator<PlaceRecord[]> {
  const readElements = createOsmReader(filePath, onProgress);
  const geometry = await OsmGeometry.load(readElements);
  const { settlements, findSettlement } = createLocalities(geometry);
  const airfields: Airfield[] = [...bundledAirports];
  for (const area of geometry.areas.filter(({ tags }) => tags?.aeroway === 'aerodrome')) {
    const [name, center] = [getName(area.tags ?? {}), geometry.getCenter(area)];
    if (name && center) airfields.push({ ...center, name });
  }

  function toRecords(element: OsmElement): PlaceRecord[] {
    const { tags } = element;
    const point = tags && isSearchable(tags) && geometry.getCenter(element);
    if (!point) return [];
    const settlement = findSettlement(point, tags['addr:city']);
    const houses = toHouseRecords(tags, point, settlement, geometry.getRelatedStreet(element));
    const [kind, name] = [getNamedPlaceKind(tags), getName(tags)];
    if (!kind || !name || kind === 'town' || isBundled(kind, point)) return houses;

    const namedPlace: NamedPlaceRecord = {
      ...point,
      kind,
      name: qualifyName(kind, name, point, airfields),
      locality: formatLocality(settlement),
      settlementKey: settlement?.settlementKey,
      streetAddress:
        kind === 'landmark' && houses[0] ? `${houses[0].street}, ${houses[0].number}` : undefined,
      aliases: getAliases(tags),
      keywords: getKeywords(tags),
    };
    return [...houses, namedPlace];
  }

  yield settlements;
  for await (const elements of readElements('Loading addresses', ['node', 'way', 'relation'])) {
    yield elements.filter((element) => element.tags).flatMap(toRecords);
  }
  onProgress('Replacing the previous data', 0);
}

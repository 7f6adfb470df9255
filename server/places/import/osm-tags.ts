import type { NamedPlace } from '@/server/places/named-place';
import type { OsmTags } from './osm-reader';

/** The `place` values of settlements, with the population assumed when it is not tagged. */
const DEFAULT_POPULATIONS = new Map([
  ['city', 200_000],
  ['town', 20_000],
  ['village', 800],
  ['hamlet', 100],
  ['allotments', 100],
  ['isolated_dwelling', 10],
]);
const MAX_POPULATION = 20_000_000;

const STREET_HIGHWAY =
  /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service|road)$/;
const LANDMARK_KEYS = [
  'amenity',
  'tourism',
  'shop',
  'leisure',
  'office',
  'historic',
  'healthcare',
  'building',
];
const LANDMARK_PLACE = /^(suburb|quarter|neighbourhood|square)$/;
const LANDMARK_LANDUSE = /^(residential|commercial|retail|allotments|cemetery)$/;
/** Named objects that nobody orders a car to. */
const MINOR_AMENITY =
  /^(atm|vending_machine|payment_terminal|parcel_locker|bicycle_rental|recycling|post_box)$/;
const ALIAS_KEYS = ['name', 'name:en', 'alt_name', 'short_name'];

const CATEGORY_KEYWORDS = new Map([
  ['hotel', 'гостиница отель hotel'],
  ['restaurant', 'ресторан кафе restaurant'],
  ['cafe', 'кафе ресторан cafe'],
  ['mall', 'тц трц торговый центр mall'],
  ['theatre', 'театр theatre'],
  ['cinema', 'кинотеатр cinema'],
  ['museum', 'музей museum'],
  ['hospital', 'больница клиника hospital'],
  ['stadium', 'стадион stadium'],
  ['office', 'бц бизнес центр'],
]);

export const getName = (tags: OsmTags) => (tags['name:ru'] ?? tags.name)?.trim();

export function getAliases(tags: OsmTags): string[] | undefined {
  const names = new Set(ALIAS_KEYS.flatMap((key) => tags[key]?.split(';') ?? []));
  names.delete(getName(tags) ?? '');
  return names.size > 0 ? [...names] : undefined;
}

export function getKeywords(tags: OsmTags): string | undefined {
  return LANDMARK_KEYS.map((key) => CATEGORY_KEYWORDS.get(tags[key] ?? '')).find(Boolean);
}

export const isSettlement = (tags: OsmTags) => DEFAULT_POPULATIONS.has(tags.place ?? '');

/** A region (level 4) or a municipal district (level 6). */
export const isDistrict = (tags: OsmTags) =>
  tags.boundary === 'administrative' && (tags.admin_level === '4' || tags.admin_level === '6');

export const isStreetRelation = (tags: OsmTags) => tags.type === 'associatedStreet' || tags.type === 'street';

export function getPopulation(tags: OsmTags): number {
  const population = Number.parseInt(tags.population?.replace(/\s/g, '') ?? '', 10);
  return population > 0 && population < MAX_POPULATION
    ? population
    : (DEFAULT_POPULATIONS.get(tags.place ?? '') ?? 0);
}

export function getNamedPlaceKind(tags: OsmTags): NamedPlace['kind'] | undefined {
  if (!getName(tags)) return undefined;
  if (isSettlement(tags)) return 'town';
  if (tags.aeroway === 'aerodrome') return tags.iata ? 'airport' : 'landmark';
  if (tags.aeroway === 'terminal') return 'terminal';
  if (tags.railway === 'station' || tags.railway === 'halt') {
    return tags.station === 'subway' || tags.subway === 'yes' || tags.transport === 'subway'
      ? 'metro'
      : 'station';
  }
  if (tags.building === 'train_station') return 'station';
  if (STREET_HIGHWAY.test(tags.highway ?? '')) return 'street';
  if (MINOR_AMENITY.test(tags.amenity ?? '') || tags.tourism === 'information') return undefined;
  const isLandmark =
    LANDMARK_KEYS.some((key) => key in tags) ||
    LANDMARK_PLACE.test(tags.place ?? '') ||
    LANDMARK_LANDUSE.test(tags.landuse ?? '');
  return isLandmark ? 'landmark' : undefined;
}

export const isSearchable = (tags: OsmTags) =>
  'addr:housenumber' in tags || getNamedPlaceKind(tags) !== undefined;

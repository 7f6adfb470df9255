import airports from '@/domain/data/airports.json';
import railwayStations from './data/railway-stations.json';
import townsByRegion from './data/towns.json';
import { MOSCOW, type NamedPlace } from './named-place';

type TownRow = [name: string, lat: number, lng: number, population: number];

const TOWN_ALIASES: Record<string, string[]> = {
  Москва: ['Moscow', 'Мск'],
  'Санкт-Петербург': ['Saint Petersburg', 'Петербург', 'Питер', 'СПб'],
};

/** From GeoNames (CC BY 4.0). */
export const BUNDLED_TOWNS: NamedPlace[] = Object.entries(townsByRegion).flatMap(([locality, rows]) =>
  (rows as TownRow[]).map(([name, lat, lng, population]) => ({
    kind: 'town' as const,
    name,
    locality,
    lat,
    lng,
    population,
    aliases: TOWN_ALIASES[name],
  })),
);

/** The bundled places that a car can drive up to. */
export const BUNDLED_PICKUP_POINTS: NamedPlace[] = [
  ...airports.flatMap((airport) =>
    airport.terminals.map((terminal) => ({
      ...terminal,
      kind: 'terminal' as const,
      name: `${airport.name}, ${terminal.name}`,
      locality: airport.town,
      streetAddress: `аэропорт ${airport.name}, ${terminal.name}`,
      aliases: [`${airport.code} ${terminal.name}`],
    })),
  ),
  ...railwayStations.map((station) => ({ ...station, kind: 'station' as const, locality: MOSCOW })),
];

export const BUNDLED_PLACES: NamedPlace[] = [
  ...airports.map(({ code, name, town, lat, lng }) => ({
    kind: 'airport' as const,
    name: `Аэропорт ${name}`,
    locality: town,
    aliases: [code],
    lat,
    lng,
  })),
  ...BUNDLED_PICKUP_POINTS,
  ...BUNDLED_TOWNS,
];

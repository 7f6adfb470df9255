import type { Coordinates } from '@/domain/geometry';
import type { Executor } from '@/server/db/connection';
import type { HouseNumber } from './search/house-number';

export interface HouseLookup {
  parentId: number;
  house: HouseNumber;
  /** Also return houses with the same base number, such as 15А and 15 к2 for 15. */
  includesRelated: boolean;
}

export interface FoundHouse extends Coordinates {
  number: string;
  isExact: boolean;
}

/** Returns the houses for each lookup, in one round trip. */
export async function findHouses({ client }: Executor, lookups: HouseLookup[]): Promise<FoundHouse[][]> {
  if (lookups.length === 0) return [];
  const { rows } = await client.query<FoundHouse & { position: number }>({
    name: 'find-houses',
    text: `
      SELECT lookup.position, house.*
      FROM unnest($1::bigint[], $2::integer[], $3::text[], $4::boolean[])
        WITH ORDINALITY AS lookup (parent_id, base_number, number_key, includes_related, position)
      CROSS JOIN LATERAL (
        SELECT number, lat, lng, number_key = lookup.number_key AS "isExact"
        FROM houses
        WHERE parent_id = lookup.parent_id AND base_number = lookup.base_number
          AND (lookup.includes_related OR number_key = lookup.number_key)
        ORDER BY "isExact" DESC, starts_with(number_key, lookup.number_key) DESC, length(number_key), number_key
        LIMIT 8
      ) AS house`,
    values: [
      lookups.map((lookup) => lookup.parentId),
      lookups.map((lookup) => lookup.house.baseNumber),
      lookups.map((lookup) => lookup.house.key),
      lookups.map((lookup) => lookup.includesRelated),
    ],
  });
  const housesByLookup = lookups.map((): FoundHouse[] => []);
  for (const row of rows) housesByLookup[row.position - 1]?.push(row);
  return housesByLookup;
}

export async function findNearestHouse({ client }: Executor, { lat, lng }: Coordinates) {
  const { rows } = await client.query<Coordinates & { number: string; name: string; locality: string }>({
    name: 'find-nearest-house',
    text: `
      SELECT house.number, house.lat, house.lng, parent.name, parent.locality
      FROM (
        SELECT * FROM houses ORDER BY point(lng * 0.563, lat) <-> point($2::float8 * 0.563, $1) LIMIT 1
      ) AS house
      JOIN named_places AS parent ON parent.id = house.parent_id`,
    values: [lat, lng],
  });
  return rows[0];
}

import type pg from 'pg';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import type { NamedPlace } from '@/server/places/named-place';
import { parseStoredHouseNumber } from '@/server/places/search/house-number';
import { createPlaceCollector, type PlaceCollector } from './place-collector';
import type { HouseRecord, PlaceRecord } from './place-record';

const ROWS_PER_INSERT = 5000;

function toHouseRow(collector: PlaceCollector, house: HouseRecord) {
  const { street, locality, settlementKey, number, lat, lng } = house;
  const kind = house.isStreetless ? 'town' : 'street';
  const { baseNumber, key } = parseStoredHouseNumber(number);
  return {
    parent_id: collector.addPlace({ kind, name: street, locality, settlementKey, lat, lng }),
    base_number: baseNumber,
    number_key: key,
    is_building: house.isBuilding ?? false,
    number,
    lat,
    lng,
  };
}

const toNamedPlaceRow = ({ streetAddress, ...columns }: NamedPlace) => ({
  ...columns,
  street_address: streetAddress,
});

async function insertRows(
  tx: Transaction,
  table: 'staged_houses' | 'named_places',
  rows: object[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx.client.query(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
      JSON.stringify(rows.slice(start, start + ROWS_PER_INSERT)),
    ]);
  }
}

/**
 * Replaces all imported addresses in one transaction. Searches read the previous data until it commits,
 * and any failure leaves that data unchanged.
 */
export function replacePlaces(
  pool: pg.Pool,
  batches: AsyncIterable<PlaceRecord[]> | Iterable<PlaceRecord[]>,
): Promise<{ houseCount: number; namedPlaceCount: number }> {
  return runTransaction({ pool }, async (tx) => {
    // Serializes concurrent imports without blocking readers.
    await tx.client.query('LOCK TABLE address_imports IN EXCLUSIVE MODE');
    await tx.client.query(
      'CREATE TEMPORARY TABLE staged_houses (LIKE houses, is_building boolean) ON COMMIT DROP',
    );

    const collector = createPlaceCollector();
    for await (const records of batches) {
      const houseRows = [];
      for (const record of records) {
        if (record.kind === 'house') houseRows.push(toHouseRow(collector, record));
        else collector.addPlace(record);
      }
      await insertRows(tx, 'staged_houses', houseRows);
    }
    const places = collector.listPlaces();
    if (places.length === 0) throw new Error('The input contains no addresses or named places');

    // TRUNCATE would block searches until the commit.
    await tx.client.query('DELETE FROM houses; DELETE FROM named_places; DELETE FROM address_imports');
    await insertRows(tx, 'named_places', places.map(toNamedPlaceRow));
    const { rowCount } = await tx.client.query(`
      INSERT INTO houses (parent_id, base_number, number_key, number, lat, lng)
      SELECT DISTINCT ON (parent_id, base_number, number_key) parent_id, base_number, number_key, number, lat, lng
      FROM staged_houses
      ORDER BY parent_id, base_number, number_key, is_building DESC`);
    await tx.client.query('INSERT INTO address_imports DEFAULT VALUES');
    await tx.client.query('ANALYZE houses, named_places');
    return { houseCount: rowCount ?? 0, namedPlaceCount: places.length };
  });
}

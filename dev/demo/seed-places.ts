import { readFileSync } from 'node:fs';
import path from 'node:path';
import type pg from 'pg';
import type { PlaceRecord } from '@/server/places/import/place-record';
import { replacePlaces } from '@/server/places/import/replace-places';

const CITY = 'Москва';

function readRows(fileName: string): string[][] {
  const [, ...lines] = readFileSync(path.join(__dirname, 'places', fileName), 'utf8')
    .trim()
    .split(/\r?\n/);
  return lines.map((line) => line.split(';'));
}

const toPoint = (lat?: string, lng?: string) => ({ lat: Number(lat), lng: Number(lng) });

/** The coordinates are approximate. Real addresses come from `npm run places:import`. */
export async function seedPlaces(pool: pg.Pool): Promise<void> {
  const houses = readRows('houses.csv').map(
    ([street = '', number = '', lat, lng, locality = CITY]): PlaceRecord => ({
      kind: 'house',
      street,
      number,
      locality,
      ...toPoint(lat, lng),
    }),
  );
  const metroStations = readRows('metro.csv').map(([name = '', lat, lng]): PlaceRecord => ({
    kind: 'metro',
    name,
    locality: CITY,
    ...toPoint(lat, lng),
  }));
  const landmarks = readRows('landmarks.csv').map(
    ([name = '', streetAddress, lat, lng, alias]): PlaceRecord => ({
      kind: 'landmark',
      name,
      locality: CITY,
      streetAddress: streetAddress || undefined,
      aliases: alias ? [alias] : [],
      ...toPoint(lat, lng),
    }),
  );
  await replacePlaces(pool, [[...houses, ...metroStations, ...landmarks]]);
}

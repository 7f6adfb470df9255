import { join } from 'node:path';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { placeSchema } from '@/domain/contracts/place';
import { readOsmPlaces } from '@/server/places/import/read-osm-places';
import { replacePlaces } from '@/server/places/import/replace-places';
import { PROPERTY_OPTIONS } from '@/test/domain/arbitraries';
import { setUpTemporaryDirectory } from './support/osm-map';
import { writeOsmExtract } from './support/osm-pbf';
import { buildSampleRegion, KHIMKI, PODOLSK } from './support/sample-region';
import { setUpServer } from './support/set-up-server';
import { createPassenger } from './support/users';

const directory = setUpTemporaryDirectory();
let passenger;

/** Gives the enclosing suite its own server, to which `passenger` then sends the queries. */
function setUpSearchServer() {
  const server = setUpServer();
  beforeAll(async () => {
    passenger = await createPassenger(server);
  });
  return server;
}

const searchPlaces = (q, near = {}) => passenger.api.request('GET /places/search', { query: { q, ...near } });
const findFirst = async (q, near = {}) => (await searchPlaces(q, near))[0];
const findNearest = (query) => passenger.api.request('GET /places/nearest', { query });

describe('before any import', () => {
  setUpSearchServer();

  test.each([
    ['шереметьево', 'Аэропорт Шереметьево'],
    ['Sheremetyevo airport', 'Аэропорт Шереметьево'],
    ['дом', 'Аэропорт Домодедово'],
    ['SVO D', 'Шереметьево, терминал D'],
    ['шереметьево терминал В', 'Шереметьево, терминал B'],
    ['савеловский', 'Савёловский вокзал'],
    ['protvino', 'Протвино'],
    ['Московская область Одинцово', 'Одинцово'],
    ['питер', 'Санкт-Петербург'],
  ])('"%s" finds %s', async (query, label) => {
    expect(await findFirst(query)).toMatchObject({ label });
  });

  test('an address in another region yields its town, outside the service area', async () => {
    expect(await searchPlaces('Тверь, Советская 11')).toMatchObject([
      { kind: 'town', label: 'Тверь', inServiceArea: false },
    ]);
  });

  test('a point at a terminal takes its name', async () => {
    expect(await findNearest({ lat: 55.605, lng: 37.287 })).toMatchObject({ label: 'Внуково, терминал A' });
  });

  test('a point with no address is a pin, described by its town', async () => {
    expect(await findNearest(PODOLSK)).toMatchObject({
      kind: 'pin',
      address: 'Подольск, 55.43000, 37.55000',
      vicinity: { label: 'Подольск' },
    });
  });
});

describe('after an import into the running server', () => {
  const server = setUpSearchServer();

  beforeAll(async () => {
    const filePath = join(directory, 'region.osm.pbf');
    await writeOsmExtract(filePath, buildSampleRegion());
    await replacePlaces(
      server.context.pool,
      readOsmPlaces(filePath, () => undefined),
    );
  });

  const QUERIES_BY_ADDRESS = {
    'Москва, Тверская улица, 7': [
      'Тверская 7',
      '7 ТВЕРСКАЯ УЛ',
      'тверская7',
      'ул.Тверская,д.7',
      'тверска 7',
      'тверкая 7',
      'твреская 7',
      'Moscow, Tverskaya St 7',
      'tverskaia ulitsa 7',
      'ndthcrfz 7',
      'ek/ Ndthcrfz? l/ 7',
      'ek. ndthcrfz, 7',
      '125009, Россия, г. Москва, ул. Тверская, д. 7, кв. 12',
      'Москва, вн.тер.г. муниципальный округ Тверской, ул. Тверская, д. 7',
      'Тверская 7 (вход со двора)',
    ],
    'Москва, Тверской бульвар, 7': ['Тверской б-р 7'],
    'Москва, 1-я Тверская-Ямская улица, 7': [
      '1 тверская ямская 7',
      '1-ya Tverskaya-Yamskaya 7',
      'первая тверская-ямская 7',
    ],
    'Москва, Ленинский проспект, 15': ['ленинский пр. 15'],
    'Москва, Ленинский проспект, 15 к2': [
      'Ленинский пр-т 15к2',
      'ленинский дом 15, корпус 2',
      'ленинский 15 корп.2',
      'Leninsky 15k2',
    ],
    'Москва, Ленинский проспект, 15 к2 с1': ['ленинский 15к2с1', 'Ленинский, 15, к. 2, стр. 1'],
    'Москва, Ленинский проспект, 15А': ['ленинский 15 а', 'ленинский 15-А', 'ленинский 15a'],
    'Москва, Ленинский проспект, 15/2': ['ленинский 15 / 2', 'ktybycrbq 15/2'],
    'Москва, улица Академика Королёва, 12': ['королева 12', 'ак. Королёва 12', 'Korolyova 12'],
    'Москва, улица 8 Марта, 3': ['8 марта 3', '3, улица 8-го Марта'],
    'Москва, 3-я Парковая улица, 5': ['3 парковая 5', '5 парковая 3-я'],
    'Москва, Малая Бронная улица, 18': ['М. Бронная 18', '18 м. бронная'],
    'Москва, Щёлковское шоссе, 2': ['щелковское ш. 2', 'Shchyolkovskoye shosse 2', 'schelkovskoe 2'],
    'Подольск, улица Ленина, 5': ['ленина 5 подольск', 'Московская обл., г. Подольск, ул. Ленина, 5'],
    'Озёрный округ, Грибцы, улица Ленина, 5': ['д. Грибцы, Ленина 5', 'с. Грибцы, Ленина 5'],
  };

  test.each(
    Object.entries(QUERIES_BY_ADDRESS).flatMap(([address, queries]) =>
      queries.map((query) => [query, address]),
    ),
  )('"%s" finds %s first', async (query, address) => {
    expect(await findFirst(query)).toMatchObject({ kind: 'house', address });
  });

  test.each([
    ['a building, at its center', 'тверская 7', { lat: 55.757, lng: 37.613 }],
    ['a node with two numbers', 'остоженка 3', { label: 'улица Остоженка, 3' }],
    ['the second address of a corner', 'пречистенка 2', { label: 'улица Пречистенка, 2' }],
    ['a multipolygon', 'арбат 26', { kind: 'house', lat: 55.75, lng: 37.59 }],
    ['a member of a street relation', 'мытная 4', { label: 'Мытная улица, 4' }],
    ['a house in a village without streets', 'грибцы 14', { address: 'Озёрный округ, Грибцы, 14' }],
    ['a street without houses', 'тихий', { kind: 'street', address: 'Москва, Тихий тупик' }],
    ['a metro station', 'м. сокол', { kind: 'metro', label: 'Метро Сокол' }],
    ['a railway halt', 'платформа лось', { kind: 'station', label: 'Станция Лось' }],
    ['a place typed with its address', 'кафе Самовар, Тверская 7', { label: 'Самовар' }],
    ['a named place', 'hotel golden ring', { label: 'Золотое кольцо', address: 'Москва, улица Арбат, 26' }],
  ])('finds %s', async (_element, query, expected) => {
    expect(await findFirst(query)).toMatchObject(expected);
  });

  test('an airport lists each bundled and imported terminal once', async () => {
    const { terminals } = await findFirst('шереметьево');
    expect(terminals.map(({ label }) => label)).toEqual(
      [...'BCDF'].map((letter) => `Шереметьево, терминал ${letter}`),
    );
  });

  test.each([
    ['Химки', KHIMKI],
    ['Подольск', PODOLSK],
  ])('a user in %s gets the local улица Ленина first', async (town, near) => {
    expect(await findFirst('ленина 5', near)).toMatchObject({ address: `${town}, улица Ленина, 5` });
  });

  test.each([
    ['тверская 20', 'Тверская улица', '20'],
    ['тверская 9', 'Тверская улица', '9'],
    ['большая бронная 18б', 'Большая Бронная улица', '18Б'],
    ['ленинский 15 корпус 3', 'Ленинский проспект', '15 к3'],
  ])('"%s" offers the street rather than another house', async (query, label, missingHouse) => {
    expect(await findFirst(query)).toMatchObject({ kind: 'street', label, missingHouse });
  });

  test('the buildings of a missing number follow the street', async () => {
    expect((await searchPlaces('ленинский проспект 40')).map(({ label }) => label).slice(0, 2)).toEqual([
      'Ленинский проспект',
      'Ленинский проспект, 40 к1',
    ]);
  });

  test('keeps a typed entrance', async () => {
    expect(await findFirst('Тверская 7, подъезд 3')).toMatchObject({
      label: 'Тверская улица, 7',
      entrance: '3',
    });
  });

  test('a pin takes the nearest address and keeps its own coordinates', async () => {
    const point = { lat: 55.7571, lng: 37.6138 };
    expect(await findNearest(point)).toMatchObject({ address: 'Москва, Тверская улица, 17', ...point });
  });

  test('any text yields a list of valid places', async () => {
    const unit = fc.constantFrom(...'тверская ул 127к/-.,%_\\\'"()ъ№🚕z', 'constructor', '99999999999');
    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 20 }), async (query) => {
        expect(
          placeSchema
            .array()
            .max(10)
            .safeParse(await searchPlaces(query)).success,
        ).toBe(true);
      }),
      { ...PROPERTY_OPTIONS, numRuns: 100 },
    );
  });
});

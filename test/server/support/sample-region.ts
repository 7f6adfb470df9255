import { createOsmMap } from './osm-map';

export const KHIMKI = { lat: 55.89, lng: 37.44 };
export const PODOLSK = { lat: 55.43, lng: 37.55 };

const MOSCOW_HOUSES = {
  'Тверская улица': ['7', '17', '9А'],
  '1-я Тверская-Ямская улица': ['7', '20'],
  'Тверской бульвар': ['7'],
  'Ленинский проспект': ['15', '15 к2', '15 к2 с1', '15А', '15/2', '40 к1'],
  'улица Академика Королёва': ['12'],
  'улица 8 Марта': ['3', '8'],
  '3-я Парковая улица': ['5'],
  '5-я Парковая улица': ['3'],
  'Большая Бронная улица': ['18'],
  'Малая Бронная улица': ['18'],
  'Щёлковское шоссе': ['2'],
};

/** An invented map with every kind of element that the import reads. */
export function buildSampleRegion() {
  const map = createOsmMap();
  const addBuilding = (point, tags) => map.addWay(map.addRing(point), { building: 'yes', ...tags });
  const getAddressTags = (street, number) => ({ 'addr:street': street, 'addr:housenumber': number });

  Object.entries(MOSCOW_HOUSES).forEach(([street, numbers], streetIndex) =>
    numbers.forEach((number, index) =>
      addBuilding(
        { lat: 55.757 + streetIndex / 500, lng: 37.613 + index / 1000 },
        getAddressTags(street, number),
      ),
    ),
  );
  map.addNode(
    { lat: 55.7571, lng: 37.6131 },
    { ...getAddressTags('Тверская ул.', '7'), amenity: 'cafe', name: 'Самовар' },
  );
  map.addNode(
    { lat: 55.74, lng: 37.6 },
    {
      ...getAddressTags('улица Остоженка', '1;3'),
      'addr2:street': 'улица Пречистенка',
      'addr2:housenumber': '2',
    },
  );
  map.addRelation([map.addWay(map.addRing({ lat: 55.75, lng: 37.59 }))], 'outer', {
    type: 'multipolygon',
    tourism: 'hotel',
    name: 'Золотое кольцо',
    'name:en': 'Golden Ring',
    ...getAddressTags('улица Арбат', '26'),
  });
  map.addRelation([addBuilding({ lat: 55.73, lng: 37.62 }, { 'addr:housenumber': '4' })], 'house', {
    type: 'associatedStreet',
    name: 'Мытная улица',
  });
  map.addWay(
    [37.65, 37.651, 37.652].map((lng) => map.addNode({ lat: 55.72, lng })),
    { highway: 'residential', name: 'Тихий тупик' },
  );
  map.addNode({ lat: 55.805, lng: 37.515 }, { railway: 'station', station: 'subway', name: 'Сокол' });
  map.addNode({ lat: 55.863, lng: 37.68 }, { railway: 'halt', name: 'Лось' });
  addBuilding({ lat: 55.966, lng: 37.416 }, { aeroway: 'terminal', name: 'Терминал F' });
  addBuilding({ lat: 55.9635, lng: 37.4056 }, { aeroway: 'terminal', name: 'Терминал D' });

  // The boundary reaches south of the town's center, to where Moscow would be the nearer guess.
  map.addNode(KHIMKI, { place: 'city', name: 'Химки' });
  const ring = map.addRing(KHIMKI, 0.05);
  map.addRelation([map.addWay(ring.slice(0, 3)), map.addWay(ring.slice(2).reverse())], 'outer', {
    type: 'boundary',
    place: 'city',
    name: 'Химки',
  });
  addBuilding({ lat: 55.845, lng: 37.48 }, getAddressTags('улица Ленина', '5'));
  addBuilding(PODOLSK, { ...getAddressTags('улица Ленина', '5'), 'addr:city': 'Подольск' });

  const village = { lat: 56.1, lng: 36.3 };
  map.addWay(map.addRing(village, 0.1), {
    boundary: 'administrative',
    admin_level: '6',
    name: 'Озёрный округ',
  });
  map.addNode(village, { place: 'hamlet', name: 'Грибцы' });
  addBuilding({ ...village, lng: 36.301 }, { 'addr:place': 'Грибцы', 'addr:housenumber': '14' });
  addBuilding({ ...village, lng: 36.302 }, getAddressTags('улица Ленина', '5'));
  return map.listElements();
}

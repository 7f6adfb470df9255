/** Unambiguous abbreviations and equivalents, by the word that the index holds. */
const SYNONYMS: Record<string, string> = {
  улица: 'ул ul ulitsa ulica street',
  проспект: 'просп пркт prosp prospekt prospect avenue ave',
  проезд: 'proezd proyezd',
  переулок: 'пер per pereulok lane',
  бульвар: 'бул бульв bul bulv bulvar boulevard blvd',
  шоссе: 'shosse highway hwy',
  набережная: 'наб nab embankment emb',
  площадь: 'пл pl square sq',
  тупик: 'туп tup',
  микрорайон: 'мкр мкрн mkr',
  квартал: 'кварт',
  академика: 'акад',
  аэропорт: 'airport',
  станция: 'station',
  москва: 'moscow',
  1: 'первая первый',
  2: 'вторая второй',
  3: 'третья третий',
  4: 'четвертая четвертый',
  5: 'пятая пятый',
};

export const FULL_WORDS = new Map(
  Object.entries(SYNONYMS).flatMap(([fullWord, synonyms]) =>
    synonyms.split(' ').map((synonym) => [synonym, fullWord] as const),
  ),
);

/** Abbreviations with inner punctuation, which must be expanded before the text is split into words. */
export const CONTRACTIONS = new Map([
  ['пр-т', 'проспект'],
  ['пр-кт', 'проспект'],
  ['п-т', 'проспект'],
  ['pr-t', 'проспект'],
  ['pr-kt', 'проспект'],
  ['пр-д', 'проезд'],
  ['пр-зд', 'проезд'],
  ['pr-d', 'проезд'],
  ['б-р', 'бульвар'],
  ['b-r', 'бульвар'],
  ['м-н', 'микрорайон'],
  ['мкр-н', 'микрорайон'],
  ['кв-л', 'квартал'],
  ['р-н', 'район'],
  ['а/п', 'аэропорт'],
  ['ж/д', 'жд'],
]);

const toWordSet = (text: string) => new Set(text.split(/\s+/));

export const STREET_TYPES = toWordSet(
  'улица проспект проезд переулок бульвар шоссе набережная площадь тупик аллея микрорайон квартал',
);

/** Words of a name that people leave out. */
export const GENERIC_NAME_WORDS = toWordSet(`аэропорт международный пассажирский терминал метро станция
  вокзал имени академика маршала генерала адмирала снт`);

/** Words of a query that the address data need not contain. */
export const FILLER_WORDS = toWordSet(`россия российская федерация рф г гор город пос поселок пгт рп
  дер деревня село с п д дом кор корп корпус стр строение вл им имени ст жд мо
  russia rossiya rossiia g gorod city st d dom railway`);

/** Words that mark the name of a region or district. */
export const REGION_TYPES = toWordSet(
  'область обл район округ край республика поселение вн oblast obl region district',
);

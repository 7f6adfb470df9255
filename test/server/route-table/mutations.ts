import fc from 'fast-check';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  {},
  { length: 1e9 },
  JSON.parse('{"__proto__": {"role": "dispatcher"}, "toString": 1}'),
  JSON.parse('['.repeat(500) + ']'.repeat(500)),
  Array(2000).fill(0),
];
const NUMBERS = [
  0,
  -1,
  0.5,
  1e-7,
  5e-324,
  90,
  -90,
  90.0001,
  180,
  -180,
  1e6,
  1e7,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  1 - 2 ** 53,
  1e21,
  -1e308,
];
const TEXTS = [
  ...['', ' ', 'a\0b', '\uD800', 'a\uDFFFb', '\u0001\u001B\uFFFF', '\u202Eтекст', 'İßǰ', 'a\r\nb: c'],
  ...[
    "'; DROP TABLE orders; --",
    '\\',
    '_%',
    '$1 $& {text}',
    '(?<[',
    '=1+1',
    '<b>&',
    '__proto__',
    'constructor',
  ],
  ...['%', '%00', '%ED%A0%80', '%C0%AF', 'NaN', '1e999', '9'.repeat(19), '+' + '9'.repeat(15), '٣٣٣', NIL_ID],
  ...[30, 100, 300, 1000, 1001].map((length) => 'я'.repeat(length)),
  '🚕'.repeat(15),
];
const INSTANTS = [
  '2099-12-31T23:59:59-23:59',
  '2000-01-01T00:00:00+16:00',
  `2030-01-01T00:00:00.${'1'.repeat(130)}Z`,
  '2030-02-30T25:61:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59Z',
];
const DATES = [...INSTANTS, '2030-02-30', '2000-01-01', '2099-12-31', '2030-13', '2099-12', '24:00', '23:59'];
/** Each list's cursor format, with extreme values in it. */
const CURSORS = [
  ...INSTANTS.flatMap((instant) => [`1_${instant}`, `${instant}_1_1`, `1_${instant}_${NIL_ID}`]),
  ...[-1, 2 ** 31 - 1, 2 ** 31, 2 ** 53 - 1].flatMap((number) => [
    `${number}`,
    `offset_${number}`,
    `number_${number}`,
    `2030-01-01T00:00:00Z_${number}_${number}`,
  ]),
];

function listPaths(value, path) {
  const children = typeof value === 'object' && value !== null ? Object.entries(value) : [];
  return [path, ...children.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Every replacement of one value in `request` with a bad or a generated one, shuffled by `seed`. */
export function generateMutations(request, seed) {
  const paths = Object.entries(request)
    .filter(([, part]) => part !== undefined)
    .flatMap(([name, part]) => listPaths(part, [name]).slice(name === 'body' ? 0 : 1));
  const generatedValues = fc.sample(
    fc.oneof(fc.string({ unit: 'binary' }), fc.double({ noNaN: true }), fc.jsonValue()),
    { seed, numRuns: 15 },
  );
  const values = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...DATES, ...generatedValues];
  const mutations = paths.flatMap((path) =>
    (path.at(-1) === 'cursor' ? [...CURSORS, 'a\0b', NIL_ID] : values).map((value) => ({ path, value })),
  );
  return fc.sample(fc.shuffledSubarray(mutations, { minLength: mutations.length }), { seed, numRuns: 1 })[0];
}

export function applyMutation(request, { path, value }) {
  const copy = structuredClone(request);
  path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
  return copy;
}

import { expect, test } from 'vitest';
import { getPlaceTitle } from '@/lib/place-text';

test.each([
  ['улица Арбат, 26', 'Улица Арбат,\u00A026'],
  ['Шереметьево, терминал B', 'Шереметьево, терминал\u00A0B'],
  ['Белорусский вокзал', 'Белорусский вокзал'],
])('the label "%s" is titled "%s"', (label, expectedTitle) => {
  expect(getPlaceTitle({ label })).toBe(expectedTitle);
});

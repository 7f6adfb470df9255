import { describe, expect, test } from 'vitest';
import { ERROR_STATUSES, FIELD_ERROR_CODES } from '@/domain/errors';
import { TRANSLATIONS } from '@/test/fakes/translations';

const { ru, en } = TRANSLATIONS;
const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listEntries(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value] as [string, string]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

/** Maps each key, without its plural suffix, to the placeholders that its texts use. */
function getPlaceholdersByKey(tree: object) {
  const placeholdersByKey: Record<string, Set<string>> = {};
  for (const [key, text] of listEntries(tree)) {
    const placeholders = (placeholdersByKey[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const placeholder of text.match(/\{\{(?!count\b)\w+/g) ?? []) placeholders.add(placeholder);
  }
  return placeholdersByKey;
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(ru));
});

test.each([
  ['American spelling', /favorite|color|center|meter|ized|canceled/i],
  ['an order or route number without "No."', /(order|route)\s#?\{\{\w*number/i],
])('no English text has %s', (_description, pattern) => {
  expect(listEntries(en).filter(([, text]) => pattern.test(text))).toEqual([]);
});

describe.each([
  ['ru', ru],
  ['en', en],
])('%s', (language, tree) => {
  const entries = listEntries(tree);
  const keys = entries.map(([key]) => key);

  test('every plural has all forms of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = keys.flatMap((key) =>
      pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)),
    );

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });

  test('no text is empty', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every error code has a text', () => {
    expect(Object.keys(ERROR_STATUSES).filter((code) => !(code in tree.errors.codes))).toEqual([]);
    expect(FIELD_ERROR_CODES.filter((code) => !(code in tree.errors.fields))).toEqual([]);
  });
});

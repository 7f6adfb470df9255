import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COMPANY_CODE_ALPHABET, COMPANY_CODE_LENGTH, normalizeCompanyCode } from '@/domain/company-code';
import { PROPERTY_OPTIONS } from './arbitraries';

test('case and stray spaces never change a code', () => {
  const typedCharacter = fc.record({
    character: fc.constantFrom(...COMPANY_CODE_ALPHABET),
    isLowerCase: fc.boolean(),
    separator: fc.constantFrom('', ' ', '\u00A0', '-', '\n'),
  });
  const typedCode = fc.array(typedCharacter, {
    minLength: COMPANY_CODE_LENGTH,
    maxLength: COMPANY_CODE_LENGTH,
  });

  fc.assert(
    fc.property(typedCode, (entries) => {
      const text = entries
        .map(
          ({ character, isLowerCase, separator }) =>
            separator + (isLowerCase ? character.toLowerCase() : character),
        )
        .join('');
      expect(normalizeCompanyCode(text)).toBe(entries.map(({ character }) => character).join(''));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['карета77', 'KAPETA77'],
  ['МНСУХЗ49', 'MHCYX349'],
])('the Cyrillic homoglyphs in %s are read as %s', (text, expected) => {
  expect(normalizeCompanyCode(text)).toBe(expected);
});

test.each(['', 'KARETA7', 'KARETA777', 'ЖЮЯЩ3479'])('"%s" is not a code', (text) => {
  expect(normalizeCompanyCode(text)).toBeNull();
});

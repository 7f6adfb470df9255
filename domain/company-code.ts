export const COMPANY_CODE_LENGTH = 8;

/** Omits each pair that is easy to misread: 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
export const COMPANY_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';

const CYRILLIC_HOMOGLYPHS = 'АВЕКМНОРСТУХЗ';
const LATIN_CHARACTERS = 'ABEKMHOPCTYX3';
const CODE_PATTERN = new RegExp(`^[A-Z0-9]{${COMPANY_CODE_LENGTH}}$`);

/** Returns the stored form of a typed code, or null if it is not 8 Latin letters and digits. */
export function normalizeCompanyCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[\s\u200B–—-]/g, '')
    .replace(/[А-Я]/g, (letter) => LATIN_CHARACTERS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter);
  return CODE_PATTERN.test(code) ? code : null;
}

const CYRILLIC_LETTERS = 'АВЕКМНОРСТУХ';
const LATIN_HOMOGLYPHS = 'ABEKMHOPCTYX';

const LETTER = `[${CYRILLIC_LETTERS}]`;
const STANDARD_PATTERN = new RegExp(`^(${LETTER})(\\d{3})(${LETTER}{2})(\\d{2,3})$`);
const TAXI_PATTERN = new RegExp(`^(${LETTER}{2})(\\d{3})()(\\d{2,3})$`);

export interface PlateParts {
  format: 'standard' | 'taxi';
  prefix: string;
  digits: string;
  suffix: string;
  region: string;
}

/** Converts a whole or partial plate to its stored form: upper-case Cyrillic with no separators. */
export function normalizePlate(text: string): string {
  return text
    .toUpperCase()
    .replace(/[\s|.-]/g, '')
    .replace(/RUS$/, '')
    .replace(/[A-Z]/g, (letter) => CYRILLIC_LETTERS[LATIN_HOMOGLYPHS.indexOf(letter)] ?? letter);
}

/** Splits a standard (`А123ВС777`) or taxi (`АВ12377`) plate. Returns null for any other text. */
export function parsePlate(text: string): PlateParts | null {
  const plate = normalizePlate(text);
  const match = STANDARD_PATTERN.exec(plate) ?? TAXI_PATTERN.exec(plate);
  if (!match) return null;
  const [, prefix = '', digits = '', suffix = '', region = ''] = match;
  return { format: suffix ? 'standard' : 'taxi', prefix, digits, suffix, region };
}

import { foldCase } from './fold-case';
import { extractDigits } from './phone';
import { normalizePlate } from './plate';

const MIN_PHONE_DIGITS = 4;
const MAX_ORDER_NUMBER_DIGITS = 9;

/** Each reading of a dispatcher's search text. A reading that does not apply is null. */
export interface SearchTerms {
  orderNumber: number | null;
  phoneDigits: string | null;
  plate: string | null;
  /** Lower case, with е for ё. A name matches if it contains every word. */
  nameWords: string[];
}

/** Returns null for blank text. */
export function parseSearchTerms(text: string): SearchTerms | null {
  if (text.trim() === '') return null;
  const digits = /[a-zа-яё]/i.test(text) ? '' : extractDigits(text);
  // Phones are stored with +7, so a typed trunk prefix 8 is dropped.
  const phoneDigits = digits.length > MIN_PHONE_DIGITS ? digits.replace(/^8/, '') : digits;
  return {
    orderNumber: digits.length > 0 && digits.length <= MAX_ORDER_NUMBER_DIGITS ? Number(digits) : null,
    phoneDigits: phoneDigits.length >= MIN_PHONE_DIGITS && !/[№#]/.test(text) ? phoneDigits : null,
    plate: normalizePlate(text) || null,
    nameWords: foldCase(text).trim().split(/\s+/),
  };
}

export function matchesDriver(
  terms: SearchTerms,
  driver: { name: string; phone: string; plate?: string },
): boolean {
  const name = foldCase(driver.name);
  return (
    terms.nameWords.every((word) => name.includes(word)) ||
    (terms.phoneDigits !== null && driver.phone.includes(terms.phoneDigits)) ||
    (terms.plate !== null && driver.plate !== undefined && driver.plate.includes(terms.plate))
  );
}

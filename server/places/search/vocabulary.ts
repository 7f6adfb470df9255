import { COSTS } from './costs';
import { listSingleEdits, toLatinKey } from './text';
import { FULL_WORDS } from './word-lists';

/** A half-open range of indexes into the sorted spellings, all matching a query term at `cost`. */
export interface SpellingRange {
  start: number;
  end: number;
  cost: number;
}

/** Keeps Latin keys apart from words that are written in Latin letters. */
export const LATIN_KEY_PREFIX = '~';

const MAX_ABBREVIATION_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_TYPO_LENGTH = 6;
const MAX_TYPO_LENGTH = 30;

/** Cyrillic letters that are typed for the Latin letter of an airport terminal. */
const LATIN_LOOKALIKES = new Map([
  ['в', 'b'],
  ['с', 'c'],
]);

function findLowerBound(spellings: string[], text: string): number {
  let [low, high] = [0, spellings.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((spellings[middle] ?? '') < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Finds the spellings that `term` stands for: whole, abbreviated, unfinished, romanized or mistyped. */
export function matchTerm(spellings: string[], term: string, allowsTypo: boolean): SpellingRange[] {
  const ranges: SpellingRange[] = [];
  const addRanges = (text: string, cost: number, prefixCost?: number) => {
    const start = findLowerBound(spellings, text);
    if (!spellings[start]?.startsWith(text)) return;
    // Several words can share a Latin key.
    if (spellings[start] === text) ranges.push({ start, end: findLowerBound(spellings, `${text}\0`), cost });
    if (prefixCost === undefined) return;
    ranges.push({ start, end: findLowerBound(spellings, `${text}\uffff`), cost: cost + prefixCost });
  };

  if (/^\d/.test(term)) {
    addRanges(term, 0);
    return ranges;
  }

  const latinKey = toLatinKey(term);
  const prefixCost = term.length <= MAX_ABBREVIATION_LENGTH ? COSTS.abbreviation : COSTS.prefix;
  addRanges(term, 0, prefixCost);
  const isLatin = /^[a-z]/.test(term);
  // A short Cyrillic prefix is too ambiguous as a Latin key: `я` and `а` share one.
  const allowsKeyPrefix = isLatin || latinKey.length > MIN_TYPO_LENGTH;
  if (latinKey)
    addRanges(LATIN_KEY_PREFIX + latinKey, COSTS.latinKey, allowsKeyPrefix ? prefixCost : undefined);
  // Informal romanizations write ж as j.
  if (term.includes('j'))
    addRanges(LATIN_KEY_PREFIX + toLatinKey(term.replaceAll('j', 'zh')), COSTS.latinKey, prefixCost);
  const synonym = FULL_WORDS.get(term) ?? LATIN_LOOKALIKES.get(term);
  if (synonym) addRanges(synonym, 0);

  if (allowsTypo && !synonym && term.length >= MIN_TYPO_LENGTH && term.length <= MAX_TYPO_LENGTH) {
    const typoPrefixCost =
      term.length >= MIN_PREFIX_TYPO_LENGTH && ranges.length === 0 ? COSTS.prefix : undefined;
    const keyEdits = isLatin ? listSingleEdits(latinKey).map((edit) => LATIN_KEY_PREFIX + edit) : [];
    for (const edit of [...listSingleEdits(term), ...keyEdits]) addRanges(edit, COSTS.typo, typoPrefixCost);
  }
  return ranges.sort((first, second) => first.cost - second.cost);
}

import { COSTS } from './costs';
import { toLatinKey } from './text';
import { FILLER_WORDS, FULL_WORDS, STREET_TYPES } from './word-lists';

/** A half-open range of indexes into the sorted spellings. */
interface IndexRange {
  start: number;
  end: number;
}

/** Spellings that match a query term at `cost`. */
export interface SpellingRange extends IndexRange {
  cost: number;
}

/** Keeps Latin keys apart from words that are written in Latin letters. */
export const LATIN_KEY_PREFIX = '~';

const MAX_ABBREVIATION_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;
const MIN_PREFIX_TYPO_LENGTH = 6;

const CYRILLIC_ALPHABET = 'абвгдежзийклмнопрстуфхцчшщъыьэюя';
const LATIN_ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

/** Cyrillic letters that are typed for the Latin letter of an airport terminal. */
const LATIN_LOOKALIKES = new Map([
  ['в', 'b'],
  ['с', 'c'],
]);

function findLowerBound(spellings: string[], text: string, start: number, end: number): number {
  while (start < end) {
    const middle = (start + end) >>> 1;
    if (spellings[middle]! < text) start = middle + 1;
    else end = middle;
  }
  return start;
}

function findPrefixRange(spellings: string[], prefix: string, bounds: IndexRange): IndexRange | null {
  const start = findLowerBound(spellings, prefix, bounds.start, bounds.end);
  if (!spellings[start]?.startsWith(prefix)) return null;
  return { start, end: findLowerBound(spellings, `${prefix}\uffff`, start, bounds.end) };
}

/** The results of one deletion, transposition, insertion or substitution at the start of `text`. */
function listLeadingEdits(text: string, alphabet: string): string[] {
  const edits = [text.slice(1), text.charAt(1) + text.charAt(0) + text.slice(2)];
  for (const letter of alphabet) edits.push(letter + text, letter + text.slice(1));
  return edits.filter((edit) => edit !== text);
}

/** Finds the spellings that `term` stands for: whole, abbreviated, unfinished, romanized or mistyped. */
export function matchTerm(spellings: string[], term: string, allowsTypo: boolean): SpellingRange[] {
  const fullRange = { start: 0, end: spellings.length };
  const ranges: SpellingRange[] = [];
  const addRanges = (text: string, cost: number, prefixCost?: number, bounds = fullRange) => {
    const range = findPrefixRange(spellings, text, bounds);
    if (!range) return;
    const { start, end } = range;
    // Several words can share a Latin key.
    const exactEnd = findLowerBound(spellings, `${text}\0`, start, end);
    if (exactEnd > start) ranges.push({ start, end: exactEnd, cost });
    if (prefixCost !== undefined && end > exactEnd)
      ranges.push({ start: exactEnd, end, cost: cost + prefixCost });
  };

  if (/^\d/.test(term)) {
    addRanges(term, 0);
    return ranges;
  }

  const isLatin = /^[a-z]/.test(term);
  const prefixCost = term.length <= MAX_ABBREVIATION_LENGTH ? COSTS.abbreviation : COSTS.prefix;
  addRanges(term, 0, prefixCost);
  // Informal romanizations write ж as j.
  for (const key of new Set([term, term.replaceAll('j', 'zh')].map(toLatinKey))) {
    // A Cyrillic term meets a Latin name only by sound, which for a prefix is no better than a typo.
    const soundPrefixCost = key.length > MIN_TYPO_LENGTH ? COSTS.typo : undefined;
    if (key) addRanges(LATIN_KEY_PREFIX + key, COSTS.latinKey, isLatin ? prefixCost : soundPrefixCost);
  }
  const synonym = FULL_WORDS.get(term) ?? LATIN_LOOKALIKES.get(term);
  if (synonym) addRanges(synonym, 0);

  const isKnownWord = synonym !== undefined || STREET_TYPES.has(term) || FILLER_WORDS.has(term);
  if (allowsTypo && !isKnownWord && term.length >= MIN_TYPO_LENGTH) {
    const typoPrefixCost =
      term.length >= MIN_PREFIX_TYPO_LENGTH && ranges.length === 0 ? COSTS.prefix : undefined;
    for (const text of isLatin ? [term, LATIN_KEY_PREFIX + toLatinKey(term)] : [term]) {
      for (let position = 0; position <= text.length; position++) {
        const head = text.slice(0, position);
        const bounds = findPrefixRange(spellings, head, fullRange);
        if (!bounds) break;
        const tails = listLeadingEdits(text.slice(position), isLatin ? LATIN_ALPHABET : CYRILLIC_ALPHABET);
        for (const tail of tails) addRanges(head + tail, COSTS.typo, typoPrefixCost, bounds);
      }
    }
  }
  return ranges.sort((first, second) => first.cost - second.cost);
}

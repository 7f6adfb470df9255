import { ICAO_DOC_9303, translate } from 'iuliia';
import { CONTRACTIONS, FULL_WORDS } from './word-lists';

// A bare `е` is a house letter, so it marks an ordinal only after a hyphen.
const ORDINAL_SUFFIX =
  /(\d)(?:-?(?:а?я|[ыио]?й|ья|[оь]е|о?го|ти|a?[yij]a|[oiy]?[yij]|st|nd|rd|th|go)|-е)(?![\p{L}\d])/gu;

/** Follows an ordinal number in normalized text, so that it is not read as a house number. */
const ORDINAL_MARK = '°';

/** Lower-cases the text and unifies ё, dashes, ordinals and contractions. Punctuation is kept. */
export function normalizeText(text: string): string {
  return text
    .replaceAll('№', ' ')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Script=Latin}+/gu, (word) => word.normalize('NFD'))
    .replace(/[\p{M}\p{Cf}'`’ʹʺʼ·]/gu, '')
    .replaceAll('ё', 'е')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s*[/\\]\s*/g, '/')
    .replace(/\p{L}+[-/]\p{L}+/gu, (word) => CONTRACTIONS.get(word) ?? word)
    .replace(ORDINAL_SUFFIX, `$1${ORDINAL_MARK}`);
}

export function splitWords(normalizedText: string): string[] {
  return normalizedText.match(/\p{L}+|\d+/gu) ?? [];
}

/** The words of a stored name, with abbreviations expanded. */
export function splitNameWords(name: string): string[] {
  return splitWords(normalizeText(name)).map((word) => FULL_WORDS.get(word) ?? word);
}

/** Reduces a word to a Latin form that the common romanizations of Russian agree on. */
export function toLatinKey(word: string): string {
  return translate(word.replace(/[ъь]/g, ''), ICAO_DOC_9303)
    .replace(/shch|sch|shh/g, 'sh')
    .replace(/k+h/g, 'h')
    .replace(/ts|tc|tz|cz/g, 'c')
    .replaceAll('x', 'ks')
    .replaceAll('w', 'v')
    .replace(/[ijy]+/g, 'i')
    .replaceAll('io', 'e')
    .replace(/i(?=[aeu])/g, '');
}

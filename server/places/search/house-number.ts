import { normalizeText } from './text';

export interface HouseNumber {
  /** The leading integer, which 15, 15А and 15 к2 share. */
  baseNumber: number;
  /** The canonical spelling, such as `15А/3 к2 с1`. Equal keys mean the same house. */
  key: string;
}

const LETTER = '(?:[а-я]|zh|[a-z])';
const NUMBER = `\\d{1,5}(?:[ -]?${LETTER}|[а-я]{2})??`;
const SUFFIX_VALUE = `(?:\\d{1,4}(?: ?${LETTER})??|${LETTER})(?:[/-](?:\\d{1,4}|${LETTER}))?`;

const HOUSE_PATTERN = new RegExp(
  '^(?:(?:дом|д|dom|d|house|корпус|корп|к|(?<plot>домовладение|владение|двлд|влд|вл|в|domovladeniy?e|vladeniy?e|vl)) ?)?' +
    `(?<number>${NUMBER}(?:[/-]${NUMBER}){0,3})` +
    `(?: ?(?:корпус|корп|кор|к|korpus|korp|k) ?(?<block>${SUFFIX_VALUE}))?` +
    `(?: ?(?:строение|стр|с|stro[yj]?eni[yj]?e|str|s|c|building|bldg|bld) ?(?<building>${SUFFIX_VALUE}))?` +
    `(?: ?(?:сооружение|соор) ?(?<structure>${SUFFIX_VALUE}))?$`,
);

/** Transliterations, and the look-alike `c`. */
const CYRILLIC_LETTERS: Record<string, string> = {
  a: 'а',
  b: 'б',
  v: 'в',
  g: 'г',
  d: 'д',
  e: 'е',
  zh: 'ж',
  i: 'и',
  k: 'к',
  l: 'л',
  m: 'м',
  s: 'с',
  c: 'с',
};

function formatPart(prefix: string, value: string | undefined): string {
  if (!value) return '';
  const canonicalValue = value
    .replace(/ |-(?=\p{L})/gu, '')
    .replaceAll('-', '/')
    .replace(/zh|[a-z]/g, (letter) => CYRILLIC_LETTERS[letter] ?? letter);
  return prefix + canonicalValue.toUpperCase();
}

/** Splits normalized text at spaces and punctuation, but not inside `15/2` or `15-а`. */
export function splitChunks(normalizedText: string): string[] {
  return normalizedText.match(/[\p{L}\d°]+(?:[/-][\p{L}\d°]+)*/gu) ?? [];
}

/** Returns null unless all of `chunks` spell one house number. */
export function parseHouseChunks(chunks: string[]): HouseNumber | null {
  const parts = HOUSE_PATTERN.exec(chunks.join(' '))?.groups;
  if (!parts?.number) return null;
  return {
    baseNumber: Number.parseInt(parts.number, 10),
    key:
      formatPart(parts.plot ? 'вл' : '', parts.number) +
      formatPart(' к', parts.block) +
      formatPart(' с', parts.building) +
      formatPart(' соор', parts.structure),
  };
}

/** Parses a number from address data. An irregular one is still listed under its first integer. */
export function parseStoredHouseNumber(text: string): HouseNumber {
  const chunks = splitChunks(normalizeText(text));
  return (
    parseHouseChunks(chunks) ?? { baseNumber: Number(/\d{1,5}/.exec(text)?.[0] ?? 0), key: chunks.join(' ') }
  );
}

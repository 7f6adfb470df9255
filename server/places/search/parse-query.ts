import russianLayout from 'convert-layout/ru.js';
import { COSTS } from './costs';
import { parseHouseChunks, splitChunks, type HouseNumber } from './house-number';
import { normalizeText, splitWords } from './text';
import { FILLER_WORDS, FULL_WORDS, REGION_TYPES, STREET_TYPES } from './word-lists';

export interface QueryTerm {
  text: string;
  /** The cost of a place that lacks this term. Infinity if the term is required. */
  unmatchedCost: number;
}

/** One reading of a query. In `8 Марта 15` either number may be the house. */
export interface Interpretation {
  terms: QueryTerm[];
  house: HouseNumber | null;
  entrance: string | undefined;
  cost: number;
}

const MAX_HOUSE_CHUNK_COUNT = 9;
const MAX_HOUSE_SPAN_COUNT = 6;
const MAX_TERM_COUNT = 20;

const POSTCODE = /(?<!\d)\d{6}(?!\d)/g;
const ENTRANCE = /(?<!\p{L})(?:подъезд|под|entrance)[ .]*(\d{1,3})|(\d{1,3})° подъезд/u;
const APARTMENT =
  /(?<!\p{L})(?:квартира|кв|офис|оф|этаж|эт|помещение|помещ|пом|apt|office)[ .]*\d[^\s,]*|\d+°? этаж/gu;
const ADJECTIVE = /(?:ая|ий|ый|ое|ой|[yij]a|moscow)$/;

/** The region and district in a pasted address, which the address data does not hold. */
function findRegionWords(text: string): Set<string> {
  const segments = text.split(',').map(splitWords);
  return new Set(
    segments.flatMap((words) => {
      if (!words.some((word) => REGION_TYPES.has(word)) && words.slice(0, 2).join() !== 'г,о') return [];
      if (segments.length > 2) return words;
      return words.filter(
        (word, index) =>
          REGION_TYPES.has(word) || (REGION_TYPES.has(words[index + 1] ?? '') && ADJECTIVE.test(word)),
      );
    }),
  );
}

function toTerms(chunks: string[], regionWords: Set<string>): QueryTerm[] {
  const terms = splitWords(chunks.join(' ')).map((text) => {
    // `д` abbreviates дом, but is also an initial and the letter of a terminal.
    if (text.length === 1 && FILLER_WORDS.has(text)) return { text, unmatchedCost: COSTS.unmatchedLetter };
    if (FILLER_WORDS.has(text) || regionWords.has(text))
      return { text, unmatchedCost: COSTS.unmatchedFiller };
    const isStreetType = STREET_TYPES.has(FULL_WORDS.get(text) ?? text);
    return { text, unmatchedCost: isStreetType ? COSTS.unmatchedStreetType : Infinity };
  });
  // In `Набережная улица` or `дом` (a prefix of Домодедово) the optional words are the name itself.
  const maxCost = Math.max(...terms.map((term) => term.unmatchedCost));
  return terms.map((term) => (term.unmatchedCost === maxCost ? { ...term, unmatchedCost: Infinity } : term));
}

/** Every run of chunks that spells a house number. The last and longest one is the cheapest. */
function findHouseSpans(chunks: string[]) {
  const spans: { start: number; end: number; house: HouseNumber; cost: number }[] = [];
  for (let start = 0; start < chunks.length;) {
    let longestEnd: number | undefined;
    for (let end = Math.min(chunks.length, start + MAX_HOUSE_CHUNK_COUNT); end > start; end--) {
      const house = parseHouseChunks(chunks.slice(start, end));
      if (!house) continue;
      longestEnd ??= end;
      spans.push({ start, end, house, cost: end === longestEnd ? 0 : COSTS.partialHouseNumber });
    }
    start = longestEnd ?? start + 1;
  }
  const lastStart = spans.at(-1)?.start;
  return spans
    .map((span) =>
      span.start === lastStart ? span : { ...span, cost: span.cost + COSTS.earlierHouseNumber },
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, MAX_HOUSE_SPAN_COUNT);
}

function interpretText(rawText: string, baseCost: number): Interpretation[] {
  const normalizedText = normalizeText(rawText);
  const entranceMatch = ENTRANCE.exec(normalizedText);
  const text = normalizedText
    .replace(ENTRANCE, ' ')
    .replace(APARTMENT, ' ')
    .replace(POSTCODE, ' ')
    .replace(/(?<=\d.*)\(.*?\)/g, ' ')
    .replace(/(\p{L}{3})(?=\d)/gu, '$1 ');
  const chunks = splitChunks(text);
  const regionWords = findRegionWords(text);

  return [{ start: 0, end: 0, house: null, cost: 0 }, ...findHouseSpans(chunks)]
    .map(({ start, end, house, cost }) => ({
      terms: toTerms([...chunks.slice(0, start), ...chunks.slice(end)], regionWords),
      house,
      entrance: entranceMatch?.[1] ?? entranceMatch?.[2],
      cost: baseCost + cost,
    }))
    .filter(({ terms }) => terms.length > 0 && terms.length <= MAX_TERM_COUNT);
}

/** The texts that the same keys produce in the other keyboard layout. */
function switchLayout(query: string): string[] {
  if (!/[a-z]/i.test(query)) return [russianLayout.toEn(query)];
  return [
    query.replace(/(?<=\d)\/(?=\d)|(.)/g, (match, key?: string) => (key ? russianLayout.fromEn(key) : match)),
    // A comma or period at the end of a word may be punctuation rather than б or ю.
    query.replace(/[.,](?![a-z])|\/|(.)/gi, (match, key?: string) =>
      key ? russianLayout.fromEn(key) : match,
    ),
  ];
}

export function parseQuery(query: string): Interpretation[] {
  return [...new Set([query, ...switchLayout(query)])].flatMap((text) =>
    interpretText(text, text === query ? 0 : COSTS.otherLayout),
  );
}

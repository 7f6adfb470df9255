import { setImmediate } from 'node:timers/promises';
import { getDistanceKm, MOSCOW_CENTER } from '@/domain/geometry';
import { AIRPORT_RADIUS_KM, type NamedPlace } from '@/server/places/named-place';
import { COSTS, getPlaceCost } from './costs';
import { normalizeText, splitWords, toLatinKey } from './text';
import { LATIN_KEY_PREFIX } from './vocabulary';
import { FULL_WORDS, GENERIC_NAME_WORDS, STREET_TYPES } from './word-lists';

export interface IndexedWord {
  /** The indexes in `PlaceIndex.spellings` of the word and of its Latin key. */
  spellingIndex: number;
  latinKeyIndex: number;
  /** The cost of a query that leaves this word of a name out. */
  omissionCost: number;
  /** The cost of matching this word outside the name. */
  contextCost: number;
  /** Posting lists, with the most prominent and central places first. */
  nameEntries: IndexEntry[];
  contextEntries: IndexEntry[];
}

/** One name of one place. */
export interface IndexEntry {
  place: NamedPlace;
  /** The words of the name, followed by those of the locality, address and keywords. */
  words: IndexedWord[];
  nameWordCount: number;
  isAlias: boolean;
}

export interface PlaceIndex {
  /** Sorted by code unit. `words` is parallel to it. */
  spellings: string[];
  words: IndexedWord[];
  terminals: NamedPlace[];
}

const PLACES_PER_TICK = 1000;
/** Matching keeps an entry's matched words in a 32-bit mask. */
const MAX_ENTRY_WORD_COUNT = 30;

const KIND_KEYWORDS: Partial<Record<NamedPlace['kind'], string>> = {
  airport: 'аэропорт',
  terminal: 'аэропорт терминал',
  station: 'станция вокзал платформа',
  metro: 'станция метро',
};

function getOmissionCost(text: string): number {
  if (text === 'улица') return COSTS.omittedDefaultType;
  const isGeneric = STREET_TYPES.has(text) || GENERIC_NAME_WORDS.has(text) || /^\p{L}$/u.test(text);
  return isGeneric ? COSTS.omittedGenericWord : COSTS.omittedWord;
}

export function splitNameWords(name: string): string[] {
  return splitWords(normalizeText(name)).map((word) => FULL_WORDS.get(word) ?? word);
}

/** Builds an inverted index of `places`, yielding to the event loop as it goes. */
export async function buildPlaceIndex(places: NamedPlace[]): Promise<PlaceIndex> {
  const wordsByText = new Map<string, IndexedWord>();
  const spellings: { text: string; word: IndexedWord }[] = [];
  const getWord = (text: string): IndexedWord => {
    let word = wordsByText.get(text);
    if (word) return word;
    word = {
      spellingIndex: 0,
      latinKeyIndex: 0,
      omissionCost: getOmissionCost(text),
      contextCost: /^\d/.test(text) ? COSTS.contextNumber : COSTS.contextWord,
      nameEntries: [],
      contextEntries: [],
    };
    wordsByText.set(text, word);
    spellings.push({ text, word }, { text: LATIN_KEY_PREFIX + toLatinKey(text), word });
    return word;
  };

  const rankedPlaces = places
    .map((place) => ({ place, cost: getPlaceCost(place, MOSCOW_CENTER) }))
    .sort((first, second) => first.cost - second.cost);
  for (const [rank, { place }] of rankedPlaces.entries()) {
    if (rank % PLACES_PER_TICK === 0) await setImmediate();
    const context = [place.locality, place.streetAddress, place.keywords, KIND_KEYWORDS[place.kind]].join(
      ' ',
    );
    const contextWords = [...new Set(splitNameWords(context))].map(getWord);
    for (const name of [place.name, ...(place.aliases ?? [])]) {
      const nameWords = splitNameWords(name).slice(0, MAX_ENTRY_WORD_COUNT).map(getWord);
      const words = nameWords.concat(contextWords).slice(0, MAX_ENTRY_WORD_COUNT);
      const entry = { place, words, nameWordCount: nameWords.length, isAlias: name !== place.name };
      for (const word of nameWords) word.nameEntries.push(entry);
      for (const word of contextWords) word.contextEntries.push(entry);
    }
  }

  spellings.sort((first, second) => (first.text < second.text ? -1 : Number(first.text > second.text)));
  for (const [index, { text, word }] of spellings.entries()) {
    word[text.startsWith(LATIN_KEY_PREFIX) ? 'latinKeyIndex' : 'spellingIndex'] = index;
  }
  return {
    spellings: spellings.map(({ text }) => text),
    words: spellings.map(({ word }) => word),
    terminals: places.filter((place) => place.kind === 'terminal'),
  };
}

export function listTerminals(index: PlaceIndex, airport: NamedPlace): NamedPlace[] {
  return index.terminals.filter((terminal) => getDistanceKm(airport, terminal) < AIRPORT_RADIUS_KM);
}

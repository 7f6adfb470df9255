import { setImmediate } from 'node:timers/promises';
import { getDistanceKm, MOSCOW_CENTER } from '@/domain/geometry';
import { AIRPORT_RADIUS_KM, type NamedPlace } from '@/server/places/named-place';
import { COSTS, getDistanceCost, getProminenceCost } from './costs';
import { packLists, type PackedLists } from './packed-lists';
import { splitNameWords, toLatinKey } from './text';
import { LATIN_KEY_PREFIX } from './vocabulary';
import { GENERIC_NAME_WORDS, STREET_TYPES } from './word-lists';

/**
 * An inverted index. An entry is one name of one place, and entry ids run from the most prominent and
 * central place to the least. The columns are typed arrays because a query can scan thousands of entries.
 */
export interface PlaceIndex {
  /** Every word and its Latin key, sorted by code unit. */
  spellings: string[];
  /** Entry ids by spelling index. A context word is a word of the locality, address or keywords. */
  namePostings: PackedLists;
  contextPostings: PackedLists;
  /** Columns by word id. */
  words: { spellingIndexes: Uint32Array; latinKeyIndexes: Uint32Array; omissionCosts: Float64Array };
  /** Columns by entry id. */
  entries: {
    places: NamedPlace[];
    /** The words of the name, followed by the context words. */
    wordIds: PackedLists;
    nameWordCounts: Uint8Array;
    /** 1 for a street or a town. */
    canHaveHouses: Uint8Array;
    lats: Float64Array;
    lngs: Float64Array;
    prominenceCosts: Float64Array;
  };
  terminals: NamedPlace[];
}

interface Word {
  id: number;
  latinKey: string;
  nameEntryIds: number[];
  contextEntryIds: number[];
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

/** The cost of a query that leaves this word of a name out. */
function getOmissionCost(text: string): number {
  if (text === 'улица') return COSTS.omittedDefaultType;
  const isGeneric = STREET_TYPES.has(text) || GENERIC_NAME_WORDS.has(text) || /^\p{L}$/u.test(text);
  return isGeneric ? COSTS.omittedGenericWord : COSTS.omittedWord;
}

async function tokenizePlaces(places: NamedPlace[]) {
  const wordsByText = new Map<string, Word>();
  const getWord = (text: string): Word => {
    const word = wordsByText.get(text) ?? {
      id: wordsByText.size,
      latinKey: LATIN_KEY_PREFIX + toLatinKey(text),
      nameEntryIds: [],
      contextEntryIds: [],
    };
    wordsByText.set(text, word);
    return word;
  };

  const rankedPlaces = places
    .map((place) => ({ place, cost: getProminenceCost(place) + getDistanceCost(place, MOSCOW_CENTER) }))
    .sort((first, second) => first.cost - second.cost);
  const entries = [];
  for (const [rank, { place }] of rankedPlaces.entries()) {
    if (rank % PLACES_PER_TICK === 0) await setImmediate();
    // House numbers are left out: they would make every number a frequent word.
    const street = place.streetAddress?.replace(/, \d.*/, '');
    const context = [place.locality, street, place.keywords, KIND_KEYWORDS[place.kind]];
    const contextWords = [...new Set(splitNameWords(context.join(' ')))].map(getWord);
    for (const name of [place.name, ...(place.aliases ?? [])]) {
      const nameWords = splitNameWords(name).slice(0, MAX_ENTRY_WORD_COUNT).map(getWord);
      for (const word of nameWords) word.nameEntryIds.push(entries.length);
      for (const word of contextWords) word.contextEntryIds.push(entries.length);
      entries.push({
        place,
        wordIds: [...nameWords, ...contextWords].slice(0, MAX_ENTRY_WORD_COUNT).map(({ id }) => id),
        nameWordCount: nameWords.length,
        prominenceCost: getProminenceCost(place) + (name === place.name ? 0 : COSTS.alias),
      });
    }
  }
  return { wordsByText, entries };
}

/** Yields to the event loop as it goes, because a server rebuilds the index while serving requests. */
export async function buildPlaceIndex(places: NamedPlace[]): Promise<PlaceIndex> {
  const { wordsByText, entries } = await tokenizePlaces(places);
  const spellings = [...wordsByText]
    .flatMap(([text, word]) => [
      { text, word },
      { text: word.latinKey, word },
    ])
    .sort((first, second) => (first.text < second.text ? -1 : Number(first.text > second.text)));
  await setImmediate();

  const spellingIndexes = new Uint32Array(wordsByText.size);
  const latinKeyIndexes = new Uint32Array(wordsByText.size);
  spellings.forEach(({ text, word }, index) => {
    (text === word.latinKey ? latinKeyIndexes : spellingIndexes)[word.id] = index;
  });
  return {
    spellings: spellings.map(({ text }) => text),
    namePostings: packLists(spellings.map(({ word }) => word.nameEntryIds)),
    contextPostings: packLists(spellings.map(({ word }) => word.contextEntryIds)),
    words: {
      spellingIndexes,
      latinKeyIndexes,
      omissionCosts: Float64Array.from(wordsByText.keys(), getOmissionCost),
    },
    entries: {
      places: entries.map(({ place }) => place),
      wordIds: packLists(entries.map(({ wordIds }) => wordIds)),
      nameWordCounts: Uint8Array.from(entries, ({ nameWordCount }) => nameWordCount),
      canHaveHouses: Uint8Array.from(entries, ({ place }) =>
        Number(place.kind === 'street' || place.kind === 'town'),
      ),
      lats: Float64Array.from(entries, ({ place }) => place.lat),
      lngs: Float64Array.from(entries, ({ place }) => place.lng),
      prominenceCosts: Float64Array.from(entries, ({ prominenceCost }) => prominenceCost),
    },
    terminals: places.filter((place) => place.kind === 'terminal'),
  };
}

export function listTerminals(index: PlaceIndex, airport: NamedPlace): NamedPlace[] {
  return index.terminals.filter((terminal) => getDistanceKm(airport, terminal) < AIRPORT_RADIUS_KM);
}

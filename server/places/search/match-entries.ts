import { COSTS } from './costs';
import { sliceLists } from './packed-lists';
import type { PlaceIndex } from './place-index';
import type { SpellingRange } from './vocabulary';

export interface MatchedTerm {
  /** Cheapest first. */
  ranges: SpellingRange[];
  unmatchedCost: number;
}

/** Bounds the work for a vague query such as `ул`, which then sees only the more prominent entries. */
const MAX_CANDIDATE_COUNT = 5000;

const countValues = (lists: Uint32Array[]) => lists.reduce((count, list) => count + list.length, 0);

/** The ids of the entries that contain the rarest required term. */
export function findCandidates(index: PlaceIndex, terms: MatchedTerm[], hasHouse: boolean): number[] {
  // Some term must match the name, so a single term cannot be a context word.
  const postings = terms.length > 1 ? [index.namePostings, index.contextPostings] : [index.namePostings];
  const [rarestLists = []] = terms
    .filter((term) => term.unmatchedCost === Infinity)
    .map(({ ranges }) =>
      ranges.flatMap(({ start, end }) => postings.map((lists) => sliceLists(lists, start, end))),
    )
    .sort((first, second) => countValues(first) - countValues(second));
  if (countValues(rarestLists) === 0) return [];

  const { canHaveHouses } = index.entries;
  const entryCount = canHaveHouses.length;
  const isAdded = new Uint8Array(entryCount);
  const entryIds: number[] = [];
  for (const list of rarestLists) {
    // Every street of one name is kept, because the user may be next to any of them.
    const maxEntryId = hasHouse ? Infinity : (entryCount * MAX_CANDIDATE_COUNT) / list.length;
    for (const entryId of list) {
      if (entryId > maxEntryId || isAdded[entryId] || (hasHouse && !canHaveHouses[entryId])) continue;
      isAdded[entryId] = 1;
      entryIds.push(entryId);
    }
  }
  return entryIds;
}

function getWordCost({ words }: PlaceIndex, wordId: number, ranges: SpellingRange[]): number {
  const spellingIndex = words.spellingIndexes[wordId]!;
  const latinKeyIndex = words.latinKeyIndexes[wordId]!;
  for (const { start, end, cost } of ranges) {
    if (spellingIndex >= start && spellingIndex < end) return cost;
    if (latinKeyIndex >= start && latinKeyIndex < end) return cost;
  }
  return Infinity;
}

/** Pairs each term with a different word of the entry. Infinity if a required term or the name is unmatched. */
export function getTextCost(index: PlaceIndex, entryId: number, terms: MatchedTerm[]): number {
  const { offsets, values: wordIds } = index.entries.wordIds;
  const offset = offsets[entryId]!;
  const wordCount = offsets[entryId + 1]! - offset;
  const nameWordCount = index.entries.nameWordCounts[entryId]!;

  let totalCost = 0;
  let matchedMask = 0;
  for (const { ranges, unmatchedCost } of terms) {
    let bestCost = unmatchedCost;
    let bestBit = 0;
    for (let position = 0; position < wordCount; position++) {
      if (matchedMask & (1 << position)) continue;
      const cost =
        getWordCost(index, wordIds[offset + position]!, ranges) +
        (position < nameWordCount ? 0 : COSTS.contextWord);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestBit = 1 << position;
    }
    if (bestCost === Infinity) return Infinity;
    totalCost += bestCost;
    matchedMask |= bestBit;
  }

  if ((matchedMask & ((1 << nameWordCount) - 1)) === 0) return Infinity;
  for (let position = 0; position < nameWordCount; position++) {
    if (!(matchedMask & (1 << position)))
      totalCost += index.words.omissionCosts[wordIds[offset + position]!]!;
  }
  return totalCost;
}

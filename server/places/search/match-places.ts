import type { Coordinates } from '@/domain/geometry';
import type { NamedPlace } from '@/server/places/named-place';
import { COSTS, getPlaceCost } from './costs';
import type { Interpretation, QueryTerm } from './parse-query';
import type { IndexedWord, IndexEntry, PlaceIndex } from './place-index';
import { matchTerm, type SpellingRange } from './vocabulary';

export interface PlaceMatch {
  place: NamedPlace;
  interpretation: Interpretation;
  textCost: number;
  /** `textCost` plus the cost of distance and prominence. */
  cost: number;
}

type MatchedTerm = QueryTerm & { ranges: SpellingRange[] };

/** Bounds the work for a vague query such as `ул`, which then sees only the head of each posting list. */
const MAX_CANDIDATE_COUNT = 8000;

function getWordCost({ spellingIndex, latinKeyIndex }: IndexedWord, ranges: SpellingRange[]): number {
  for (const { start, end, cost } of ranges) {
    if ((spellingIndex >= start && spellingIndex < end) || (latinKeyIndex >= start && latinKeyIndex < end))
      return cost;
  }
  return Infinity;
}

/** Pairs each term with a different word of the entry. Infinity if a required term or the name is unmatched. */
function getTextCost({ words, nameWordCount, isAlias }: IndexEntry, terms: MatchedTerm[]): number {
  let totalCost = isAlias ? COSTS.alias : 0;
  let matchedMask = 0;
  for (const { ranges, unmatchedCost } of terms) {
    let bestCost = unmatchedCost;
    let bestBit = 0;
    for (let index = 0, word = words[0]; word; word = words[++index]) {
      if (matchedMask & (1 << index)) continue;
      const cost = getWordCost(word, ranges) + (index < nameWordCount ? 0 : word.contextCost);
      if (cost >= bestCost) continue;
      bestCost = cost;
      bestBit = 1 << index;
    }
    if (bestCost === Infinity) return Infinity;
    totalCost += bestCost;
    matchedMask |= bestBit;
  }
  if ((matchedMask & ((1 << nameWordCount) - 1)) === 0) return Infinity;
  for (let index = 0; index < nameWordCount; index++) {
    if (!(matchedMask & (1 << index))) totalCost += words[index]?.omissionCost ?? 0;
  }
  return totalCost;
}

/** The posting lists of the words that match `term`, or null if they hold `maxCount` entries or more. */
function collectPostings(index: PlaceIndex, term: MatchedTerm, includesContext: boolean, maxCount: number) {
  const lists = new Set<IndexEntry[]>();
  let count = 0;
  for (const { start, end } of term.ranges) {
    for (const { nameEntries, contextEntries } of index.words.slice(start, end)) {
      if (lists.has(nameEntries)) continue;
      lists.add(nameEntries);
      if (includesContext) lists.add(contextEntries);
      count += nameEntries.length + (includesContext ? contextEntries.length : 0);
      if (count >= maxCount) return null;
    }
  }
  return { lists, count };
}

/** The entries that contain the rarest required term. */
function findCandidates(index: PlaceIndex, terms: MatchedTerm[]): IndexEntry[][] {
  let rarest = { lists: new Set<IndexEntry[]>(), count: Infinity };
  for (const term of terms) {
    if (term.unmatchedCost !== Infinity) continue;
    if (term.ranges.length === 0) return [];
    rarest = collectPostings(index, term, terms.length > 1, rarest.count) ?? rarest;
  }
  const fraction = MAX_CANDIDATE_COUNT / rarest.count;
  return [...rarest.lists].map((entries) =>
    fraction < 1 ? entries.slice(0, Math.ceil(entries.length * fraction)) : entries,
  );
}

function collectMatches(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
  allowsTypo: boolean,
): PlaceMatch[] {
  const texts = new Set(interpretations.flatMap(({ terms }) => terms.map((term) => term.text)));
  const rangesByText = new Map(
    [...texts].map((text) => [text, matchTerm(index.spellings, text, allowsTypo)]),
  );

  const matches: PlaceMatch[] = [];
  for (const interpretation of interpretations) {
    // Longer terms choose their word first, so that `б` cannot take the word that `бронная` needs.
    const terms = interpretation.terms
      .map(({ text, unmatchedCost }) => ({ text, unmatchedCost, ranges: rangesByText.get(text) ?? [] }))
      .sort((first, second) => second.text.length - first.text.length);
    for (const entries of findCandidates(index, terms)) {
      for (const entry of entries) {
        const { place } = entry;
        if (interpretation.house && place.kind !== 'street' && place.kind !== 'town') continue;
        const textCost = interpretation.cost + getTextCost(entry, terms);
        if (textCost === Infinity) continue;
        matches.push({ place, interpretation, textCost, cost: textCost + getPlaceCost(place, near) });
      }
    }
  }
  return matches;
}

/** Returns the `limit` cheapest matches, cheapest first. Typos are tried only if nothing matches well. */
export function matchPlaces(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
  limit: number,
): PlaceMatch[] {
  let matches = collectMatches(index, interpretations, near, false);
  if (!matches.some((match) => match.textCost < COSTS.typo)) {
    matches = collectMatches(index, interpretations, near, true);
  }
  const maxCost = Float64Array.from(matches.map((match) => match.cost)).sort()[limit] ?? Infinity;
  return matches
    .filter((match) => match.cost <= maxCost)
    .sort((first, second) => first.cost - second.cost)
    .slice(0, limit);
}

/** Finds the most prominent town, if any, whose whole name of one or two words occurs in the query. */
export function findMentionedTown(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
): PlaceMatch[] {
  const requiredTerms = interpretations[0]?.terms.filter((term) => term.unmatchedCost === Infinity) ?? [];
  const phrases = requiredTerms
    .flatMap((term, termIndex) => [[term], requiredTerms.slice(termIndex, termIndex + 2)])
    .map((terms) => ({ terms, house: null, entrance: undefined, cost: 0 }));
  return collectMatches(index, phrases, near, false)
    .filter(
      ({ place, textCost, interpretation }) =>
        place.kind === 'town' && textCost <= interpretation.terms.length * COSTS.latinKey,
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, 1);
}

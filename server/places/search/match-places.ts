import type { Coordinates } from '@/domain/geometry';
import type { NamedPlace } from '@/server/places/named-place';
import { COSTS, getDistanceCost } from './costs';
import { findCandidates, getTextCost } from './match-entries';
import type { Interpretation } from './parse-query';
import type { PlaceIndex } from './place-index';
import { matchTerm } from './vocabulary';

export interface PlaceMatch {
  place: NamedPlace;
  interpretation: Interpretation;
  textCost: number;
  /** `textCost` plus the costs of distance and prominence. */
  cost: number;
}

/** How many of the best-matching streets are checked for the house. */
const MAX_MATCH_COUNT = 30;
const MIN_TOWN_WORD_LENGTH = 3;

/** The cheapest matches, cheapest first. */
function collectMatches(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
  allowsTypo: boolean,
): PlaceMatch[] {
  const { places, lats, lngs, prominenceCosts } = index.entries;
  const texts = new Set(interpretations.flatMap(({ terms }) => terms.map((term) => term.text)));
  const rangesByText = new Map(
    [...texts].map((text) => [text, matchTerm(index.spellings, text, allowsTypo)]),
  );

  const matches: PlaceMatch[] = [];
  let maxCost = Infinity;
  for (const interpretation of interpretations) {
    // Longer terms choose their word first, so that `б` cannot take the word that `бронная` needs.
    const terms = [...interpretation.terms]
      .sort((first, second) => second.text.length - first.text.length)
      .map(({ text, unmatchedCost }) => ({ unmatchedCost, ranges: rangesByText.get(text) ?? [] }));
    for (const entryId of findCandidates(index, terms, interpretation.house !== null)) {
      const placeCost =
        prominenceCosts[entryId]! + getDistanceCost({ lat: lats[entryId]!, lng: lngs[entryId]! }, near);
      if (interpretation.cost + placeCost >= maxCost) continue;
      const textCost = interpretation.cost + getTextCost(index, entryId, terms);
      const cost = textCost + placeCost;
      if (cost >= maxCost) continue;
      const place = places[entryId]!;
      matches.splice(matches.findLastIndex((match) => match.cost <= cost) + 1, 0, {
        place,
        interpretation,
        textCost,
        cost,
      });
      if (matches.length > MAX_MATCH_COUNT) maxCost = matches.pop()!.cost;
    }
  }
  return matches;
}

/** Finds the most prominent town, if any, whose whole name of one or two words occurs in the query. */
function findMentionedTown(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
): PlaceMatch[] {
  const requiredTerms = (interpretations[0]?.terms ?? []).filter(
    ({ text, unmatchedCost }) => unmatchedCost === Infinity && text.length >= MIN_TOWN_WORD_LENGTH,
  );
  const phrases = requiredTerms
    .flatMap((term, termIndex) => [[term], requiredTerms.slice(termIndex, termIndex + 2)])
    .map((terms) => ({ terms, house: null, entrance: undefined, cost: 0 }));
  return phrases
    .flatMap((phrase) => collectMatches(index, [phrase], near, false))
    .filter(
      ({ place, textCost, interpretation }) =>
        place.kind === 'town' && textCost <= interpretation.terms.length * COSTS.latinKey,
    )
    .sort((first, second) => first.cost - second.cost)
    .slice(0, 1);
}

/** Finds a place that is named together with its address, as in `Метрополь, Театральный проезд 2`. */
function findAddressedPlaces(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
): PlaceMatch[] {
  const houselessInterpretations = interpretations
    .filter(({ house }) => house)
    .map((interpretation) => ({ ...interpretation, house: null }));
  return collectMatches(index, houselessInterpretations, near, false).filter(
    ({ place }) => place.streetAddress,
  );
}

/** Returns the cheapest matches first. Each looser stage runs only if the previous ones found nothing good. */
export function matchPlaces(
  index: PlaceIndex,
  interpretations: Interpretation[],
  near: Coordinates,
): PlaceMatch[] {
  let matches = collectMatches(index, interpretations, near, false);
  if (!matches.some((match) => match.textCost < COSTS.typo))
    matches = collectMatches(index, interpretations, near, true);
  if (matches.length === 0) matches = findAddressedPlaces(index, interpretations, near);
  // An address outside the imported data still yields its town, where the user can place a pin.
  return matches.length > 0 ? matches : findMentionedTown(index, interpretations, near);
}

import type { PlaceSuggestion } from '@/domain/contracts/places';
import type { PlaceKind } from '@/domain/enums';
import { getDistanceKm, type Coordinates } from '@/domain/geometry';
import type { Executor } from '@/server/db/connection';
import { findHouses, type FoundHouse } from './houses';
import { toHousePlace, toPlace } from './named-place';
import type { PlaceCatalog } from './place-catalog';
import { COSTS } from './search/costs';
import { matchPlaces, type PlaceMatch } from './search/match-places';
import { parseQuery } from './search/parse-query';
import { listTerminals, type PlaceIndex } from './search/place-index';

interface RankedSuggestion {
  suggestion: PlaceSuggestion;
  cost: number;
}

const MAX_SUGGESTION_COUNT = 10;
const RELATED_HOUSE_STREET_COUNT = 3;
/** Suggestions that cost this much more than the best one are dropped. */
const MAX_COST_SPREAD = 22;

/** Suggestions of one kind and label are the same place within this distance. */
const DUPLICATE_RADIUS_KM: Partial<Record<PlaceKind, number>> = {
  town: 5,
  station: 1,
  metro: 1,
  street: 0.5,
};
const DEFAULT_DUPLICATE_RADIUS_KM = 0.2;

function toSuggestions(index: PlaceIndex, match: PlaceMatch, houses: FoundHouse[] = []): RankedSuggestion[] {
  const { place, cost, interpretation } = match;
  const { house, entrance } = interpretation;
  const houseSuggestions = houses.map((found) => ({
    suggestion: { ...toHousePlace(place, found.number, found), entrance },
    cost: cost + (found.isExact ? 0 : COSTS.relatedHouse),
  }));
  if (houses.some((found) => found.isExact)) return houseSuggestions;

  const suggestion: PlaceSuggestion = toPlace(place);
  if (place.kind === 'airport') suggestion.terminals = listTerminals(index, place).map(toPlace);
  if (place.kind === 'street') suggestion.missingHouse = house?.key;
  return [{ suggestion, cost: cost + (house ? COSTS.missingHouse : 0) }, ...houseSuggestions];
}

function isDuplicate(first: PlaceSuggestion, second: PlaceSuggestion): boolean {
  return (
    first.kind === second.kind &&
    getDistanceKm(first, second) <
      ((first.kind && DUPLICATE_RADIUS_KM[first.kind]) ?? DEFAULT_DUPLICATE_RADIUS_KM) &&
    first.label.replaceAll('ё', 'е') === second.label.replaceAll('ё', 'е')
  );
}

function selectBest(ranked: RankedSuggestion[]): PlaceSuggestion[] {
  ranked.sort((first, second) => first.cost - second.cost);
  const maxCost = (ranked[0]?.cost ?? 0) + MAX_COST_SPREAD;
  const selected: PlaceSuggestion[] = [];
  for (const { suggestion, cost } of ranked) {
    if (cost > maxCost || selected.length === MAX_SUGGESTION_COUNT) break;
    if (!selected.some((other) => isDuplicate(other, suggestion))) selected.push(suggestion);
  }
  return selected;
}

export async function searchPlaces(
  context: Executor & { places: PlaceCatalog },
  query: string,
  near: Coordinates,
): Promise<PlaceSuggestion[]> {
  const interpretations = parseQuery(query);
  if (interpretations.length === 0) return [];
  const index = await context.places.getIndex();
  const matches = matchPlaces(index, interpretations, near);

  const lookups = matches.flatMap((match, rank) => {
    const { place, interpretation } = match;
    if (!interpretation.house || place.id === undefined) return [];
    return {
      match,
      parentId: place.id,
      house: interpretation.house,
      includesRelated: rank < RELATED_HOUSE_STREET_COUNT,
    };
  });
  const houses = await findHouses(context, lookups);
  const housesByMatch = new Map(lookups.map(({ match }, lookupIndex) => [match, houses[lookupIndex]]));
  // A street that lacks the house is worth offering only if its name is as good a match as any.
  const maxTextCost = Math.min(...matches.map((match) => match.textCost)) + COSTS.missingHouse;
  return selectBest(
    matches
      .filter((match) => match.textCost < maxTextCost || housesByMatch.get(match)?.length !== 0)
      .flatMap((match) => toSuggestions(index, match, housesByMatch.get(match))),
  );
}

import type { DriverCandidate } from './contracts/dispatch-order';

type SortKey = readonly (number | boolean)[];

const UNKNOWN = Number.MAX_SAFE_INTEGER;

/** Sorts ascending by each element of the key in turn. False sorts before true. */
export function sortByKey<Item>(items: readonly Item[], getSortKey: (item: Item) => SortKey): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((first, second) => {
      const index = first.key.findIndex((value, keyIndex) => value !== second.key[keyIndex]);
      return index === -1 ? 0 : Number(first.key[index]) - Number(second.key[index]);
    })
    .map(({ item }) => item);
}

/** A booked driver cannot be assigned, even by a dispatcher's override. */
export function isCandidateBooked(candidate: DriverCandidate): boolean {
  return candidate.conflict !== null || candidate.conflictingRouteNumber !== null;
}

/** The requested driver comes first even when booked, so that dispatch sees whether they are free. */
export function rankCandidates(candidates: readonly DriverCandidate[]): DriverCandidate[] {
  return sortByKey(candidates, (candidate) => [
    !candidate.isPreferred,
    isCandidateBooked(candidate),
    !candidate.isClassMatch,
    candidate.unmetWishIds.length,
    !candidate.isOnShift,
    candidate.hasActiveTrip,
    candidate.distanceKm ?? UNKNOWN,
    candidate.nextBooking ? -Date.parse(candidate.nextBooking.start) : -UNKNOWN,
  ]);
}

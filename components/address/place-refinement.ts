import type { Place } from '@/domain/contracts/place';
import type { PlaceSuggestion } from '@/domain/contracts/places';

/** What must be asked before a suggestion is a point that a car can drive to. Null for an exact place. */
export function getRefinementStep({ kind }: PlaceSuggestion): 'terminal' | 'pin' | null {
  if (kind === 'airport') return 'terminal';
  return kind === 'town' || kind === 'street' ? 'pin' : null;
}

/** Drops the fields that only a suggestion or a favorite has. */
export function toPlace({ label, address, lat, lng, kind, entrance, inServiceArea }: Place): Place {
  return { label, address, lat, lng, kind, entrance, inServiceArea };
}

/** The street with the house number that was typed, which the nearest known house must not replace. */
export function getTypedHouseAddress(suggestion: PlaceSuggestion | null): string | null {
  return suggestion?.missingHouse ? `${suggestion.label}, ${suggestion.missingHouse}` : null;
}

/** The parts of the address that name the town and its region, without a street, a house or coordinates. */
function getLocalityParts({ kind, label, address }: Place): string[] {
  const parts = address.split(', ');
  if (kind === 'town') return parts;
  return parts.slice(0, 1).filter((part) => !label.startsWith(part) && Number.isNaN(Number(part)));
}

/** Prefixes a typed street and house with the locality of `nearbyPlace`. */
export function composeAddress(nearbyPlace: Place, typedAddress: string): string {
  const typedParts = typedAddress.split(', ');
  return [...getLocalityParts(nearbyPlace).filter((part) => !typedParts.includes(part)), typedAddress].join(
    ', ',
  );
}

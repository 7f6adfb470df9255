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

/** The town or street's locality, followed by the typed street and house. */
export function composeAddress(area: PlaceSuggestion | null, typedAddress: string): string {
  if (!area) return typedAddress;
  const locality = area.address.split(', ').filter((part) => area.kind !== 'street' || part !== area.label);
  return [...new Set([...locality, ...typedAddress.split(', ')])].join(', ');
}

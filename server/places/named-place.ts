import type { Place } from '@/domain/contracts/place';
import type { PlaceKind } from '@/domain/enums';
import type { Coordinates } from '@/domain/geometry';
import { MAX_ADDRESS_LENGTH, MAX_PLACE_LABEL_LENGTH } from '@/domain/limits';
import { isInServiceArea } from '@/domain/service-area';

/** Anything that is found by name. Houses are found through their street. */
export interface NamedPlace extends Coordinates {
  /** Absent for a bundled place. */
  id?: number;
  kind: Exclude<PlaceKind, 'house' | 'pin'>;
  name: string;
  /** The town that contains the place or, for a town, its district or region. Empty if unknown. */
  locality: string;
  streetAddress?: string | null;
  /** Other names of the place. */
  aliases?: string[] | null;
  /** Words that may accompany the name in a query, such as the kind of a business. */
  keywords?: string | null;
  population?: number | null;
}

export const MOSCOW = 'Москва';

/** A terminal within this distance of an airfield's center belongs to it. */
export const AIRPORT_RADIUS_KM = 4;

export function joinAddress(...parts: (string | null | undefined)[]): string {
  return [...new Set(parts)].filter(Boolean).join(', ');
}

/** Truncates to the limits of `placeInputSchema`, so that every result can be sent back in an order. */
export function createPlace(
  kind: PlaceKind,
  label: string,
  address: string,
  { lat, lng }: Coordinates,
): Place {
  return {
    kind,
    label: label.slice(0, MAX_PLACE_LABEL_LENGTH),
    address: address.slice(0, MAX_ADDRESS_LENGTH),
    lat,
    lng,
    inServiceArea: isInServiceArea({ lat, lng }),
  };
}

export function toPlace(place: NamedPlace): Place {
  const address = joinAddress(place.locality, place.streetAddress ?? place.name);
  return createPlace(place.kind, place.name, address, place);
}

export function toHousePlace(
  parent: Pick<NamedPlace, 'name' | 'locality'>,
  number: string,
  point: Coordinates,
): Place {
  const label = `${parent.name}, ${number}`;
  return createPlace('house', label, joinAddress(parent.locality, label), point);
}

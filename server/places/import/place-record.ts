import type { Coordinates } from '@/domain/geometry';
import type { NamedPlace } from '@/server/places/named-place';

interface Located {
  /** Tells apart settlements that share a name and a district. */
  settlementKey?: string;
}

export interface HouseRecord extends Coordinates, Located {
  kind: 'house';
  /** The name of the street or, if `isStreetless`, of the settlement. */
  street: string;
  isStreetless?: boolean;
  number: string;
  locality: string;
  /** A building wins over a shop or an entrance that carries the same address. */
  isBuilding?: boolean;
}

export type NamedPlaceRecord = Omit<NamedPlace, 'id'> & Located;

/** The input of an import. The street of a house needs no record of its own. */
export type PlaceRecord = HouseRecord | NamedPlaceRecord;

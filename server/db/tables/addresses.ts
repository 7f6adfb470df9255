import type { Generated } from 'kysely';
import type { PlaceKind } from '@/domain/enums';

export interface AddressTables {
  addressImports: { id: Generated<string>; importedAt: Generated<string> };
  namedPlaces: {
    id: number;
    kind: Exclude<PlaceKind, 'house' | 'pin'>;
    name: string;
    locality: string;
    streetAddress: string | null;
    aliases: string[] | null;
    keywords: string | null;
    population: number | null;
    lat: number;
    lng: number;
  };
  houses: {
    parentId: number;
    lat: number;
    lng: number;
    baseNumber: number;
    numberKey: string;
    number: string;
  };
}

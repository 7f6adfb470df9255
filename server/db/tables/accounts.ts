import type { Generated } from 'kysely';
import type { Language, PaymentKind, PlaceKind, Role } from '@/domain/enums';
import type { NullableTimestamp, Timestamp } from './columns';

export interface AccountTables {
  companies: {
    id: Generated<string>;
    name: string;
    code: string;
    active: Generated<boolean>;
    monthlyLimit: number | null;
    createdAt: Timestamp;
  };
  profiles: {
    id: Generated<string>;
    role: Role;
    name: string;
    phone: string;
    language: Generated<Language>;
    companyId: string | null;
    pushToken: string | null;
    isBlocked: Generated<boolean>;
    consentAt: NullableTimestamp;
    createdAt: Timestamp;
  };
  places: {
    id: Generated<string>;
    number: Generated<number>;
    profileId: string;
    label: string;
    address: string;
    lat: number;
    lng: number;
    kind: PlaceKind | null;
    entrance: string | null;
    inServiceArea: boolean;
    createdAt: Timestamp;
  };
  paymentMethods: {
    id: Generated<string>;
    profileId: string;
    kind: PaymentKind;
    cardLast4: string | null;
    companyId: string | null;
    isDefault: Generated<boolean>;
    createdAt: Timestamp;
  };
}

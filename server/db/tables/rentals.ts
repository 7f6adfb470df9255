import type { Generated } from 'kysely';
import type { RentalRequest } from '@/domain/contracts/rentals';
import type { RentalRequestState } from '@/domain/enums';
import type { Timestamp } from './columns';

export interface RentalTables {
  rentalRequests: {
    id: Generated<string>;
    number: Generated<number>;
    profileId: string;
    idempotencyKey: string | null;
    state: Generated<RentalRequestState>;
    class: RentalRequest['class'];
    startDate: string;
    months: number;
    comment: string;
    reply: Generated<string>;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };
}

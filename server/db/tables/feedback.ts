import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export interface FeedbackTables {
  feedback: {
    id: Generated<string>;
    profileId: string | null;
    tripId: string | null;
    stars: number;
    comment: string;
    createdAt: Timestamp;
  };
}

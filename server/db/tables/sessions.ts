import type { Timestamp } from './columns';

export interface SessionTables {
  signInCodes: {
    phone: string;
    codeSalt: Buffer;
    codeHash: Buffer;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  sessions: {
    tokenHash: string;
    profileId: string;
    createdAt: Timestamp;
    renewedAt: Timestamp;
  };
  rateLimits: {
    key: string;
    points: number;
    expire: number | null;
  };
}

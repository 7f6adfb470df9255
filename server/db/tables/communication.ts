import type { Generated, GeneratedAlways } from 'kysely';
import type { NoticeKind } from '@/domain/contracts/notices';
import type { NullableTimestamp, Timestamp } from './columns';

export interface CommunicationTables {
  messages: {
    tripId: string;
    sequence: GeneratedAlways<number>;
    id: Generated<string>;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: Timestamp;
    readAt: NullableTimestamp;
  };
  messageReadMarks: {
    profileId: string;
    tripId: string;
    sequence: number;
  };
  notices: {
    profileId: string;
    id: GeneratedAlways<number>;
    kind: NoticeKind;
    title: string;
    body: string;
    orderId: string | null;
    routeRequestId: string | null;
    deduplicationKey: string | null;
    createdAt: Timestamp;
    readAt: NullableTimestamp;
  };
  trackingMessages: {
    id: GeneratedAlways<number>;
    bookerId: string;
    phone: string;
    createdAt: Timestamp;
  };
  driverPositions: {
    driverId: string;
    tripId: string | null;
    lat: number;
    lng: number;
    heading: number | null;
    recordedAtMs: number;
    positionAt: Timestamp;
  };
}

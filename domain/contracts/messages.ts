import { z } from 'zod';
import { MAX_MESSAGE_LENGTH } from '../limits';
import { ROLES, TRIP_STATES } from '../enums';
import type { EndpointTable } from './endpoint';
import {
  createPageSchema,
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  okSchema,
  pageQuerySchema,
} from './primitives';

export const messageRequestSchema = z.object({
  tripId: idSchema,
  body: createRequiredTextSchema(MAX_MESSAGE_LENGTH),
  /** Chosen by the sender. A repeated request with the same value returns the stored message. */
  clientId: createRequiredTextSchema(100),
});
export type MessageRequest = z.infer<typeof messageRequestSchema>;

const messageSchema = messageRequestSchema.extend({
  id: idSchema,
  /** Increases with every stored message, and defines the order of a thread. */
  sequence: z.int(),
  senderId: idSchema,
  senderRole: z.enum(ROLES),
  senderName: z.string(),
  sentAt: instantSchema,
  /** When the booker or the driver, other than the sender, first read it. */
  readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

const messagePageSchema = createPageSchema(messageSchema);
export type MessagePage = z.infer<typeof messagePageSchema>;

const chatSchema = z.object({
  orderId: idSchema,
  orderNumber: z.int(),
  tripState: z.enum(TRIP_STATES),
  passengerName: z.string().nullable(),
  driverName: z.string().nullable(),
  car: z.string().nullable(),
  plate: z.string().nullable(),
  /** False from an hour after the trip, when the thread becomes read-only. */
  isOpen: z.boolean(),
});
export type Chat = z.infer<typeof chatSchema>;

const thread = { access: ROLES, params: idParamsSchema } as const;
const participants = ['passenger', 'driver'] as const;

export const messageEndpoints = {
  'GET /trips/:id/chat': {
    ...thread,
    summary: "Get the participants and state of a trip's chat",
    response: chatSchema,
  },
  'GET /trips/:id/messages': {
    ...thread,
    summary: 'List the latest messages of a trip, oldest first. The next page holds earlier messages',
    query: pageQuerySchema.extend({ limit: pageQuerySchema.shape.limit.unwrap().default(50) }),
    response: messagePageSchema,
  },
  'POST /trips/:id/messages/read': {
    ...thread,
    access: participants,
    summary: 'Mark the messages of a trip as read, up to and including a sequence number',
    body: z.object({ sequence: z.int().min(1) }),
    response: okSchema,
  },
  'GET /messages/unread': {
    summary: "Count the caller's unread messages by trip id, for chats that are still open",
    access: participants,
    response: z.record(z.string(), z.int()),
  },
} as const satisfies EndpointTable;

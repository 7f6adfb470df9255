import { z } from 'zod';
import { ROLES } from '../enums';
import type { EndpointTable } from './endpoint';
import { createPageSchema, idSchema, instantSchema, okSchema, pageQuerySchema } from './primitives';

const NOTICE_KINDS = [
  'order_created',
  'order_approved',
  'price_approved',
  'price_changed',
  'time_changed',
  'address_changed',
  'payment_changed',
  'wishes_changed',
  'wishes_need_attention',
  'driver_assigned',
  'driver_replaced',
  'driver_substituted',
  'driver_removed',
  'nanny_assigned',
  'reminder',
  'arrived',
  'handed_over',
  'nobody_came',
  'handover_missing',
  'fare_corrected',
  'cancelled',
  'company_unavailable',
  'route_activated',
  'route_declined',
  'route_driver_changed',
  'route_ride_failed',
  'rental_contacted',
  'rental_closed',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

const noticeSchema = z.object({
  id: z.int(),
  kind: z.enum(NOTICE_KINDS),
  /** `title` and `body` are in the language that the recipient had chosen at `createdAt`. */
  title: z.string(),
  body: z.string(),
  orderId: idSchema.nullable(),
  routeRequestId: idSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeEndpoints = {
  'GET /notices': {
    summary: "List the caller's notices, newest first",
    access: ROLES,
    query: pageQuerySchema,
    response: createPageSchema(noticeSchema),
  },
  'GET /notices/unread': {
    summary: "Count the caller's unread notices",
    access: ROLES,
    response: z.object({ count: z.int() }),
  },
  'POST /notices/read': {
    summary: "Mark the caller's notices as read, up to and including an id",
    access: ROLES,
    body: z.object({ lastId: z.int().min(1) }),
    response: okSchema,
  },
} as const satisfies EndpointTable;

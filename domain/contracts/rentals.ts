import { z } from 'zod';
import { PASSENGER_CLASSES, RENTAL_REQUEST_STATES } from '../enums';
import { MAX_RENTAL_MONTHS, MAX_RENTAL_TEXT_LENGTH } from '../rental';
import type { EndpointTable } from './endpoint';
import { idempotencyHeadersSchema } from './order-request';
import {
  createPageSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

export const newRentalRequestSchema = z.object({
  class: z.enum(PASSENGER_CLASSES),
  startDate: dateSchema,
  months: z.int().min(1).max(MAX_RENTAL_MONTHS),
  comment: createTextSchema(MAX_RENTAL_TEXT_LENGTH).default(''),
});
export type NewRentalRequest = z.infer<typeof newRentalRequestSchema>;

const rentalRequestSchema = newRentalRequestSchema.extend({
  id: idSchema,
  number: z.int(),
  profileId: idSchema,
  passengerName: z.string(),
  passengerPhone: z.string(),
  state: z.enum(RENTAL_REQUEST_STATES),
  /** The latest message from dispatch to the passenger. Empty if there is none. */
  reply: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type RentalRequest = z.infer<typeof rentalRequestSchema>;

export const rentalStateChangeSchema = z.object({
  state: z.enum(RENTAL_REQUEST_STATES),
  reply: createTextSchema(MAX_RENTAL_TEXT_LENGTH).optional(),
});
export type RentalStateChange = z.infer<typeof rentalStateChangeSchema>;

const rentalCountsSchema = z.object({ new: z.int(), contacted: z.int() });
export type RentalCounts = z.infer<typeof rentalCountsSchema>;

export const rentalEndpoints = {
  'POST /rental-requests': {
    summary: 'Request a long-term rental. A repeated Idempotency-Key returns the first request',
    access: ['passenger'],
    headers: idempotencyHeadersSchema.partial(),
    body: newRentalRequestSchema,
    response: rentalRequestSchema,
    status: 201,
  },
  'GET /rental-requests': {
    summary: "List the caller's rental requests, newest first",
    access: ['passenger'],
    query: pageQuerySchema,
    response: createPageSchema(rentalRequestSchema),
  },
  'POST /rental-requests/:id/withdraw': {
    summary: "Close the caller's own rental request",
    access: ['passenger'],
    params: idParamsSchema,
    response: rentalRequestSchema,
  },
  'GET /dispatch/rental-requests': {
    summary: 'List rental requests by state, newest first',
    access: ['dispatcher'],
    query: pageQuerySchema.extend({ state: z.enum(RENTAL_REQUEST_STATES).default('new') }),
    response: createPageSchema(rentalRequestSchema).extend({ counts: rentalCountsSchema }),
  },
  'POST /dispatch/rental-requests/:id/state': {
    summary: 'Mark a rental request as contacted or closed',
    access: ['dispatcher'],
    params: idParamsSchema,
    body: rentalStateChangeSchema,
    response: rentalRequestSchema,
  },
} as const satisfies EndpointTable;

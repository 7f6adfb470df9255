import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../limits';
import { DISPATCH_CANCEL_REASONS, FARE_CORRECTION_REASONS } from '../enums';
import {
  dispatchOrderSchema,
  driverCandidateSchema,
  nannyCandidateSchema,
  queueItemSchema,
} from './dispatch-order';
import { handoverRequestSchema } from './driver';
import type { EndpointTable } from './endpoint';
import { placeInputSchema } from './place';
import {
  createMoneySchema,
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';

const OPEN_QUEUE_STATES = ['open', 'needs_dispatch', 'confirmed', 'in_progress'] as const;
const QUEUE_FILTERS = ['unassigned', 'custom'] as const;

const queueQuerySchema = pageQuerySchema.extend({
  /** `all` lists open orders by urgency and then finished ones, which suits a search. */
  state: z.enum([...OPEN_QUEUE_STATES, 'completed', 'cancelled', 'all']).default('open'),
  filter: z.enum(QUEUE_FILTERS).optional(),
  /** An order number, phone, name or plate. */
  q: createTextSchema(MAX_SEARCH_LENGTH).optional(),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

const queuePageSchema = createPageSchema(queueItemSchema).extend({
  /** Counts of all open orders, whatever the query. */
  counts: z.record(z.enum([...OPEN_QUEUE_STATES, ...QUEUE_FILTERS]), z.int()),
});
export type QueuePage = z.infer<typeof queuePageSchema>;

/** The per-car price that dispatch sets, surcharges included. */
export const priceSchema = createMoneySchema(1, 10_000_000);
const commentSchema = createTextSchema(300).optional();

function requireCommentForOther(
  request: { reason: string; comment?: string },
  context: z.RefinementCtx,
): void {
  if (request.reason === 'other' && !request.comment)
    context.addIssue({ code: 'custom', path: ['comment'], message: 'required' });
}

const assignRequestSchema = z.object({
  driverId: idSchema,
  /** The driver being taken off. It must be the trip's current driver. */
  replaces: idSchema.nullish(),
  /** Unmet wishes that the dispatcher knowingly overrides. Other unmet wishes keep the order custom. */
  overriddenWishIds: z.array(idSchema).max(20).optional(),
});
export type AssignRequest = z.infer<typeof assignRequestSchema>;

export const orderAmendmentSchema = z
  .object({
    scheduledAt: instantSchema.nullable(),
    originPlace: placeInputSchema,
    destPlace: placeInputSchema,
    price: priceSchema,
  })
  .partial();
export type OrderAmendment = z.infer<typeof orderAmendmentSchema>;

export const cancelRequestSchema = z
  .object({ reason: z.enum(DISPATCH_CANCEL_REASONS), comment: commentSchema })
  .superRefine(requireCommentForOther);

export const fareCorrectionSchema = z
  .object({
    reason: z.enum(FARE_CORRECTION_REASONS),
    /** Added to the fare. Negative for a discount. */
    amount: createMoneySchema(-1_000_000, 1_000_000).refine((amount) => amount !== 0, 'invalid_number'),
    comment: commentSchema,
    /** The fare that the dispatcher saw, so that a retry cannot apply the correction twice. */
    currentFare: z.number(),
  })
  .superRefine(requireCommentForOther);
export type FareCorrection = z.infer<typeof fareCorrectionSchema>;

const access = ['dispatcher'] as const;
const orderAction = { access, params: idParamsSchema, response: dispatchOrderSchema } as const;

export const dispatchEndpoints = {
  'GET /dispatch/orders': {
    summary: 'List the queue, most urgent first',
    access,
    query: queueQuerySchema,
    response: queuePageSchema,
  },
  'GET /dispatch/orders/:id': {
    ...orderAction,
    summary: 'Get an order with its passenger, alerts and history',
  },
  'PATCH /dispatch/orders/:id': {
    ...orderAction,
    summary: 'Change the time, an address or the price, before a car sets off',
    body: orderAmendmentSchema,
  },
  'POST /dispatch/orders/:id/approve': {
    ...orderAction,
    summary: 'Approve an order that awaits review, optionally with a per-car price',
    body: z.object({ price: priceSchema.nullish() }),
  },
  'POST /dispatch/orders/:id/cancel': {
    ...orderAction,
    summary: 'Decline or cancel an order, with a reason',
    body: cancelRequestSchema,
  },
  'POST /dispatch/orders/:id/fill': {
    ...orderAction,
    summary: 'Assign a free driver who fits to each searching car',
  },
  'GET /dispatch/trips/:id/drivers': {
    ...orderAction,
    summary: 'Rank drivers for a trip, best 50 first',
    query: z.object({ q: createTextSchema(MAX_SEARCH_LENGTH).optional() }),
    response: z.array(driverCandidateSchema),
  },
  'GET /dispatch/trips/:id/nannies': {
    ...orderAction,
    summary: 'List nannies for a trip, free ones first',
    response: z.array(nannyCandidateSchema),
  },
  'POST /dispatch/trips/:id/assign': {
    ...orderAction,
    summary: 'Assign or replace the driver',
    body: assignRequestSchema,
  },
  'POST /dispatch/trips/:id/nanny': {
    ...orderAction,
    summary: 'Name or replace the nanny',
    body: z.object({ nannyId: idSchema }),
  },
  'POST /dispatch/trips/:id/cancel': {
    ...orderAction,
    summary: 'Cancel one car, with a reason',
    body: cancelRequestSchema,
  },
  'POST /dispatch/trips/:id/handover': {
    ...orderAction,
    summary: 'Record a handover that the driver reported by phone',
    body: handoverRequestSchema,
  },
  'POST /dispatch/trips/:id/close': {
    ...orderAction,
    summary: 'Finish an active trip for a driver who cannot',
    body: z.object({ comment: commentSchema }),
  },
  'POST /dispatch/trips/:id/fare-corrections': {
    ...orderAction,
    summary: 'Add a line to the receipt of a finished trip',
    body: fareCorrectionSchema,
  },
} as const satisfies EndpointTable;

import { z } from 'zod';
import { PURPOSES, REVIEW_REASONS, SERVICE_CLASSES } from '../enums';
import type { EndpointTable } from './endpoint';
import { orderSchema, orderSummarySchema, routeSchema } from './order';
import { idempotencyHeadersSchema, orderRequestSchema, quoteRequestSchema } from './order-request';
import { placeSchema } from './place';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from './primitives';
import { bookedTariffSchema } from './tariffs';
import { wishRequestListSchema } from './wish';

const quoteSchema = routeSchema.extend({
  estimate: z.number(),
  total: z.number(),
  isInServiceArea: z.boolean(),
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  /** Lets the builder price every class and wish with `calculateEstimate`, without another request. */
  tariffs: z.record(z.enum(SERVICE_CLASSES), bookedTariffSchema),
});
export type Quote = z.infer<typeof quoteSchema>;

const orderListQuerySchema = pageQuerySchema.extend({
  /** `upcoming` sorts by earliest pickup, `past` by latest pickup, and `all` by latest creation. */
  scope: z.enum(['all', 'upcoming', 'past']).default('all'),
  purpose: z.enum(PURPOSES).optional(),
});
export type OrderListQuery = z.infer<typeof orderListQuerySchema>;

export const pastDriverSchema = z.object({
  id: idSchema,
  name: z.string(),
  class: z.enum(SERVICE_CLASSES),
  car: z.string(),
  rating: z.number().nullable(),
  tripCount: z.int(),
});
export type PastDriver = z.infer<typeof pastDriverSchema>;

export const orderEndpoints = {
  'POST /quotes': {
    summary: 'Price an order without creating it',
    access: ['passenger', 'dispatcher'],
    body: quoteRequestSchema,
    response: quoteSchema,
  },
  'POST /orders': {
    summary: 'Create an order. A repeated Idempotency-Key returns the first order',
    access: ['passenger'],
    headers: idempotencyHeadersSchema,
    body: orderRequestSchema,
    response: orderSchema,
    status: 201,
  },
  'GET /orders': {
    summary: "List the caller's orders",
    access: ['passenger'],
    query: orderListQuerySchema,
    response: createPageSchema(orderSummarySchema),
  },
  'GET /orders/:id': {
    summary: 'Get one order',
    access: ['passenger', 'dispatcher'],
    params: idParamsSchema,
    response: orderSchema,
  },
  'PUT /orders/:id/wishes': {
    summary: 'Replace the wishes and reprice, until a car has arrived',
    access: ['passenger', 'dispatcher'],
    params: idParamsSchema,
    body: z.object({ wishes: wishRequestListSchema }),
    response: orderSchema,
  },
  'PUT /orders/:id/payment': {
    summary: 'Change the payment method, until a car sets off',
    access: ['passenger', 'dispatcher'],
    params: idParamsSchema,
    body: z.object({ paymentMethodId: idSchema }),
    response: orderSchema,
  },
  'POST /orders/:id/cancel': {
    summary: 'Cancel every car of an order that has not picked up yet',
    access: ['passenger'],
    params: idParamsSchema,
    response: orderSchema,
  },
  'POST /trips/:id/cancel': {
    summary: "Cancel one car before on_trip, at the passenger's request",
    access: ['passenger', 'dispatcher'],
    params: idParamsSchema,
    response: orderSchema,
  },
  'GET /me/recent-places': {
    summary: "List the places of the caller's latest orders",
    access: ['passenger'],
    response: z.array(placeSchema),
  },
  'GET /me/drivers': {
    summary: "List the caller's past drivers, for the preferred driver wish",
    access: ['passenger'],
    response: z.array(pastDriverSchema),
  },
} as const satisfies EndpointTable;

import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { favoriteSchema } from './favorites';
import { orderSchema } from './order';
import { idempotencyHeadersSchema, orderRequestSchema } from './order-request';
import { pastDriverSchema } from './orders';
import { paymentMethodSchema } from './payment-methods';
import { placeSchema } from './place';
import { accountPhoneSchema, contactSchema, idParamsSchema, idSchema, nameSchema } from './primitives';

const callerSchema = contactSchema.extend({
  id: idSchema,
  favorites: z.array(favoriteSchema),
  recentPlaces: z.array(placeSchema),
  paymentMethods: z.array(paymentMethodSchema),
  pastDrivers: z.array(pastDriverSchema),
  openOrders: z.array(orderSchema),
});
export type Caller = z.infer<typeof callerSchema>;

export const callerEndpoints = {
  'POST /dispatch/callers/lookup': {
    summary: 'Find a passenger by phone. A POST keeps the number out of access logs',
    access: ['dispatcher'],
    body: z.object({ phone: accountPhoneSchema }),
    response: z.object({ caller: callerSchema.nullable() }),
  },
  'POST /dispatch/callers': {
    summary: 'Create a passenger for a caller, or return the existing one',
    access: ['dispatcher'],
    body: z.object({ phone: accountPhoneSchema, name: nameSchema }),
    response: callerSchema,
  },
  'POST /dispatch/callers/:id/orders': {
    summary: "Create an order for a caller, under the passenger's rules",
    access: ['dispatcher'],
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: orderRequestSchema,
    response: orderSchema,
    status: 201,
  },
} as const satisfies EndpointTable;

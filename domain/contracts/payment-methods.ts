import { z } from 'zod';
import { PAYMENT_KINDS } from '../enums';
import type { EndpointTable } from './endpoint';
import { idSchema } from './primitives';

export const paymentMethodSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  kind: z.enum(PAYMENT_KINDS),
  cardLast4: z.string().nullable(),
  companyId: idSchema.nullable(),
  companyName: z.string().nullable(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentMethodEndpoints = {
  'GET /payment-methods': {
    summary: "List the caller's payment methods",
    access: ['passenger'],
    response: z.array(paymentMethodSchema),
  },
} as const satisfies EndpointTable;

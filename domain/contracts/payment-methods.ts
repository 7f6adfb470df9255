import { z } from 'zod';
import { normalizeCompanyCode } from '../company-code';
import { PAYMENT_KINDS } from '../enums';
import type { EndpointTable } from './endpoint';
import { createParseTransform, createTextSchema, idParamsSchema, idSchema, okSchema } from './primitives';

export const paymentMethodSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  kind: z.enum(PAYMENT_KINDS),
  cardLast4: z.string().nullable(),
  companyId: idSchema.nullable(),
  companyName: z.string().nullable(),
  /** Null unless `kind` is `corporate`. */
  isCompanyActive: z.boolean().nullable(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const cardLast4Schema = createTextSchema(30)
  .transform((text) => text.replace(/\s/g, ''))
  .pipe(z.string().regex(/^\d{4}$/, 'invalid_card_digits'));

const companyCodeSchema = createTextSchema(40).transform(
  createParseTransform(normalizeCompanyCode, 'invalid_company_code'),
);

export const newPaymentMethodSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cash') }),
  /** The fleet's terminal charges the card, so the digits only tell the passenger's cards apart. */
  z.object({ kind: z.literal('card'), cardLast4: cardLast4Schema.nullish() }),
  z.object({ kind: z.literal('corporate'), companyCode: companyCodeSchema }),
]);
export type NewPaymentMethod = z.infer<typeof newPaymentMethodSchema>;

const access = ['passenger'] as const;

export const paymentMethodEndpoints = {
  'GET /payment-methods': {
    summary: "List the caller's payment methods",
    access,
    response: z.array(paymentMethodSchema),
  },
  'POST /payment-methods': {
    summary: 'Add a card or link a company. Adding a method again returns the existing one',
    access,
    body: newPaymentMethodSchema,
    response: paymentMethodSchema,
    status: 201,
  },
  'POST /payment-methods/:id/default': {
    summary: 'Make a payment method the default',
    access,
    params: idParamsSchema,
    response: okSchema,
  },
  'DELETE /payment-methods/:id': {
    summary: 'Remove a card or unlink the company. Cash cannot be removed',
    access,
    params: idParamsSchema,
    response: okSchema,
  },
} as const satisfies EndpointTable;

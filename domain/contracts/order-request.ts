import { z } from 'zod';
import {
  MAX_CARGO_LENGTH,
  MAX_COST_CENTER_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TRANSFER_NUMBER_LENGTH,
} from '../limits';
import { SERVICE_CLASSES, type ServiceClass } from '../enums';
import { MAX_CAR_COUNT } from '../order-state';
import { findWishesError } from '../wishes';
import { placeInputSchema } from './place';
import {
  contactPhoneSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';
import { wishRequestListSchema, type WishRequest } from './wish';

export const riderSchema = z.object({ name: nameSchema, phone: contactPhoneSchema });
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
export const costCenterSchema = createTextSchema(MAX_COST_CENTER_LENGTH);

const deliveryRequestSchema = z.object({
  recipientName: nameSchema,
  recipientPhone: contactPhoneSchema,
  cargo: createRequiredTextSchema(MAX_CARGO_LENGTH),
});
export type DeliveryDetails = z.infer<typeof deliveryRequestSchema>;

export function checkWishesForClass(
  request: { class: ServiceClass; wishes?: WishRequest[] | null },
  context: z.RefinementCtx,
): void {
  const errorCode = findWishesError(request.class, request.wishes ?? []);
  if (errorCode) context.addIssue({ code: 'custom', path: ['wishes'], message: errorCode });
}

const pricedFieldsSchema = z.object({
  class: z.enum(SERVICE_CLASSES),
  originPlace: placeInputSchema,
  destPlace: placeInputSchema,
  carCount: z.int().min(1).max(MAX_CAR_COUNT).default(1),
  wishes: wishRequestListSchema.nullish(),
});

export const quoteRequestSchema = pricedFieldsSchema.superRefine(checkWishesForClass);
export type QuoteRequest = z.infer<typeof quoteRequestSchema>;

export const orderRequestSchema = pricedFieldsSchema
  .extend({
    paymentMethodId: idSchema,
    scheduledAt: instantSchema.nullish(),
    note: noteSchema.nullish(),
    delivery: deliveryRequestSchema.nullish(),
    /** Who rides, when it is not the person who books. */
    rider: riderSchema.nullish(),
    /** A flight or train number. */
    transferNumber: createTextSchema(MAX_TRANSFER_NUMBER_LENGTH).nullish(),
    costCenter: costCenterSchema.nullish(),
    /** The per-car price that the passenger saw. If the server's price differs, the reply is 409 `price_changed`. */
    acceptedEstimate: z.number().nullish(),
  })
  .superRefine((request, context) => {
    checkWishesForClass(request, context);
    if (request.class === 'delivery' && !request.delivery) {
      for (const field of Object.keys(deliveryRequestSchema.shape)) {
        context.addIssue({ code: 'custom', path: ['delivery', field], message: 'required' });
      }
    }
  });
export type OrderRequest = z.infer<typeof orderRequestSchema>;

export const idempotencyHeadersSchema = z.object({ 'idempotency-key': createRequiredTextSchema(200) });

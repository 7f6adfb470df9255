import { z } from 'zod';
import { FARE_CORRECTION_REASONS, SEAT_CATEGORIES, WISH_CODES } from '../enums';

export const priceLineSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ride'), amount: z.number() }),
  z.object({
    kind: z.literal('wish'),
    code: z.enum(WISH_CODES),
    seatCategory: z.enum(SEAT_CATEGORIES).optional(),
    quantity: z.int(),
    amount: z.number(),
  }),
  z.object({ kind: z.literal('waiting'), minutes: z.int(), amount: z.number() }),
  z.object({
    kind: z.literal('correction'),
    reason: z.enum(FARE_CORRECTION_REASONS),
    comment: z.string().optional(),
    amount: z.number(),
  }),
]);
export type PriceLine = z.infer<typeof priceLineSchema>;

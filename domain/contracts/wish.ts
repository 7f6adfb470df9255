import { z } from 'zod';
import { MAX_CHILD_AGE, MAX_NAME_LENGTH, MAX_SIGN_TEXT_LENGTH } from '../limits';
import { PET_KINDS, PET_SIZES, SEAT_CATEGORIES, WISH_CODES } from '../enums';
import { MAX_BAGS, MAX_CHILD_SEATS } from '../wishes';
import { contactPhoneSchema, createTextSchema, idSchema, nameSchema } from './primitives';

const childSchema = z.object({ name: nameSchema, age: z.int().min(0).max(MAX_CHILD_AGE).nullish() });

export const wishRequestSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('child_seat'),
    seatCategory: z.enum(SEAT_CATEGORIES, 'seat_category_required'),
    quantity: z.int().min(1).max(MAX_CHILD_SEATS, 'too_many_child_seats').default(1),
  }),
  z.object({
    code: z.literal('nanny'),
    children: z.array(childSchema).max(MAX_CHILD_SEATS).nullish(),
    /** The adult who meets the child at the destination. */
    guardianName: nameSchema.nullish(),
    guardianPhone: contactPhoneSchema.nullish(),
  }),
  z.object({
    code: z.literal('pet'),
    petKind: z.enum(PET_KINDS).nullish(),
    petSize: z.enum(PET_SIZES).nullish(),
    hasCarrier: z.boolean().nullish(),
    isGuideDog: z.boolean().nullish(),
  }),
  z.object({ code: z.literal('luggage'), quantity: z.int().min(1).max(MAX_BAGS).default(1) }),
  z.object({
    code: z.literal('elderly_help'),
    isDoorToDoor: z.boolean().nullish(),
    hasWheelchair: z.boolean().nullish(),
    needsBagHelp: z.boolean().nullish(),
  }),
  z.object({ code: z.literal('sign_meet'), signText: createTextSchema(MAX_SIGN_TEXT_LENGTH).nullish() }),
  z.object({
    code: z.literal('preferred_driver'),
    /** Absent when dispatch chooses. */
    driverId: idSchema.nullish(),
    /** Set by the server from `driverId`. */
    driverName: createTextSchema(MAX_NAME_LENGTH).nullish(),
  }),
  z.object({ code: z.literal('silent') }),
]);
export type WishRequest = z.infer<typeof wishRequestSchema>;

export const wishRequestListSchema = z
  .array(wishRequestSchema)
  .max(WISH_CODES.length + SEAT_CATEGORIES.length);

/** A wish keeps its `id` until its content changes, so a driver's confirmation never covers a later edit. */
export const wishSchema = wishRequestSchema.and(z.object({ id: idSchema, orderId: idSchema }));
export type Wish = z.infer<typeof wishSchema>;

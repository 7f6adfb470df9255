import { z } from 'zod';
import { CANCEL_REASONS, FARE_CORRECTION_REASONS, PAYMENT_KINDS, ROLES } from '../enums';
import { idSchema, instantSchema } from './primitives';

export const ORDER_EVENT_TYPES = [
  'created',
  'approved',
  'price_changed',
  'time_changed',
  'address_changed',
  'payment_changed',
  'wishes_changed',
  'driver_assigned',
  'driver_replaced',
  'driver_removed',
  'equipment_overridden',
  'fill_incomplete',
  'nanny_assigned',
  'nanny_removed',
  'seen',
  'checklist_confirmed',
  'en_route',
  'arrived',
  'waiting_started',
  'on_trip',
  'handed_over',
  'nobody_came',
  'done',
  'cancelled',
  'fare_corrected',
] as const;
export type OrderEventType = (typeof ORDER_EVENT_TYPES)[number];

/** Only `comment` can hold a passenger's details, so account deletion removes that key alone. */
const orderEventDetailsSchema = z
  .object({
    driverName: z.string(),
    previousDriverId: idSchema,
    previousDriverName: z.string(),
    /** The assigned driver is not the preferred or permanent driver. */
    isSubstitute: z.boolean(),
    /** A regular route assigned its permanent driver, rather than a dispatcher this one ride. */
    isRouteAssignment: z.boolean(),
    nannyName: z.string(),
    estimate: z.number(),
    previousEstimate: z.number(),
    scheduledAt: instantSchema.nullable(),
    paymentKind: z.enum(PAYMENT_KINDS),
    amount: z.number(),
    cancelReason: z.enum(CANCEL_REASONS),
    correctionReason: z.enum(FARE_CORRECTION_REASONS),
    comment: z.string(),
  })
  .partial();
export type OrderEventDetails = z.infer<typeof orderEventDetailsSchema>;

export const orderEventSchema = z.object({
  id: z.int(),
  type: z.enum(ORDER_EVENT_TYPES),
  tripId: idSchema.nullable(),
  /** Null for auto-assign and other changes that the server makes itself. */
  actorRole: z.enum(ROLES).nullable(),
  actorName: z.string().nullable(),
  details: orderEventDetailsSchema,
  createdAt: instantSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

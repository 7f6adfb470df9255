import { z } from 'zod';
import {
  CANCEL_REASONS,
  ORDER_STATES,
  PAYMENT_KINDS,
  PURPOSES,
  REVIEW_REASONS,
  ROLES,
  ROUTE_SOURCES,
  SERVICE_CLASSES,
  TRIP_STATES,
} from '../enums';
import { coordinatesSchema, placeSchema } from './place';
import { priceLineSchema } from './price';
import { contactSchema, idSchema, instantSchema } from './primitives';
import { bookedTariffSchema } from './tariffs';
import { wishSchema } from './wish';

const handoverSchema = z.object({
  outcome: z.enum(['handed_over', 'nobody_came']),
  /** The adult who received the child. Null for `nobody_came`. */
  recipientName: z.string().nullable(),
  reportedAt: instantSchema,
});
export type Handover = z.infer<typeof handoverSchema>;

const cancellationSchema = z.object({
  reason: z.enum(CANCEL_REASONS),
  comment: z.string().optional(),
  /** Null when the server cancelled the trip itself. */
  actorRole: z.enum(ROLES).nullable(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

const tripSummarySchema = z.object({
  id: idSchema,
  state: z.enum(TRIP_STATES),
  driverId: idSchema.nullable(),
  car: z.string().nullable(),
  plate: z.string().nullable(),
  fare: z.number().nullable(),
});

export const tripSchema = tripSummarySchema.extend({
  orderId: idSchema,
  /** One-based position of the car within its order. */
  carNumber: z.int(),
  /** `phone` is null once the trip has been over for an hour. `rating` is null without feedback. */
  driver: z
    .object({ name: z.string(), phone: z.string().nullable(), rating: z.number().nullable() })
    .nullable(),
  nanny: contactSchema.extend({ id: idSchema }).nullable(),
  driverLat: z.number().nullable(),
  driverLng: z.number().nullable(),
  heading: z.number().nullable(),
  /** When the position was taken, by the server's clock. */
  positionAt: instantSchema.nullable(),
  /** Minutes to the pickup in en_route, and to the destination in on_trip. */
  etaMin: z.int().nullable(),
  confirmedWishIds: z.array(idSchema),
  handover: handoverSchema.nullable(),
  cancellation: cancellationSchema.nullable(),
  receipt: z.array(priceLineSchema).nullable(),
  feedback: z.object({ stars: z.int(), comment: z.string(), createdAt: instantSchema }).nullable(),
  assignedAt: instantSchema.nullable(),
  /** When the driver last opened the trip. A change that the driver must see resets it. */
  seenAt: instantSchema.nullable(),
  enRouteAt: instantSchema.nullable(),
  arrivedAt: instantSchema.nullable(),
  /** Null until a position shows the car at the pickup. In the future when the car is early. */
  waitingStartedAt: instantSchema.nullable(),
  onTripAt: instantSchema.nullable(),
  finishedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
});
export type Trip = z.infer<typeof tripSchema>;

export const orderSummarySchema = z.object({
  id: idSchema,
  number: z.int(),
  state: z.enum(ORDER_STATES),
  class: z.enum(SERVICE_CLASSES),
  originPlace: placeSchema,
  destPlace: placeSchema,
  scheduledAt: instantSchema.nullable(),
  carCount: z.int(),
  purpose: z.enum(PURPOSES),
  /** Per car. */
  estimate: z.number(),
  total: z.number(),
  wishes: z.array(wishSchema),
  createdAt: instantSchema,
  trips: z.array(tripSummarySchema),
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

export const routeSchema = z.object({
  km: z.number(),
  minutes: z.int(),
  routeSource: z.enum(ROUTE_SOURCES),
  /** The road geometry. Null when `routeSource` is `estimate`. */
  routePath: z.array(coordinatesSchema).nullable(),
});
export type RoadRoute = z.infer<typeof routeSchema>;

export const orderSchema = orderSummarySchema.extend({
  ...routeSchema.shape,
  profileId: idSchema.nullable(),
  createdBy: idSchema.nullable(),
  paymentMethodId: idSchema.nullable(),
  payment: z.object({
    kind: z.enum(PAYMENT_KINDS),
    cardLast4: z.string().nullable(),
    companyName: z.string().nullable(),
    /** The company was deactivated or unlinked after booking, so another payment is needed. */
    isUnavailable: z.boolean(),
  }),
  costCenter: z.string().nullable(),
  note: z.string(),
  currency: z.literal('RUB'),
  tariff: bookedTariffSchema,
  isPriceApproved: z.boolean(),
  /** What dispatch has yet to review. */
  reviewReasons: z.array(z.enum(REVIEW_REASONS)),
  delivery: z.object({ recipientName: z.string(), recipientPhone: z.string(), cargo: z.string() }).nullable(),
  rider: contactSchema.nullable(),
  transferNumber: z.string().nullable(),
  routeRequestId: idSchema.nullable(),
  /** The preferred driver, or the permanent driver of a regular route. */
  requestedDriverId: idSchema.nullable(),
  trackingUrl: z.string().nullable(),
  trips: z.array(tripSchema),
});
export type Order = z.infer<typeof orderSchema>;

import { z } from 'zod';
import { CUSTOM_REASONS, DISPATCH_ALERTS } from '../dispatch-alerts';
import { TRIP_STATES, WISH_CODES } from '../enums';
import { driverSchema, staffMemberSchema } from './fleet';
import { orderSchema, orderSummarySchema, tripSchema } from './order';
import { orderEventSchema } from './order-event';
import { contactSchema, idSchema, instantSchema } from './primitives';

const triageSchema = z.object({
  /** Null after the passenger deleted their account. */
  passenger: contactSchema.extend({ id: idSchema }).nullable(),
  /** Why the order needs a person. Not empty means that it is custom. */
  customReasons: z.array(z.enum(CUSTOM_REASONS)),
  /** Most urgent first. */
  alerts: z.array(z.enum(DISPATCH_ALERTS)),
});

export const queueItemSchema = orderSummarySchema.omit({ wishes: true }).extend({
  ...triageSchema.shape,
  reviewReasons: orderSchema.shape.reviewReasons,
  wishCodes: z.array(z.enum(WISH_CODES)),
  isRegularRide: z.boolean(),
  trips: z.array(
    z.object({
      id: idSchema,
      state: z.enum(TRIP_STATES),
      driverId: idSchema.nullable(),
      driverName: z.string().nullable(),
      plate: z.string().nullable(),
    }),
  ),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

const dispatchTripSchema = tripSchema.extend({
  alerts: triageSchema.shape.alerts,
  /** Wishes that the assigned car cannot meet and that no dispatcher has overridden. */
  unmetWishIds: z.array(idSchema),
  /** Why the last attempt to fill the order left this car searching. */
  unfilledReason: z.enum(['no_free_driver', 'no_fitting_driver']).nullable(),
});
export type DispatchTrip = z.infer<typeof dispatchTripSchema>;

export const dispatchOrderSchema = orderSchema.extend({
  ...triageSchema.shape,
  trips: z.array(dispatchTripSchema),
  events: z.array(orderEventSchema),
});
export type DispatchOrder = z.infer<typeof dispatchOrderSchema>;

export const bookingSchema = z.object({
  orderId: idSchema,
  orderNumber: z.int(),
  start: instantSchema,
  end: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const driverCandidateSchema = driverSchema.extend({
  /** The passenger's preferred driver, or the route's permanent driver. */
  isPreferred: z.boolean(),
  isClassMatch: z.boolean(),
  unmetWishIds: z.array(idSchema),
  hasActiveTrip: z.boolean(),
  distanceKm: z.number().nullable(),
  etaMin: z.int().nullable(),
  /** A booking that overlaps this trip. Such a driver cannot be assigned. */
  conflict: bookingSchema.nullable(),
  /** A regular route of the driver that runs then but has no order for that date yet. It also prevents assignment. */
  conflictingRouteNumber: z.int().nullable(),
  nextBooking: bookingSchema.nullable(),
});
export type DriverCandidate = z.infer<typeof driverCandidateSchema>;

export const nannyCandidateSchema = staffMemberSchema.extend({ conflict: bookingSchema.nullable() });
export type NannyCandidate = z.infer<typeof nannyCandidateSchema>;

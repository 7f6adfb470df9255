import { z } from 'zod';
import { PASSENGER_CLASSES, PAYMENT_KINDS, ROUTE_REQUEST_STATES, TRIP_STATES, WISH_CODES } from '../enums';
import { priceSchema } from './dispatch';
import { bookingSchema } from './dispatch-order';
import type { EndpointTable } from './endpoint';
import { driverSchema } from './fleet';
import {
  checkWishesForClass,
  costCenterSchema,
  idempotencyHeadersSchema,
  noteSchema,
  riderSchema,
} from './order-request';
import { placeInputSchema, placeSchema } from './place';
import {
  contactSchema,
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives';
import { wishRequestListSchema } from './wish';

const weeklyScheduleSchema = z.object({
  /** ISO weekdays in Moscow: 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int().min(1).max(7)).min(1).max(7),
  /** `HH:mm`, Moscow time. */
  time: z.iso.time({ precision: -1, error: 'invalid_time' }),
});
export type WeeklySchedule = z.infer<typeof weeklyScheduleSchema>;

export const newRouteRequestSchema = weeklyScheduleSchema
  .extend({
    origin: placeInputSchema,
    dest: placeInputSchema,
    permanentDriver: z.boolean(),
    class: z.enum(PASSENGER_CLASSES).default('comfort_plus'),
    wishes: wishRequestListSchema.nullish(),
    rider: riderSchema.nullish(),
    /** Defaults to the passenger's default payment method. */
    paymentMethodId: idSchema.nullish(),
    costCenter: costCenterSchema.nullish(),
    note: noteSchema.nullish(),
  })
  .superRefine(checkWishesForClass);
export type NewRouteRequest = z.infer<typeof newRouteRequestSchema>;

/** Both dates are inclusive. */
export const routePauseSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine((pause) => pause.startDate <= pause.endDate, { path: ['endDate'], error: 'too_small' });
export type RoutePause = z.infer<typeof routePauseSchema>;

const routeRideSchema = z.object({
  date: dateSchema,
  /** `planned` is a date whose order has not been created yet. */
  status: z.enum(['planned', 'ordered', 'skipped', 'paused', 'failed']),
  failureReason: z
    .enum(['corporate_unavailable', 'corporate_limit_exceeded', 'payment_method_removed'])
    .nullable(),
  order: z
    .object({
      id: idSchema,
      number: z.int(),
      tripState: z.enum(TRIP_STATES),
      driverId: idSchema.nullable(),
      driverName: z.string().nullable(),
    })
    .nullable(),
});
export type RouteRide = z.infer<typeof routeRideSchema>;
export type RideFailureReason = NonNullable<RouteRide['failureReason']>;

const routeRequestSchema = weeklyScheduleSchema.extend({
  id: idSchema,
  number: z.int(),
  profileId: idSchema,
  passenger: contactSchema,
  state: z.enum(ROUTE_REQUEST_STATES),
  origin: placeSchema,
  dest: placeSchema,
  permanentDriver: z.boolean(),
  driverId: idSchema.nullable(),
  driver: driverSchema.pick({ name: true, phone: true, car: true, plate: true, rating: true }).nullable(),
  nanny: contactSchema.extend({ id: idSchema }).nullable(),
  class: z.enum(PASSENGER_CLASSES),
  wishes: wishRequestListSchema,
  rider: contactSchema.nullable(),
  /** Null after the passenger removed the payment method. */
  paymentMethodId: idSchema.nullable(),
  paymentKind: z.enum(PAYMENT_KINDS).nullable(),
  costCenter: z.string().nullable(),
  note: z.string(),
  km: z.number(),
  minutes: z.int(),
  /** The price of one ride: the approved price, or else the estimate on the current tariff. */
  estimate: z.number(),
  isPriceApproved: z.boolean(),
  pause: z.object({ startDate: dateSchema, endDate: dateSchema }).nullable(),
  declineReason: z.string().nullable(),
  /** The dates of the coming week. Empty unless the route is active. */
  rides: z.array(routeRideSchema),
  createdAt: instantSchema,
});
export type RouteRequest = z.infer<typeof routeRequestSchema>;

const driverWeekSchema = z.object({
  routes: z.array(
    routeRequestSchema.pick({
      id: true,
      number: true,
      weekdays: true,
      time: true,
      minutes: true,
      origin: true,
      dest: true,
    }),
  ),
  /** Open trips other than the rides of the driver's own routes. */
  bookings: z.array(bookingSchema),
});
export type DriverWeek = z.infer<typeof driverWeekSchema>;

const routeDriverCandidateSchema = driverSchema.extend({
  isPreferred: z.boolean(),
  isClassMatch: z.boolean(),
  unmetWishCodes: z.array(z.enum(WISH_CODES)),
  conflict: z.object({ kind: z.enum(['route', 'order']), number: z.int() }).nullable(),
});
export type RouteDriverCandidate = z.infer<typeof routeDriverCandidateSchema>;

export const routeActivationSchema = z.object({
  /** Required when the passenger asked for a permanent driver. */
  driverId: idSchema.nullish(),
  nannyId: idSchema.nullish(),
  /** Required when the route leaves the service area. */
  price: priceSchema.nullish(),
});
export type RouteActivation = z.infer<typeof routeActivationSchema>;

export const routeDeclineSchema = z.object({ reason: createRequiredTextSchema(300) });

const routeAction = {
  access: ['passenger', 'dispatcher'],
  params: idParamsSchema,
  response: routeRequestSchema,
} as const;
const dispatchRouteAction = { ...routeAction, access: ['dispatcher'] } as const;

export const regularRouteEndpoints = {
  'POST /route-requests': {
    summary: 'Request a regular route',
    access: ['passenger'],
    headers: idempotencyHeadersSchema.partial(),
    body: newRouteRequestSchema,
    response: routeRequestSchema,
    status: 201,
  },
  'GET /route-requests': {
    summary: "List the caller's regular routes, newest first",
    access: ['passenger'],
    query: pageQuerySchema,
    response: createPageSchema(routeRequestSchema),
  },
  'GET /route-requests/:id': { ...routeAction, summary: 'Get a regular route with its coming rides' },
  'PUT /route-requests/:id/rides/:date': {
    ...routeAction,
    summary: 'Skip or restore the ride of one date',
    params: idParamsSchema.extend({ date: dateSchema }),
    body: z.object({ isSkipped: z.boolean() }),
  },
  'PUT /route-requests/:id/pause': {
    ...routeAction,
    summary: 'Pause the route for a range of dates, or resume it with null',
    body: z.object({ pause: routePauseSchema.nullable() }),
  },
  'PUT /route-requests/:id/payment': {
    ...routeAction,
    summary: 'Change the payment method of the route and its coming rides',
    body: z.object({ paymentMethodId: idSchema }),
  },
  'POST /route-requests/:id/end': {
    ...routeAction,
    summary: 'End or withdraw the route and cancel its coming rides',
  },
  'GET /dispatch/route-requests': {
    summary: 'List regular routes by state, newest first',
    access: ['dispatcher'],
    query: pageQuerySchema.extend({ state: z.enum(ROUTE_REQUEST_STATES).default('new') }),
    response: createPageSchema(routeRequestSchema).extend({
      counts: z.object({ new: z.int(), active: z.int() }),
    }),
  },
  'GET /dispatch/route-requests/:id/drivers': {
    ...dispatchRouteAction,
    summary: 'Rank permanent drivers for a route',
    response: z.array(routeDriverCandidateSchema),
  },
  'POST /dispatch/route-requests/:id/activate': {
    ...dispatchRouteAction,
    summary: 'Activate a route, or change the driver, nanny or price of an active one',
    body: routeActivationSchema,
  },
  'POST /dispatch/route-requests/:id/decline': {
    ...dispatchRouteAction,
    summary: 'Decline a new route',
    body: routeDeclineSchema,
  },
  'GET /dispatch/drivers/:id/week': {
    ...dispatchRouteAction,
    summary: "Get a driver's regular routes and other bookings",
    response: driverWeekSchema,
  },
} as const satisfies EndpointTable;

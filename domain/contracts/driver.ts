import { z } from 'zod';
import { PAYMENT_KINDS, TRIP_STATES } from '../enums';
import type { EndpointTable } from './endpoint';
import { driverSchema } from './fleet';
import { orderSchema, tripSchema } from './order';
import { coordinatesSchema } from './place';
import { contactSchema, idParamsSchema, idSchema, nameSchema } from './primitives';

const driverTripSchema = tripSchema.omit({ driver: true, feedback: true }).extend({
  order: orderSchema
    .pick({
      number: true,
      class: true,
      originPlace: true,
      destPlace: true,
      scheduledAt: true,
      createdAt: true,
      carCount: true,
      km: true,
      minutes: true,
      routePath: true,
      estimate: true,
      tariff: true,
      wishes: true,
      note: true,
      delivery: true,
      rider: true,
      transferNumber: true,
    })
    .extend({ paymentKind: z.enum(PAYMENT_KINDS), booker: contactSchema.nullable() }),
});
export type DriverTrip = z.infer<typeof driverTripSchema>;

const queuedActionSchema = z.object({
  /** Milliseconds between the tap and this request. A duration is unaffected by a wrong phone clock. */
  delayMs: z.int().default(0),
});

const tripStateRequestSchema = queuedActionSchema.extend({
  state: z.enum(TRIP_STATES),
  /** Where the phone was at the tap. */
  position: coordinatesSchema.nullish(),
});
export type TripStateRequest = z.infer<typeof tripStateRequestSchema>;

export const handoverRequestSchema = z.discriminatedUnion('outcome', [
  queuedActionSchema.extend({ outcome: z.literal('handed_over'), recipientName: nameSchema }),
  queuedActionSchema.extend({ outcome: z.literal('nobody_came') }),
]);
export type HandoverRequest = z.infer<typeof handoverRequestSchema>;

const access = ['driver'] as const;
const tripAction = { access, params: idParamsSchema, response: driverTripSchema } as const;

export const driverEndpoints = {
  'GET /driver/me': {
    summary: "Get the caller's car, equipment, shift and rating",
    access,
    response: driverSchema,
  },
  'PUT /driver/shift': {
    summary: 'Go on or off shift',
    access,
    body: z.object({ isOnShift: z.boolean() }),
    response: driverSchema,
  },
  'GET /driver/trips': {
    summary: "List the caller's open trips and those that ended within the last hour, earliest pickup first",
    access,
    response: z.array(driverTripSchema),
  },
  'POST /trips/:id/seen': { ...tripAction, summary: 'Record that the driver has opened the trip' },
  'POST /trips/:id/checklist': {
    ...tripAction,
    summary: 'Confirm that wishes are provided for. Ids of wishes edited since are ignored',
    body: z.object({ wishIds: z.array(idSchema).max(20) }),
  },
  'POST /trips/:id/state': {
    ...tripAction,
    summary: 'Move the trip to its next state. Repeating the current state changes nothing',
    body: tripStateRequestSchema,
  },
  'POST /trips/:id/handover': {
    ...tripAction,
    summary: 'Report who received the child, or that nobody came',
    body: handoverRequestSchema,
  },
} as const satisfies EndpointTable;

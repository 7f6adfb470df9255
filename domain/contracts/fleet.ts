import { z } from 'zod';
import { SEAT_CATEGORIES, SERVICE_CLASSES, TRIP_STATES } from '../enums';
import { normalizePlate, parsePlate } from '../plate';
import { MAX_CHILD_SEATS } from '../wishes';
import type { EndpointTable } from './endpoint';
import { coordinatesSchema } from './place';
import {
  accountPhoneSchema,
  contactSchema,
  createRequiredTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from './primitives';

const driverEquipmentSchema = z.object({
  class: z.enum(SERVICE_CLASSES),
  /** The number of seats carried, by category. */
  childSeats: z.partialRecord(z.enum(SEAT_CATEGORIES), z.int().min(0).max(MAX_CHILD_SEATS)),
  acceptsPets: z.boolean(),
  hasElderlyTraining: z.boolean(),
});
export type DriverEquipment = z.infer<typeof driverEquipmentSchema>;

/** A nanny or a dispatcher. */
export const staffMemberSchema = contactSchema.extend({ id: idSchema, isBlocked: z.boolean() });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const driverSchema = staffMemberSchema.extend({
  ...driverEquipmentSchema.shape,
  car: z.string(),
  plate: z.string(),
  isOnShift: z.boolean(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});
export type Driver = z.infer<typeof driverSchema>;

const fleetDriverSchema = driverSchema.extend({
  activeTrip: z.object({ id: idSchema, orderId: idSchema, state: z.enum(TRIP_STATES) }).nullable(),
  /** Null for a driver who is off shift and has no active trip. */
  position: coordinatesSchema
    .extend({ heading: z.number().nullable(), positionAt: instantSchema })
    .nullable(),
});
export type FleetDriver = z.infer<typeof fleetDriverSchema>;

export const staffRequestSchema = z.object({ name: nameSchema, phone: accountPhoneSchema });
export type StaffRequest = z.infer<typeof staffRequestSchema>;

export const driverRequestSchema = staffRequestSchema.extend({
  ...driverEquipmentSchema.partial().shape,
  class: z.enum(SERVICE_CLASSES),
  car: createRequiredTextSchema(60),
  plate: createRequiredTextSchema(20)
    .refine((plate) => parsePlate(plate) !== null, 'invalid_plate')
    .transform(normalizePlate),
});
export type DriverRequest = z.infer<typeof driverRequestSchema>;

const staffUpdateSchema = staffRequestSchema.extend({ isBlocked: z.boolean() }).partial();
export type StaffUpdate = z.infer<typeof staffUpdateSchema>;

const driverUpdateSchema = driverRequestSchema.extend({ isBlocked: z.boolean() }).partial();
export type DriverUpdate = z.infer<typeof driverUpdateSchema>;

const access = ['dispatcher'] as const;

export const fleetEndpoints = {
  'GET /dispatch/drivers': {
    summary: 'List all drivers with their positions',
    access,
    response: z.array(fleetDriverSchema),
  },
  'POST /dispatch/drivers': {
    summary: 'Add a driver and their car',
    access,
    body: driverRequestSchema,
    response: driverSchema,
    status: 201,
  },
  'PATCH /dispatch/drivers/:id': {
    summary:
      'Edit or block a driver. Blocking ends their sessions and returns their future trips to the queue',
    access,
    params: idParamsSchema,
    body: driverUpdateSchema,
    response: driverSchema,
  },
  'GET /dispatch/nannies': { summary: 'List the nanny roster', access, response: z.array(staffMemberSchema) },
  'POST /dispatch/nannies': {
    summary: 'Add a nanny',
    access,
    body: staffRequestSchema,
    response: staffMemberSchema,
    status: 201,
  },
  'PATCH /dispatch/nannies/:id': {
    summary: 'Edit or block a nanny. Blocking takes them off their future trips',
    access,
    params: idParamsSchema,
    body: staffUpdateSchema,
    response: staffMemberSchema,
  },
  'GET /dispatch/dispatchers': { summary: 'List dispatchers', access, response: z.array(staffMemberSchema) },
  'POST /dispatch/dispatchers': {
    summary: 'Add a dispatcher',
    access,
    body: staffRequestSchema,
    response: staffMemberSchema,
    status: 201,
  },
  'PATCH /dispatch/dispatchers/:id': {
    summary: 'Edit or block a dispatcher',
    access,
    params: idParamsSchema,
    body: staffUpdateSchema,
    response: staffMemberSchema,
  },
} as const satisfies EndpointTable;

import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { orderSchema, tripSchema } from './order';
import { createRequiredTextSchema } from './primitives';

/** The position and the driver's phone are null once the trip has ended. */
const trackedTripSchema = tripSchema.pick({
  id: true,
  carNumber: true,
  state: true,
  driver: true,
  car: true,
  plate: true,
  driverLat: true,
  driverLng: true,
  heading: true,
  positionAt: true,
  etaMin: true,
  finishedAt: true,
});

/** What anyone with the link may see: no price, payment, wishes, note or details of the booker. */
export const orderTrackingSchema = orderSchema
  .pick({
    number: true,
    state: true,
    class: true,
    originPlace: true,
    destPlace: true,
    scheduledAt: true,
    routePath: true,
  })
  .extend({ trips: z.array(trackedTripSchema) });
export type OrderTracking = z.infer<typeof orderTrackingSchema>;

export const trackingEndpoints = {
  'GET /tracking/:token': {
    summary: 'Follow an order by its tracking link. Answers 404 from an hour after the last trip ends',
    access: 'public',
    params: z.object({ token: createRequiredTextSchema(100) }),
    response: orderTrackingSchema,
  },
} as const satisfies EndpointTable;

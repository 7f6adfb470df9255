import { z } from 'zod';
import type { Coordinates } from '../geometry';
import type { EndpointTable } from './endpoint';
import { coordinatesSchema } from './place';
import { idSchema } from './primitives';

/** Unlike `instantSchema` it accepts any year, because a phone's clock may be reset to 1970. */
const phoneTimeSchema = z.iso.datetime({ offset: true, error: 'invalid_date' });

export const locationReportSchema = coordinatesSchema.extend({
  /** Null for a driver who is on shift with no active trip. */
  tripId: idSchema.nullable(),
  /** When the fix was taken, by the phone's clock. */
  recordedAt: phoneTimeSchema,
  /** Milliseconds between the fix and this report. A duration is unaffected by a wrong phone clock. */
  ageMs: z.number().nullish(),
  /** Degrees clockwise from north. Phones report a negative value when it is unknown. */
  heading: z.number().max(360).nullish(),
});
export type LocationReport = z.infer<typeof locationReportSchema>;

const locationResultSchema = z.object({
  /** False for a fix that is older than the latest one, or an impossible jump from it. */
  isAccepted: z.boolean(),
});
export type LocationResult = z.infer<typeof locationResultSchema>;

export interface DriverPosition extends Coordinates {
  driverId: string;
  tripId: string | null;
  heading: number | null;
  /** When the fix was taken, by the server's clock. */
  positionAt: string;
}

export const positionEndpoints = {
  'POST /driver/location': {
    summary: 'Report a position, as the driver:location socket event does',
    access: ['driver'],
    body: locationReportSchema,
    response: locationResultSchema,
  },
} as const satisfies EndpointTable;

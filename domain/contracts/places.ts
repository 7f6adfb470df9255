import { z } from 'zod';
import { MAX_ADDRESS_LENGTH } from '../limits';
import { ROLES } from '../enums';
import type { EndpointTable } from './endpoint';
import { placeSchema } from './place';
import { createTextSchema } from './primitives';

const coordinatesQuerySchema = z.object({
  lat: z.coerce.number<number>().min(-90).max(90),
  lng: z.coerce.number<number>().min(-180).max(180),
});

const placeSuggestionSchema = placeSchema.extend({
  /** For kind `airport`: the terminals to choose from, where they are known. */
  terminals: z.array(placeSchema).optional(),
  /** For kind `street`: the house number in the query that the address data does not have. */
  missingHouse: z.string().optional(),
});
export type PlaceSuggestion = z.infer<typeof placeSuggestionSchema>;

const pointDescriptionSchema = placeSchema.extend({
  /** For kind `pin`: the nearest known house, terminal, station or town center. */
  vicinity: z.object({ label: z.string(), distanceKm: z.number() }).optional(),
});
export type PointDescription = z.infer<typeof pointDescriptionSchema>;

export const placeEndpoints = {
  'GET /places/search': {
    summary: 'Suggest addresses and places, nearest to lat and lng first',
    access: ROLES,
    query: coordinatesQuerySchema.partial().extend({ q: createTextSchema(MAX_ADDRESS_LENGTH) }),
    response: z.array(placeSuggestionSchema),
  },
  'GET /places/nearest': {
    summary: 'Describe a point by its nearest address, keeping its coordinates',
    access: ROLES,
    query: coordinatesQuerySchema,
    response: pointDescriptionSchema,
  },
} as const satisfies EndpointTable;

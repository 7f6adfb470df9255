import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { placeInputSchema, placeSchema } from './place';
import { createRequiredTextSchema, idParamsSchema, idSchema, okSchema } from './primitives';

export const favoriteLabelSchema = createRequiredTextSchema(30);

export const favoriteSchema = placeSchema.extend({ id: idSchema, profileId: idSchema });
export type Favorite = z.infer<typeof favoriteSchema>;

const access = ['passenger'] as const;

export const favoriteEndpoints = {
  'GET /places': { summary: "List the caller's favorite places", access, response: z.array(favoriteSchema) },
  'POST /places': {
    summary: 'Save a favorite place',
    access,
    body: placeInputSchema.extend({ label: favoriteLabelSchema }),
    response: favoriteSchema,
    status: 201,
  },
  'PATCH /places/:id': {
    summary: 'Rename a favorite place',
    access,
    params: idParamsSchema,
    body: z.object({ label: favoriteLabelSchema }),
    response: favoriteSchema,
  },
  'DELETE /places/:id': {
    summary: 'Delete a favorite place',
    access,
    params: idParamsSchema,
    response: okSchema,
  },
} as const satisfies EndpointTable;

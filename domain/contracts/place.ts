import { z } from 'zod';
import { PLACE_KINDS } from '../enums';
import { createRequiredTextSchema, createTextSchema } from './primitives';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const placeInputSchema = coordinatesSchema.extend({
  label: createRequiredTextSchema(200),
  address: createRequiredTextSchema(300),
  kind: z.enum(PLACE_KINDS).nullish(),
  entrance: createTextSchema(30).nullish(),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const placeSchema = placeInputSchema.extend({ inServiceArea: z.boolean() });
export type Place = z.infer<typeof placeSchema>;

import { z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_ENTRANCE_LENGTH, MAX_PLACE_LABEL_LENGTH } from '../limits';
import { PLACE_KINDS } from '../enums';
import { createRequiredTextSchema, createTextSchema } from './primitives';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const placeInputSchema = coordinatesSchema.extend({
  label: createRequiredTextSchema(MAX_PLACE_LABEL_LENGTH),
  address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
  kind: z.enum(PLACE_KINDS).nullish(),
  entrance: createTextSchema(MAX_ENTRANCE_LENGTH).nullish(),
});
export type PlaceInput = z.infer<typeof placeInputSchema>;

export const placeSchema = placeInputSchema.extend({ inServiceArea: z.boolean() });
export type Place = z.infer<typeof placeSchema>;

import { z } from 'zod';
import { LANGUAGES, ROLES } from '../enums';
import type { EndpointTable } from './endpoint';
import { createRequiredTextSchema, idSchema, instantSchema, nameSchema, okSchema } from './primitives';

export const profileSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  /** Empty until the passenger has given a name. */
  name: z.string(),
  phone: z.string(),
  language: z.enum(LANGUAGES),
  companyId: idSchema.nullable(),
  pushToken: z.string().nullable(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = z
  .object({
    name: nameSchema,
    language: z.enum(LANGUAGES),
    pushToken: createRequiredTextSchema(500).nullable(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

const deletionPreviewSchema = z.object({
  /** The order whose ride is under way. Deletion is refused until it ends. */
  activeOrderId: idSchema.nullable(),
  openOrderCount: z.int(),
  openRouteCount: z.int(),
  openRentalCount: z.int(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const profileEndpoints = {
  'GET /me': { summary: "Get the caller's profile", access: ROLES, response: profileSchema },
  'PATCH /me': {
    summary: "Change the caller's name, language or push token",
    access: ROLES,
    body: profileChangesSchema,
    response: profileSchema,
  },
  'GET /me/deletion': {
    summary: 'Preview what deleting the account would cancel',
    access: ['passenger'],
    response: deletionPreviewSchema,
  },
  'DELETE /me': {
    summary: 'Delete the account and anonymize its trips',
    access: ['passenger'],
    response: okSchema,
  },
} as const satisfies EndpointTable;

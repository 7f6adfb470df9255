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

export const profileEndpoints = {
  'GET /me': { summary: "Get the caller's profile", access: ROLES, response: profileSchema },
  'PATCH /me': {
    summary: "Change the caller's name, language or push token",
    access: ROLES,
    body: z
      .object({
        name: nameSchema,
        language: z.enum(LANGUAGES),
        pushToken: createRequiredTextSchema(500).nullable(),
      })
      .partial(),
    response: profileSchema,
  },
  'DELETE /me': {
    summary: 'Delete the account and anonymize its trips',
    access: ['passenger'],
    response: okSchema,
  },
} as const satisfies EndpointTable;

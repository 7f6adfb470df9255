import { z } from 'zod';
import { LANGUAGES, ROLES } from '../enums';
import { extractDigits } from '../phone';
import type { EndpointTable } from './endpoint';
import { accountPhoneSchema, createRequiredTextSchema, nameSchema, okSchema } from './primitives';
import { profileSchema } from './profile';

export const sessionEndpoints = {
  'POST /sessions/code': {
    summary: 'Send a six-digit sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: accountPhoneSchema, language: z.enum(LANGUAGES).optional() }),
    response: z.object({ resendAfterSeconds: z.int() }),
  },
  'POST /sessions': {
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({
      phone: accountPhoneSchema,
      code: createRequiredTextSchema(20).transform(extractDigits),
      consent: z.literal(true, 'consent_required'),
      name: nameSchema.nullish(),
      language: z.enum(LANGUAGES).optional(),
    }),
    response: z.object({ token: z.string(), profile: profileSchema }),
  },
  'DELETE /sessions/current': { summary: 'Sign out', access: ROLES, response: okSchema },
} as const satisfies EndpointTable;

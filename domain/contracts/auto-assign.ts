import { z } from 'zod';
import type { EndpointTable } from './endpoint';

export const autoAssignSettingsSchema = z.object({
  enabled: z.boolean(),
  /** How long a trip stays in `searching` before auto-assign may take it. */
  delaySeconds: z.int().min(0).max(3600),
});
export type AutoAssignSettings = z.infer<typeof autoAssignSettingsSchema>;

export const autoAssignEndpoints = {
  'GET /dispatch/auto-assign': {
    summary: 'Get the auto-assign settings',
    access: ['dispatcher'],
    response: autoAssignSettingsSchema,
  },
  'PUT /dispatch/auto-assign': {
    summary: 'Turn auto-assign on or off and set its delay',
    access: ['dispatcher'],
    body: autoAssignSettingsSchema,
    response: autoAssignSettingsSchema,
  },
} as const satisfies EndpointTable;

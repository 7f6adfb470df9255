import { z } from 'zod';
import type { EndpointTable } from './endpoint';
import { okSchema } from './primitives';

const appConfigSchema = z.object({
  supportPhone: z.string(),
  operatorName: z.string(),
  mapStyleUrl: z.string().nullable(),
});

export const systemEndpoints = {
  'GET /health': { summary: 'Answer 200 when the database answers', access: 'public', response: okSchema },
  'GET /config': {
    summary: "Get the operator's public settings",
    access: 'public',
    response: appConfigSchema,
  },
} as const satisfies EndpointTable;

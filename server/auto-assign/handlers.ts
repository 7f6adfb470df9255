import type { autoAssignEndpoints } from '@/domain/contracts/auto-assign';
import type { Handlers } from '@/server/http/handlers';
import { loadAutoAssignSettings, saveAutoAssignSettings } from './settings';

export const autoAssignHandlers: Handlers<typeof autoAssignEndpoints> = {
  'GET /dispatch/auto-assign': loadAutoAssignSettings,
  'PUT /dispatch/auto-assign': async (context, { body }) => {
    await saveAutoAssignSettings(context, body);
    context.realtime.publishInvalidation({ dispatchers: true, queryKey: ['dispatch', 'auto-assign'] });
    return body;
  },
};

import type { fleetEndpoints } from '@/domain/contracts/fleet';
import type { Handlers } from '@/server/http/handlers';
import { addDispatcher, listDispatchers, updateDispatcher } from './dispatchers';
import { listFleetDrivers } from './load-drivers';
import { addDriver, updateDriver } from './manage-drivers';
import { addNanny, listNannies, updateNanny } from './nannies';

export const fleetHandlers: Handlers<typeof fleetEndpoints> = {
  'GET /dispatch/drivers': (context) => listFleetDrivers(context),
  'POST /dispatch/drivers': (context, { body }) => addDriver(context, body),
  'PATCH /dispatch/drivers/:id': (context, { user, params, body }) =>
    updateDriver(context, user, params.id, body),
  'GET /dispatch/nannies': (context) => listNannies(context),
  'POST /dispatch/nannies': (context, { body }) => addNanny(context, body),
  'PATCH /dispatch/nannies/:id': (context, { user, params, body }) =>
    updateNanny(context, user, params.id, body),
  'GET /dispatch/dispatchers': (context) => listDispatchers(context),
  'POST /dispatch/dispatchers': (context, { body }) => addDispatcher(context, body),
  'PATCH /dispatch/dispatchers/:id': (context, { user, params, body }) =>
    updateDispatcher(context, user.id, params.id, body),
};

import type { tariffEndpoints } from '@/domain/contracts/tariffs';
import type { Handlers } from '@/server/http/handlers';
import { updateTariff } from './update-tariff';

export const tariffHandlers: Handlers<typeof tariffEndpoints> = {
  'GET /tariffs': async (context) => Object.values(await context.tariffs.getAll()),
  'PUT /dispatch/tariffs/:class': (context, { params, body }) => updateTariff(context, params.class, body),
};

import type { systemEndpoints } from '@/domain/contracts/system';
import type { Handlers } from './handlers';

const HEALTH_QUERY = { text: 'SELECT 1', query_timeout: 3000 };

export const systemHandlers: Handlers<typeof systemEndpoints> = {
  'GET /health': async ({ client }) => {
    await client.query(HEALTH_QUERY);
    return { ok: true };
  },
  'GET /config': ({ config }) => ({
    supportPhone: config.supportPhone,
    operatorName: config.operatorName,
    mapStyleUrl: config.mapStyleUrl ?? null,
  }),
};

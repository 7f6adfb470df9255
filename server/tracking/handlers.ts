import type { trackingEndpoints } from '@/domain/contracts/tracking';
import type { Handlers } from '@/server/http/handlers';
import { getTrackedOrder } from './tracked-order';

export const trackingHandlers: Handlers<typeof trackingEndpoints> = {
  'GET /tracking/:token': (context, { params }) => getTrackedOrder(context, params.token),
};

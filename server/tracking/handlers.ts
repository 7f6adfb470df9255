import type { trackingEndpoints } from '@/domain/contracts/tracking';
import type { Handlers } from '@/server/http/handlers';
import { getOrderTracking } from './order-tracking';

export const trackingHandlers: Handlers<typeof trackingEndpoints> = {
  'GET /tracking/:token': (context, { params }) => getOrderTracking(context, params.token),
};

import type { positionEndpoints } from '@/domain/contracts/positions';
import type { Handlers } from '@/server/http/handlers';
import { reportLocation } from './report-location';

export const positionHandlers: Handlers<typeof positionEndpoints> = {
  'POST /driver/location': (context, { user, body }) => reportLocation(context, user.id, body),
};

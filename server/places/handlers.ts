import type { placeEndpoints } from '@/domain/contracts/places';
import { MOSCOW_CENTER } from '@/domain/geometry';
import type { Handlers } from '@/server/http/handlers';
import { describePoint } from './describe-point';
import { searchPlaces } from './search-places';

export const placeHandlers: Handlers<typeof placeEndpoints> = {
  'GET /places/search': (context, { query: { q, lat, lng } }) =>
    searchPlaces(context, q, lat === undefined || lng === undefined ? MOSCOW_CENTER : { lat, lng }),
  'GET /places/nearest': (context, { user, query }) => describePoint(context, query, user.language),
};

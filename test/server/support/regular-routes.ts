import type { NewRouteRequest, RouteActivation } from '@/domain/contracts/regular-routes';
import { PLACES } from './places';
import type { TestUser } from './users';

/** Business, Monday to Wednesday at 08:00, with a permanent driver. */
export function requestRoute(passenger: Pick<TestUser, 'api'>, overrides: Partial<NewRouteRequest> = {}) {
  return passenger.api.request('POST /route-requests', {
    headers: {},
    body: {
      origin: PLACES.tverskaya,
      dest: PLACES.arbat,
      weekdays: [1, 2, 3],
      time: '08:00',
      permanentDriver: true,
      class: 'business',
      ...overrides,
    },
  });
}

export function activateRoute(dispatcher: TestUser, { id }: { id: string }, body: RouteActivation) {
  return dispatcher.api.request('POST /dispatch/route-requests/:id/activate', { params: { id }, body });
}

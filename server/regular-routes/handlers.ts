import type { regularRouteEndpoints } from '@/domain/contracts/regular-routes';
import type { Handlers } from '@/server/http/handlers';
import { countOpenRoutes, listRoutes } from './list-routes';
import { changeRoutePayment, endRoute, restoreRide, setRoutePause, skipRide } from './manage-route';
import { requestRoute } from './request-route';
import { activateRoute, declineRoute } from './review-route';
import { listRouteDriverCandidates, loadDriverWeek } from './route-conflicts';
import { requireRoute, runWithLockedRoute } from './route-record';
import { loadRouteView } from './route-view';

async function runRouteAction(...[context, ...rest]: Parameters<typeof runWithLockedRoute>) {
  return loadRouteView(context, await runWithLockedRoute(context, ...rest));
}

export const regularRouteHandlers: Handlers<typeof regularRouteEndpoints> = {
  'POST /route-requests': async (context, { user, headers, body }) =>
    loadRouteView(context, await requestRoute(context, user.id, body, headers['idempotency-key'])),

  'GET /route-requests': (context, { user, query }) => listRoutes(context, { profileId: user.id }, query),

  'GET /route-requests/:id': async (context, { user, params }) =>
    loadRouteView(context, await requireRoute(context, params.id, user)),

  'PUT /route-requests/:id/rides/:date': (context, { user, params, body }) =>
    runRouteAction(context, params.id, user, (edit) =>
      body.isSkipped ? skipRide(edit, params.date) : restoreRide(edit, params.date),
    ),

  'PUT /route-requests/:id/pause': (context, { user, params, body }) =>
    runRouteAction(context, params.id, user, (edit) => setRoutePause(edit, body.pause)),

  'PUT /route-requests/:id/payment': (context, { user, params, body }) =>
    runRouteAction(context, params.id, user, (edit) => changeRoutePayment(edit, body.paymentMethodId)),

  'POST /route-requests/:id/end': (context, { user, params }) =>
    runRouteAction(context, params.id, user, endRoute),

  'GET /dispatch/route-requests': async (context, { query }) => {
    const [page, counts] = await Promise.all([
      listRoutes(context, { state: query.state }, query),
      countOpenRoutes(context),
    ]);
    return { ...page, counts };
  },

  'GET /dispatch/route-requests/:id/drivers': async (context, { user, params }) =>
    listRouteDriverCandidates(context, await requireRoute(context, params.id, user)),

  'POST /dispatch/route-requests/:id/activate': (context, { user, params, body }) =>
    runRouteAction(context, params.id, user, (edit) => activateRoute(edit, body)),

  'POST /dispatch/route-requests/:id/decline': (context, { user, params, body }) =>
    runRouteAction(context, params.id, user, (edit) => declineRoute(edit, body.reason)),

  'GET /dispatch/drivers/:id/week': (context, { params }) => loadDriverWeek(context, params.id),
};

import type { dispatchEndpoints } from '@/domain/contracts/dispatch';
import { matchesDriver, parseSearchTerms } from '@/domain/search-terms';
import type { Handlers } from '@/server/http/handlers';
import { cancelOrder, cancelTrip } from '@/server/orders/cancel-order';
import { findOrder, findOrderByTripId } from '@/server/orders/load-orders';
import { requireOrderAccess, requireTrip, updateOrder, updateTrip } from '@/server/orders/update-order';
import { recordHandover } from '@/server/trips/driver-confirmations';
import { amendOrder } from './amend-order';
import { approveOrder } from './approve-order';
import { assignDriver } from './assign-driver';
import { assignNanny } from './assign-nanny';
import { listDriverCandidates, listNannyCandidates } from './candidates';
import { fillOrder } from './fill-order';
import { listQueue } from './queue';
import { closeTrip, correctFare } from './settle-trip';
import { loadDispatchOrderView } from './triage';

const MAX_DRIVER_CANDIDATES = 50;

async function runOrderAction(...[context, ...rest]: Parameters<typeof updateOrder>) {
  return loadDispatchOrderView(context, await updateOrder(context, ...rest));
}

async function runTripAction(...[context, ...rest]: Parameters<typeof updateTrip>) {
  return loadDispatchOrderView(context, await updateTrip(context, ...rest));
}

export const dispatchHandlers: Handlers<typeof dispatchEndpoints> = {
  'GET /dispatch/orders': (context, { query }) => listQueue(context, query),

  'GET /dispatch/orders/:id': async (context, { user, params }) =>
    loadDispatchOrderView(context, requireOrderAccess(await findOrder(context, params.id), user)),

  'PATCH /dispatch/orders/:id': async (context, { user, params, body }) =>
    loadDispatchOrderView(context, await amendOrder(context, user, params.id, body)),

  'POST /dispatch/orders/:id/approve': (context, { user, params, body }) =>
    runOrderAction(context, params.id, user, (edit) => approveOrder(edit, body.price ?? null)),

  'POST /dispatch/orders/:id/cancel': (context, { user, params, body }) =>
    runOrderAction(context, params.id, user, (edit) => cancelOrder(edit, body)),

  'POST /dispatch/orders/:id/fill': (context, { user, params }) =>
    runOrderAction(context, params.id, user, (edit) => fillOrder(context, edit)),

  'GET /dispatch/trips/:id/drivers': async (context, { user, params, query }) => {
    const order = requireOrderAccess(await findOrderByTripId(context, params.id), user);
    const candidates = await listDriverCandidates(context, context, order, requireTrip(order, params.id));
    const terms = parseSearchTerms(query.q ?? '');
    return candidates
      .filter((driver) => !terms || matchesDriver(terms, driver))
      .slice(0, MAX_DRIVER_CANDIDATES);
  },

  'GET /dispatch/trips/:id/nannies': async (context, { user, params }) => {
    const order = requireOrderAccess(await findOrderByTripId(context, params.id), user);
    return listNannyCandidates(context, order, requireTrip(order, params.id));
  },

  'POST /dispatch/trips/:id/assign': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => assignDriver(edit, trip, body)),

  'POST /dispatch/trips/:id/nanny': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => assignNanny(edit, trip, body.nannyId)),

  'POST /dispatch/trips/:id/cancel': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => cancelTrip(edit, trip, body)),

  'POST /dispatch/trips/:id/handover': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => recordHandover(edit, trip, body)),

  'POST /dispatch/trips/:id/close': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => closeTrip(edit, trip, body.comment)),

  'POST /dispatch/trips/:id/fare-corrections': (context, { user, params, body }) =>
    runTripAction(context, params.id, user, (edit, trip) => correctFare(edit, trip, body)),
};

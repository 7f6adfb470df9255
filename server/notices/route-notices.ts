import type { RideFailureReason } from '@/domain/contracts/regular-routes';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/transaction';
import { createNotice, DISPATCHERS } from './create-notice';
import {
  describeRideFailure,
  describeRouteActivation,
  describeRouteAssignment,
  describeRouteDecline,
  describeRouteDriverChange,
} from './texts/routes';

// Each function reads the route through `tx`, so call it after updating the row.

async function loadRoute({ db }: Transaction, routeRequestId: string) {
  const { name, ...route } = await db
    .selectFrom('routeRequests')
    .leftJoin('drivers', 'drivers.id', 'routeRequests.driverId')
    .leftJoin('profiles', 'profiles.id', 'drivers.id')
    .select(['routeRequests.id', 'profileId', 'driverId', 'number', 'time', 'approvedPrice', 'declineReason'])
    .select(['name', 'car', 'plate'])
    .where('routeRequests.id', '=', routeRequestId)
    .executeTakeFirstOrThrow();
  return { ...route, driver: name === null ? null : { name } };
}

type Route = Awaited<ReturnType<typeof loadRoute>>;

async function notifyPermanentDriver(context: ServerContext, tx: Transaction, route: Route) {
  if (!route.driverId) return;
  await createNotice(context, tx, {
    recipient: route.driverId,
    kind: 'route_activated',
    text: describeRouteAssignment(route),
    routeRequestId: route.id,
    hasSms: true,
  });
}

export async function notifyRouteActivated(context: ServerContext, tx: Transaction, routeRequestId: string) {
  const route = await loadRoute(tx, routeRequestId);
  await createNotice(context, tx, {
    recipient: route.profileId,
    kind: 'route_activated',
    text: describeRouteActivation(route),
    routeRequestId,
    hasSms: route.approvedPrice !== null,
  });
  await notifyPermanentDriver(context, tx, route);
}

export async function notifyRouteDeclined(context: ServerContext, tx: Transaction, routeRequestId: string) {
  const route = await loadRoute(tx, routeRequestId);
  const text = describeRouteDecline(route);
  await createNotice(context, tx, {
    recipient: route.profileId,
    kind: 'route_declined',
    text,
    routeRequestId,
  });
}

export async function notifyRouteDriverChanged(
  context: ServerContext,
  tx: Transaction,
  routeRequestId: string,
) {
  const route = await loadRoute(tx, routeRequestId);
  await createNotice(context, tx, {
    recipient: route.profileId,
    kind: 'route_driver_changed',
    text: describeRouteDriverChange(route),
    routeRequestId,
    hasSms: true,
  });
  await notifyPermanentDriver(context, tx, route);
}

/** Reports a date once, however often its ride is attempted. */
export async function notifyRouteRideFailed(
  context: ServerContext,
  tx: Transaction,
  routeRequestId: string,
  date: string,
  reason: RideFailureReason,
) {
  const route = await loadRoute(tx, routeRequestId);
  const notice = {
    kind: 'route_ride_failed',
    text: describeRideFailure(route, date, reason),
    routeRequestId,
    deduplicationKey: `ride-failed-${routeRequestId}-${date}`,
  } as const;
  await createNotice(context, tx, { ...notice, recipient: route.profileId, hasSms: true });
  await createNotice(context, tx, { ...notice, recipient: DISPATCHERS });
}

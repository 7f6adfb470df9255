import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { RouteRequest, RouteRide } from '@/domain/contracts/regular-routes';
import { calculateEstimate } from '@/domain/fare';
import { createNotFoundError } from '@/domain/errors';
import { getMoscowDate } from '@/domain/moscow-time';
import { isDatePaused, isRideInFuture, listComingRideDates } from '@/domain/regular-route';
import type { ServerContext } from '@/server/context';
import type { RouteRecord } from './route-record';

type StoredRide = Awaited<ReturnType<typeof loadStoredRides>>[number];

function loadStoredRides({ db }: ServerContext, routeIds: string[], today: string) {
  return db
    .selectFrom('routeRides')
    .leftJoin('orders', 'orders.id', 'routeRides.orderId')
    .leftJoin('trips', 'trips.orderId', 'orders.id')
    .leftJoin('profiles', 'profiles.id', 'trips.driverId')
    .select(['routeRides.routeRequestId', 'date', 'status', 'failureReason', 'orders.id', 'number'])
    .select(['trips.state as tripState', 'driverId', 'profiles.name as driverName'])
    .where('routeRides.routeRequestId', 'in', routeIds)
    .where('date', '>=', today)
    .execute();
}

function loadRelations({ db }: ServerContext, routeIds: string[]) {
  return db
    .selectFrom('routeRequests as route')
    .innerJoin('profiles as passenger', 'passenger.id', 'route.profileId')
    .leftJoin('paymentMethods', 'paymentMethods.id', 'route.paymentMethodId')
    .select(['route.id', 'passenger.name', 'passenger.phone', 'paymentMethods.kind as paymentKind'])
    .select(({ selectFrom }) => [
      jsonObjectFrom(
        selectFrom('drivers')
          .innerJoin('profiles', 'profiles.id', 'drivers.id')
          .select(['profiles.name', 'profiles.phone', 'car', 'plate', 'rating'])
          .whereRef('drivers.id', '=', 'route.driverId'),
      ).as('driver'),
      jsonObjectFrom(
        selectFrom('nannies')
          .select(['nannies.id', 'nannies.name', 'nannies.phone'])
          .whereRef('nannies.id', '=', 'route.nannyId'),
      ).as('nanny'),
    ])
    .where('route.id', 'in', routeIds)
    .execute();
}

function toRideView({
  date,
  status,
  failureReason,
  id,
  number,
  tripState,
  driverId,
  driverName,
}: StoredRide): RouteRide {
  const order = id && number && tripState ? { id, number, tripState, driverId, driverName } : null;
  return { date, status, failureReason, order };
}

function listRides(route: RouteRecord, storedRides: StoredRide[], now: Date): RouteRide[] {
  if (route.state !== 'active') return [];
  return listComingRideDates(route, now).flatMap((date): RouteRide[] => {
    const storedRide = storedRides.find((ride) => ride.routeRequestId === route.id && ride.date === date);
    const isPaused = isDatePaused(route, date);
    if (storedRide && (storedRide.status === 'ordered' || !isPaused)) return [toRideView(storedRide)];
    return isRideInFuture(route, date, now)
      ? [{ date, status: isPaused ? 'paused' : 'planned', failureReason: null, order: null }]
      : [];
  });
}

export async function loadRouteViews(context: ServerContext, routes: RouteRecord[]): Promise<RouteRequest[]> {
  if (routes.length === 0) return [];
  const now = context.now();
  const today = getMoscowDate(now);
  const routeIds = routes.map((route) => route.id);
  const [tariffs, relations, storedRides] = await Promise.all([
    context.tariffs.getAll(),
    loadRelations(context, routeIds),
    loadStoredRides(context, routeIds, today),
  ]);

  return routes.flatMap((route) => {
    const related = relations.find(({ id }) => id === route.id);
    // The passenger may have deleted their account since the route was loaded.
    if (!related) return [];
    const {
      idempotencyKey,
      nannyId,
      routeSource,
      routePath,
      approvedPrice,
      approvedSurcharges,
      pauseStartDate,
      pauseEndDate,
      decidedBy,
      ...fields
    } = route;
    return {
      ...fields,
      passenger: { name: related.name, phone: related.phone },
      driver: related.driver,
      nanny: related.nanny,
      paymentKind: related.paymentKind,
      estimate: approvedPrice ?? calculateEstimate(tariffs[route.class], route, route.wishes),
      isPriceApproved: approvedPrice !== null,
      pause:
        pauseStartDate && pauseEndDate && pauseEndDate >= today
          ? { startDate: pauseStartDate, endDate: pauseEndDate }
          : null,
      rides: listRides(route, storedRides, now),
    };
  });
}

export async function loadRouteView(context: ServerContext, route: RouteRecord): Promise<RouteRequest> {
  const [view] = await loadRouteViews(context, [route]);
  if (!view) throw createNotFoundError('Regular route');
  return view;
}

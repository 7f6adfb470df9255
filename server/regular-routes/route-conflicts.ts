import type { DriverWeek, RouteDriverCandidate } from '@/domain/contracts/regular-routes';
import { findUnmetWishes } from '@/domain/driver-fit';
import { sortByKey } from '@/domain/driver-ranking';
import { doSchedulesOverlap, findOverlappingRideDate, isRideInFuture } from '@/domain/regular-route';
import { findWish } from '@/domain/wishes';
import type { ServerContext } from '@/server/context';
import type { Executor } from '@/server/db/connection';
import {
  createBookingConflictError,
  createRouteConflictError,
  loadActiveRoutes,
  loadBookings,
  toBookingView,
  type Assignee,
  type AssigneeFilter,
} from '@/server/dispatch/bookings';
import { requireDriver, selectDrivers } from '@/server/fleet/load-drivers';
import type { RouteEdit, RouteRecord } from './route-record';

/** Other routes and open trips that overlap a future ride of `route`. */
async function loadConflicts(executor: Executor, route: RouteRecord, filter: AssigneeFilter, now: Date) {
  const routes = await loadActiveRoutes(executor, filter);
  const bookings = await loadBookings(executor, filter);
  return {
    routes: routes.filter((other) => other.id !== route.id && doSchedulesOverlap(route, other)),
    bookings: bookings.filter((booking) => {
      const date = booking.routeRequestId === route.id ? null : findOverlappingRideDate(route, booking);
      return date !== null && isRideInFuture(route, date, now);
    }),
  };
}

export async function assertFreeForRoute(
  { context, tx, route }: RouteEdit,
  assignee: Assignee,
): Promise<void> {
  const { routes, bookings } = await loadConflicts(tx, route, assignee, context.now());
  if (routes[0]) throw createRouteConflictError(assignee, routes[0]);
  if (bookings[0]) throw createBookingConflictError(assignee, bookings[0]);
}

export async function listRouteDriverCandidates(
  context: ServerContext,
  route: RouteRecord,
): Promise<RouteDriverCandidate[]> {
  const drivers = await selectDrivers(context).where('isBlocked', '=', false).orderBy('name').execute();
  const { routes, bookings } = await loadConflicts(context, route, { column: 'driverId' }, context.now());
  const conflictByDriverId = new Map<string | null, RouteDriverCandidate['conflict']>();
  for (const booking of bookings)
    conflictByDriverId.set(booking.assigneeId, { kind: 'order', number: booking.orderNumber });
  for (const other of routes)
    conflictByDriverId.set(other.assigneeId, { kind: 'route', number: other.number });

  const candidates = drivers.map((driver) => ({
    ...driver,
    isPreferred: driver.id === findWish(route.wishes, 'preferred_driver')?.driverId,
    isClassMatch: driver.class === route.class,
    unmetWishCodes: [...new Set(findUnmetWishes(driver, route.wishes).map((wish) => wish.code))],
    conflict: conflictByDriverId.get(driver.id) ?? null,
  }));
  return sortByKey(candidates, (driver) => [
    !driver.isPreferred,
    driver.conflict !== null,
    !driver.isClassMatch,
    driver.unmetWishCodes.length,
  ]);
}

export async function loadDriverWeek(context: ServerContext, driverId: string): Promise<DriverWeek> {
  const driver: Assignee = { column: 'driverId', id: driverId };
  const [routes, bookings] = await Promise.all([
    loadActiveRoutes(context, driver),
    loadBookings(context, driver),
    requireDriver(context, driverId),
  ]);
  return {
    routes: routes.map(({ id, number, weekdays, time, minutes, origin, dest }) => ({
      id,
      number,
      weekdays,
      time,
      minutes,
      origin,
      dest,
    })),
    bookings: bookings
      .filter((booking) => !routes.some((route) => route.id === booking.routeRequestId))
      .map(toBookingView),
  };
}

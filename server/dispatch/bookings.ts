import type { NotNull } from 'kysely';
import type { Booking } from '@/domain/contracts/dispatch-order';
import { FINISHED_TRIP_STATES } from '@/domain/enums';
import { DomainError } from '@/domain/errors';
import { findOverlappingRideDate, isDatePaused, isRideInFuture } from '@/domain/regular-route';
import { doPeriodsOverlap, type Period } from '@/domain/schedule';
import type { Executor } from '@/server/db/connection';
import type { TripRecord } from '@/server/orders/order-record';
import type { OrderEdit } from '@/server/orders/update-order';

export type AssigneeColumn = 'driverId' | 'nannyId';

/** A driver or a nanny. */
export interface Assignee {
  column: AssigneeColumn;
  id: string;
}

/** One assignee, or every driver or nanny when `id` is omitted. */
export type AssigneeFilter = { column: AssigneeColumn; id?: string };

interface TripBooking extends Booking {
  assigneeId: string;
  tripId: string;
  routeRequestId: string | null;
}

/** Open trips, earliest first. */
export function loadBookings({ db }: Executor, { column, id }: AssigneeFilter): Promise<TripBooking[]> {
  return db
    .selectFrom('trips')
    .innerJoin('orders', 'orders.id', 'trips.orderId')
    .select([
      'trips.id as tripId',
      'orderId',
      'number as orderNumber',
      'routeRequestId',
      'plannedStart as start',
      'plannedEnd as end',
    ])
    .select(({ ref }) => ref(column).as('assigneeId'))
    .where((eb) => (id ? eb(column, '=', id) : eb(column, 'is not', null)))
    .where('trips.state', 'not in', FINISHED_TRIP_STATES)
    .orderBy('plannedStart')
    .$narrowType<{ assigneeId: NotNull; start: NotNull; end: NotNull }>()
    .execute();
}

export function toBookingView({ orderId, orderNumber, start, end }: Booking): Booking {
  return { orderId, orderNumber, start, end };
}

export function loadActiveRoutes({ db }: Executor, { column, id }: AssigneeFilter) {
  return db
    .selectFrom('routeRequests')
    .select([
      'id',
      'number',
      'origin',
      'dest',
      'weekdays',
      'time',
      'minutes',
      'pauseStartDate',
      'pauseEndDate',
    ])
    .select(({ ref }) => ref(column).as('assigneeId'))
    .where('state', '=', 'active')
    .where((eb) => (id ? eb(column, '=', id) : eb(column, 'is not', null)))
    .execute();
}

/** Active regular routes with a ride in `period` that has no order yet, and so no booking. */
export async function loadRouteConflicts(
  executor: Executor,
  filter: AssigneeFilter,
  period: Period,
  now: Date,
) {
  const routes = await loadActiveRoutes(executor, filter);
  const rides = routes.flatMap((route) => {
    const date = findOverlappingRideDate(route, period);
    return date !== null && isRideInFuture(route, date, now) && !isDatePaused(route, date)
      ? [{ route, date }]
      : [];
  });
  if (rides.length === 0) return [];

  const storedRides = await executor.db
    .selectFrom('routeRides')
    .select('routeRequestId')
    .where((eb) => eb.or(rides.map(({ route, date }) => eb.and({ routeRequestId: route.id, date }))))
    .execute();
  return rides
    .map(({ route }) => route)
    .filter((route) => !storedRides.some((ride) => ride.routeRequestId === route.id));
}

export function createBookingConflictError(assignee: Assignee, { orderNumber }: Booking): DomainError {
  const code = assignee.column === 'driverId' ? 'driver_busy' : 'nanny_busy';
  return new DomainError(
    code,
    `${assignee.column} ${assignee.id} has overlapping order ${orderNumber}`,
    undefined,
    { orderNumber },
  );
}

export function createRouteConflictError(
  assignee: Assignee,
  route: { number: number; time: string },
): DomainError {
  const code = assignee.column === 'driverId' ? 'driver_route_conflict' : 'nanny_busy';
  const message = `${assignee.column} ${assignee.id} has overlapping regular route ${route.number} at ${route.time}`;
  return new DomainError(code, message, undefined, { routeNumber: route.number, time: route.time });
}

/** The exclusion constraints on `trips` enforce the same rule. This check names the conflict. */
export async function assertAssigneeFree(
  { tx, now }: Pick<OrderEdit, 'tx' | 'now'>,
  assignee: Assignee,
  tripId: string,
  period: Period,
): Promise<void> {
  const bookings = await loadBookings(tx, assignee);
  const conflict = bookings.find((booking) => booking.tripId !== tripId && doPeriodsOverlap(booking, period));
  if (conflict) throw createBookingConflictError(assignee, conflict);

  const [route] = await loadRouteConflicts(tx, assignee, period, now);
  if (route) throw createRouteConflictError(assignee, route);
}

export function setPlannedPeriod(trip: TripRecord, period: { start: Date; end: Date }): void {
  trip.plannedStart = period.start.toISOString();
  trip.plannedEnd = period.end.toISOString();
}

import type { RideFailureReason } from '@/domain/contracts/regular-routes';
import { FINISHED_ORDER_STATES } from '@/domain/enums';
import { DomainError } from '@/domain/errors';
import { createMoscowInstant, getMoscowDate } from '@/domain/moscow-time';
import { isDatePaused, isRideInFuture, listComingRideDates } from '@/domain/regular-route';
import { isTripPending } from '@/domain/trip-state';
import { findWish } from '@/domain/wishes';
import { assignDriver, removeDriver, tryAssignment } from '@/server/dispatch/assign-driver';
import { assignNanny, removeNanny } from '@/server/dispatch/assign-nanny';
import type { Database } from '@/server/db/schema';
import { notifyRouteRideFailed } from '@/server/notices/route-notices';
import { buildOrder } from '@/server/orders/build-order';
import { submitOrderInTransaction } from '@/server/orders/create-order';
import { updateOrderInTransaction, type OrderEdit } from '@/server/orders/update-order';
import type { RouteEdit, RouteRecord } from './route-record';

type RideOutcome = Omit<Database['routeRides'], 'routeRequestId' | 'date'>;

export async function saveRide({ tx, route }: RouteEdit, date: string, outcome: RideOutcome): Promise<void> {
  await tx.db
    .insertInto('routeRides')
    .values({ routeRequestId: route.id, date, ...outcome })
    .onConflict((conflict) => conflict.columns(['routeRequestId', 'date']).doUpdateSet(outcome))
    .execute();
}

/** An unavailable driver or nanny leaves the ride in the queue, where dispatch picks a substitute. */
export async function assignRouteStaff(edit: OrderEdit, route: RouteRecord): Promise<void> {
  for (const trip of edit.order.trips.filter(({ state }) => isTripPending(state))) {
    if (route.driverId && trip.driverId === null)
      await tryAssignment(assignDriver(edit, trip, { driverId: route.driverId, isRouteAssignment: true }));
    if (route.nannyId && trip.nannyId === null && findWish(edit.order.wishes, 'nanny'))
      await tryAssignment(assignNanny(edit, trip, route.nannyId));
  }
}

/** Moves a ride from the route's previous driver to its new one. A substitute keeps their ride. */
export async function replaceRouteDriver(
  edit: OrderEdit,
  route: RouteRecord,
  previousDriverId: string,
): Promise<void> {
  for (const trip of edit.order.trips.filter(
    ({ state, driverId }) => isTripPending(state) && driverId === previousDriverId,
  )) {
    if (route.driverId)
      await assignDriver(edit, trip, {
        driverId: route.driverId,
        replaces: previousDriverId,
        isRouteAssignment: true,
      });
    else removeDriver(edit, trip);
  }
}

/** A substitute keeps their ride. */
export function removeRouteNanny(edit: OrderEdit, previousNannyId: string): void {
  for (const trip of edit.order.trips) {
    if (isTripPending(trip.state) && trip.nannyId === previousNannyId) removeNanny(edit, trip);
  }
}

/** Returns null if the passenger has removed the route's payment method. */
async function createRideOrder({ context, tx, route }: RouteEdit, date: string): Promise<string | null> {
  if (route.paymentMethodId === null) return null;
  const passenger = await tx.db
    .selectFrom('profiles')
    .select(['id', 'name', 'phone', 'language'])
    .where('id', '=', route.profileId)
    .executeTakeFirstOrThrow();
  const tariff = await tx.db
    .selectFrom('tariffs')
    .selectAll()
    .where('class', '=', route.class)
    .executeTakeFirstOrThrow();
  const request = {
    class: route.class,
    originPlace: route.origin,
    destPlace: route.dest,
    scheduledAt: createMoscowInstant(date, route.time).toISOString(),
    carCount: 1,
    paymentMethodId: route.paymentMethodId,
    costCenter: route.costCenter,
    wishes: route.wishes,
    rider: route.rider,
    note: route.note,
  };
  const newOrder = buildOrder({
    request,
    passenger,
    createdBy: null,
    route,
    tariff: { ...tariff, wishSurcharges: route.approvedSurcharges ?? tariff.wishSurcharges },
    now: context.now(),
    regularRoute: route,
  });
  const order = await submitOrderInTransaction(context, tx, { order: newOrder, actor: null });
  return order?.id ?? null;
}

async function tryOrderRide(edit: RouteEdit, date: string): Promise<RideOutcome> {
  const toFailure = (failureReason: RideFailureReason): RideOutcome => ({
    status: 'failed',
    orderId: null,
    failureReason,
  });
  try {
    const orderId = await createRideOrder(edit, date);
    return orderId
      ? { status: 'ordered', orderId, failureReason: null }
      : toFailure('payment_method_removed');
  } catch (error) {
    const code = error instanceof DomainError ? error.code : null;
    if (code === 'corporate_unavailable' || code === 'corporate_limit_exceeded') return toFailure(code);
    throw error;
  }
}

/** The coming dates that are neither ordered, skipped nor paused. A failed date is tried again. */
export function listMissingRideDates(
  route: RouteRecord,
  rides: readonly Database['routeRides'][],
  now: Date,
): string[] {
  if (route.state !== 'active') return [];
  return listComingRideDates(route, now).filter(
    (date) =>
      isRideInFuture(route, date, now) &&
      !isDatePaused(route, date) &&
      !rides.some((ride) => ride.date === date && ride.status !== 'failed'),
  );
}

export async function orderMissingRides(edit: RouteEdit): Promise<void> {
  const { context, tx, route } = edit;
  const now = context.now();
  const rides = await tx.db
    .selectFrom('routeRides')
    .selectAll()
    .where('routeRequestId', '=', route.id)
    .where('date', '>=', getMoscowDate(now))
    .execute();

  for (const date of listMissingRideDates(route, rides, now)) {
    const outcome = await tryOrderRide(edit, date);
    // Saved first: a date with no row counts as a conflicting ride of this very route.
    await saveRide(edit, date, outcome);
    if (outcome.orderId)
      await updateOrderInTransaction(context, tx, outcome.orderId, null, (orderEdit) =>
        assignRouteStaff(orderEdit, route),
      );
    if (outcome.failureReason)
      await notifyRouteRideFailed(context, tx, route.id, date, outcome.failureReason);
  }
}

/** Applies `applyEdit` to the open order of each of the route's rides, earliest first. */
export async function updateOpenRides(
  { context, tx, route, actor }: RouteEdit,
  applyEdit: (edit: OrderEdit, date: string) => Promise<void> | void,
): Promise<void> {
  const rides = await tx.db
    .selectFrom('routeRides')
    .innerJoin('orders', 'orders.id', 'routeRides.orderId')
    .select(['orders.id as orderId', 'date'])
    .where('routeRides.routeRequestId', '=', route.id)
    .where('orders.profileId', '=', route.profileId)
    .where('orders.state', 'not in', FINISHED_ORDER_STATES)
    .orderBy('date')
    .execute();
  for (const { orderId, date } of rides)
    await updateOrderInTransaction(context, tx, orderId, actor, (edit) => applyEdit(edit, date));
}

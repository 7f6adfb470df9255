import type { RoutePause } from '@/domain/contracts/regular-routes';
import { createValidationError } from '@/domain/errors';
import { getMoscowDate } from '@/domain/moscow-time';
import { canAmendOrder } from '@/domain/order-state';
import { isDatePaused, isRideInFuture, listComingRideDates } from '@/domain/regular-route';
import { cancelOrder, PASSENGER_REQUEST } from '@/server/orders/cancel-order';
import { changePayment, requireUsablePaymentMethod } from '@/server/orders/order-payment';
import { orderMissingRides, saveRide, updateOpenRides } from './ride-orders';
import { assertRouteState, saveRoute, type RouteEdit } from './route-record';

function assertComingRideDate({ context, route }: RouteEdit, date: string): void {
  assertRouteState(route, 'active');
  if (!listComingRideDates(route, context.now()).includes(date))
    throw createValidationError({ date: 'invalid_date' });
}

function deleteRide({ tx, route }: RouteEdit, date: string) {
  return tx.db.deleteFrom('routeRides').where('routeRequestId', '=', route.id).where('date', '=', date);
}

async function hasUncancelledOrder({ tx, route }: RouteEdit, date: string): Promise<boolean> {
  const ride = await tx.db
    .selectFrom('routeRides')
    .innerJoin('orders', 'orders.id', 'routeRides.orderId')
    .select('orders.state')
    .where('routeRides.routeRequestId', '=', route.id)
    .where('date', '=', date)
    .executeTakeFirst();
  return ride !== undefined && ride.state !== 'cancelled';
}

export async function skipRide(edit: RouteEdit, date: string): Promise<void> {
  assertComingRideDate(edit, date);
  await updateOpenRides(edit, (orderEdit, rideDate) => {
    if (rideDate === date) cancelOrder(orderEdit, PASSENGER_REQUEST);
  });
  if (await hasUncancelledOrder(edit, date)) throw createValidationError({ date: 'date_in_past' });
  await saveRide(edit, date, { status: 'skipped', orderId: null, failureReason: null });
}

/** Orders a skipped or cancelled ride again. */
export async function restoreRide(edit: RouteEdit, date: string): Promise<void> {
  assertComingRideDate(edit, date);
  if (await hasUncancelledOrder(edit, date)) return;
  if (!isRideInFuture(edit.route, date, edit.context.now()))
    throw createValidationError({ date: 'date_in_past' });
  await deleteRide(edit, date).execute();
  await orderMissingRides(edit);
}

/** A ride whose car has set off is left to finish. */
export async function setRoutePause(edit: RouteEdit, pause: RoutePause | null): Promise<void> {
  assertRouteState(edit.route, 'active');
  if (pause && pause.endDate < getMoscowDate(edit.context.now()))
    throw createValidationError({ 'pause.endDate': 'date_in_past' });
  await saveRoute(edit, { pauseStartDate: pause?.startDate ?? null, pauseEndDate: pause?.endDate ?? null });

  await updateOpenRides(edit, async (orderEdit, date) => {
    if (!isDatePaused(edit.route, date) || !canAmendOrder(orderEdit.order.trips)) return;
    cancelOrder(orderEdit, PASSENGER_REQUEST);
    // With no row, the date is ordered again if the pause is lifted.
    await deleteRide(edit, date).execute();
  });
  await orderMissingRides(edit);
}

export async function changeRoutePayment(edit: RouteEdit, paymentMethodId: string): Promise<void> {
  assertRouteState(edit.route, 'new', 'active');
  await requireUsablePaymentMethod(edit.tx, edit.route.profileId, paymentMethodId);
  await saveRoute(edit, { paymentMethodId });
  await updateOpenRides(edit, async (orderEdit) => {
    if (canAmendOrder(orderEdit.order.trips)) await changePayment(orderEdit, paymentMethodId);
  });
  await orderMissingRides(edit);
}

export async function endRoute(edit: RouteEdit): Promise<void> {
  assertRouteState(edit.route, 'new', 'active', 'ended');
  await saveRoute(edit, { state: 'ended' });
  await updateOpenRides(edit, (orderEdit) => {
    if (canAmendOrder(orderEdit.order.trips)) cancelOrder(orderEdit, PASSENGER_REQUEST);
  });
}

import { isDeepStrictEqual } from 'node:util';
import type { OrderAmendment } from '@/domain/contracts/dispatch';
import type { Tariff } from '@/domain/contracts/tariffs';
import { createValidationError } from '@/domain/errors';
import { calculateEstimate } from '@/domain/fare';
import { isSamePoint } from '@/domain/geometry';
import { getReviewReasons } from '@/domain/order-state';
import { findScheduleError, planTripPeriod } from '@/domain/schedule';
import { isTripOpen } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import type { RoadRouter } from '@/server/gateways/road-router';
import { findOrder } from '@/server/orders/load-orders';
import { assertOrderAmendable } from '@/server/orders/order-payment';
import type { Actor, OrderRecord } from '@/server/orders/order-record';
import { resolvePlace, toBookedTariff } from '@/server/orders/quote';
import { requireOrderAccess, updateOrder, type OrderEdit } from '@/server/orders/update-order';
import { setApprovedPrice } from './approve-order';
import { assertAssigneeFree, setPlannedPeriod } from './bookings';

type Addresses = Pick<OrderRecord, 'originPlace' | 'destPlace'>;
type Itinerary = NonNullable<Awaited<ReturnType<typeof planItinerary>>>;

function isOrderInServiceArea(order: OrderRecord): boolean {
  return order.originPlace.inServiceArea && order.destPlace.inServiceArea;
}

function hasSameAddresses(first: Addresses, second: Addresses): boolean {
  return isDeepStrictEqual([first.originPlace, first.destPlace], [second.originPlace, second.destPlace]);
}

/** Returns null if `amendment` names no address. */
async function planItinerary(
  router: RoadRouter,
  tariff: Tariff,
  order: OrderRecord,
  amendment: OrderAmendment,
) {
  if (!amendment.originPlace && !amendment.destPlace) return null;
  const originPlace = resolvePlace(amendment.originPlace ?? order.originPlace);
  const destPlace = resolvePlace(amendment.destPlace ?? order.destPlace);
  if (isSamePoint(originPlace, destPlace)) throw createValidationError({ destPlace: 'same_as_origin' });
  const route = await router.findRoute(originPlace, destPlace);
  const { freeWaitingMinutes } = toBookedTariff(tariff, originPlace);
  return { originPlace, destPlace, route, freeWaitingMinutes };
}

/** Returns whether an address changed. */
function changeAddresses(
  { order, addEvent }: OrderEdit,
  { originPlace, destPlace, route, freeWaitingMinutes }: Itinerary,
): boolean {
  if (hasSameAddresses({ originPlace, destPlace }, order)) return false;
  const hasOriginMoved = !isSamePoint(originPlace, order.originPlace);
  const hasDestMoved = !isSamePoint(destPlace, order.destPlace);
  order.originPlace = originPlace;
  order.destPlace = destPlace;
  addEvent('address_changed');

  if (hasOriginMoved) order.tariff.freeWaitingMinutes = freeWaitingMinutes;
  // A new entrance or label keeps the price, including an approved one.
  if (hasOriginMoved || hasDestMoved) {
    Object.assign(order, route);
    order.estimate = calculateEstimate(order.tariff, route, order.wishes);
    order.isPriceApproved = false;
  }
  if (order.state === 'needs_dispatch')
    order.reviewReasons = getReviewReasons({ ...order, isInServiceArea: isOrderInServiceArea(order) });
  return true;
}

/** Returns whether the time changed. */
function changeTime({ order, now, addEvent }: OrderEdit, requestedTime: string | null): boolean {
  const scheduledAt = requestedTime && new Date(requestedTime).toISOString();
  const isChanged = scheduledAt !== order.scheduledAt;
  // An unchanged pre-order stays valid inside its last 30 minutes, but an immediate order must stay in the area.
  if (isChanged || scheduledAt === null) {
    const scheduleError = findScheduleError(scheduledAt, isOrderInServiceArea(order), now);
    if (scheduleError) throw createValidationError({ scheduledAt: scheduleError });
  }
  if (!isChanged) return false;
  // Null would date the pickup, and so the billing month, by the time of booking.
  order.scheduledAt = scheduledAt ?? now.toISOString();
  addEvent('time_changed', { details: { scheduledAt } });
  return true;
}

async function moveBookings({ tx, order, now }: OrderEdit): Promise<void> {
  const period = planTripPeriod(order, now);
  for (const trip of order.trips.filter(({ state }) => isTripOpen(state))) {
    if (trip.driverId)
      await assertAssigneeFree({ tx, now }, { column: 'driverId', id: trip.driverId }, trip.id, period);
    if (trip.nannyId)
      await assertAssigneeFree({ tx, now }, { column: 'nannyId', id: trip.nannyId }, trip.id, period);
    setPlannedPeriod(trip, period);
    trip.seenAt = null;
  }
}

export async function amendOrder(
  context: ServerContext,
  actor: Actor,
  orderId: string,
  amendment: OrderAmendment,
): Promise<OrderRecord> {
  // Planned before the transaction, so that a slow router holds no lock unless another amendment intervenes.
  const snapshot = requireOrderAccess(await findOrder(context, orderId), actor);
  const tariff = (await context.tariffs.getAll())[snapshot.class];
  const snapshotItinerary = await planItinerary(context.router, tariff, snapshot, amendment);

  return updateOrder(context, orderId, actor, async (edit) => {
    const { order } = edit;
    assertOrderAmendable(order);
    const previousEstimate = order.estimate;
    const { scheduledAt = order.scheduledAt, price } = amendment;
    const itinerary = hasSameAddresses(order, snapshot)
      ? snapshotItinerary
      : await planItinerary(context.router, tariff, order, amendment);

    const isAddressChanged = itinerary !== null && changeAddresses(edit, itinerary);
    const isTimeChanged = changeTime(edit, scheduledAt);
    if (isAddressChanged || isTimeChanged) await moveBookings(edit);
    if (price !== undefined) setApprovedPrice(order, price);
    if (order.estimate !== previousEstimate)
      edit.addEvent('price_changed', { details: { previousEstimate, estimate: order.estimate } });
  });
}

import { getCustomReasons } from '@/domain/dispatch-alerts';
import { isTripOpen } from '@/domain/trip-state';
import type { OrderChange, OrderRecord, TripRecord } from '@/server/orders/order-record';
import { DISPATCHERS, type NoticeDraft } from './create-notice';
import { findEvent, isHandoverMissing, listAnnouncedAssignments, listEventTrips } from './order-change';
import { DISPATCH_TEXTS, DRIVER_TEXTS, prependOrder } from './texts/staff';

const EDIT_TYPES = ['time_changed', 'address_changed', 'wishes_changed', 'payment_changed'] as const;

const listDriverIds = (trips: TripRecord[]) => trips.flatMap((trip) => trip.driverId ?? []);

/** True if the order needs a dispatcher because of its wishes. */
function doWishesNeedAttention(order: OrderRecord): boolean {
  return getCustomReasons({ ...order, isPaymentUnavailable: false, requestedDriverId: null }).length > 0;
}

export function planDriverNotices(change: OrderChange): NoticeDraft[] {
  const { order, events } = change;
  const createDrafts = (kind: keyof typeof DRIVER_TEXTS, driverIds: string[]) =>
    driverIds.map((recipient) => ({
      recipient,
      kind,
      text: prependOrder(order, DRIVER_TEXTS[kind]),
      hasSms: true,
    }));

  const assignedIds = listDriverIds(listAnnouncedAssignments(change, 'driver_assigned', 'driver_replaced'));
  const removedIds = events.flatMap((event) => event.details.previousDriverId ?? []);
  const currentIds = listDriverIds(order.trips.filter((trip) => isTripOpen(trip.state)));
  return [
    ...createDrafts('driver_assigned', assignedIds),
    ...createDrafts('driver_removed', removedIds),
    ...createDrafts('cancelled', listDriverIds(listEventTrips(change, 'cancelled'))),
    ...EDIT_TYPES.flatMap((type) => (findEvent(change, type) ? createDrafts(type, currentIds) : [])),
  ];
}

export function planDispatchNotices(change: OrderChange): NoticeDraft[] {
  const { order, actor } = change;
  const kinds: (keyof typeof DISPATCH_TEXTS)[] = [];
  if (findEvent(change, 'wishes_changed') && actor?.role === 'passenger' && doWishesNeedAttention(order)) {
    kinds.push('wishes_need_attention');
  }
  if (findEvent(change, 'nobody_came')) kinds.push('nobody_came');
  if (isHandoverMissing(change)) kinds.push('handover_missing');
  return kinds.map((kind) => ({
    recipient: DISPATCHERS,
    kind,
    text: prependOrder(order, DISPATCH_TEXTS[kind]),
  }));
}

import type { OrderEventType } from '@/domain/contracts/order-event';
import { createNotFoundError } from '@/domain/errors';
import { calculateOrderTotal } from '@/domain/fare';
import { deriveOrderState } from '@/domain/order-state';
import { isPostTripAccessExpired } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { runTransaction, type Transaction } from '@/server/db/transaction';
import { recordOrderNotices } from '@/server/notices/order-notices';
import { assertCompanyCanPay, createCorporateUnavailableError, getBillingMonth } from './company-limit';
import { findOrder } from './load-orders';
import type { Actor, NewOrderEvent, OrderChange, OrderRecord, TripRecord } from './order-record';
import { saveOrderChange } from './save-order';

/** A locked order that a use case modifies in place. Nothing is saved unless it adds an event. */
export interface OrderEdit {
  tx: Transaction;
  order: OrderRecord;
  actor: Actor;
  now: Date;
  addEvent(type: OrderEventType, event?: Partial<Omit<NewOrderEvent, 'type'>>): void;
}

type ApplyOrderEdit = (edit: OrderEdit) => Promise<void> | void;

/** Another passenger's order is reported as missing. */
export function requireOrderAccess(order: OrderRecord | undefined, actor: Actor): OrderRecord {
  if (!order || (actor?.role === 'passenger' && order.profileId !== actor.id))
    throw createNotFoundError('Order');
  return order;
}

export function canDriverAccessTrip(trip: TripRecord, driverId: string, now: Date): boolean {
  return trip.driverId === driverId && !isPostTripAccessExpired(trip.finishedAt, now);
}

export function requireTrip(order: OrderRecord, tripId: string): TripRecord {
  const trip = order.trips.find(({ id }) => id === tripId);
  if (!trip) throw createNotFoundError('Trip');
  return trip;
}

/** Stores the change's notices in the transaction, and publishes it to sockets after the commit. */
export async function announceOrderChange(
  context: ServerContext,
  tx: Transaction,
  change: OrderChange,
): Promise<void> {
  await recordOrderNotices(context, tx, change);
  tx.afterCommit(() => context.realtime.publishOrderChange(change));
}

/** Waiting and fare corrections leave the estimate unchanged, so the limit never stops a ride under way. */
async function assertCompanyLimit(
  tx: Transaction,
  storedOrder: OrderRecord,
  order: OrderRecord,
): Promise<void> {
  if (order.companyId === null) return;
  const isNewSpend =
    order.estimate > storedOrder.estimate ||
    order.companyId !== storedOrder.companyId ||
    getBillingMonth(order) !== getBillingMonth(storedOrder);
  if (!isNewSpend) return;
  if (!order.company?.isAvailable) throw createCorporateUnavailableError();
  await assertCompanyCanPay(tx, order.companyId, order);
}

async function editLockedOrder(
  context: ServerContext,
  tx: Transaction,
  orderId: string,
  actor: Actor,
  applyEdit: ApplyOrderEdit,
): Promise<OrderRecord> {
  // Loaded in a statement after the lock: the locking statement's snapshot predates the previous holder's commit.
  const storedOrder = requireOrderAccess(await findOrder(tx, orderId), actor);
  const order = structuredClone(storedOrder);
  const now = context.now();
  const events: NewOrderEvent[] = [];

  await applyEdit({
    tx,
    order,
    actor,
    now,
    addEvent: (type, event) =>
      events.push({ type, tripId: null, details: {}, createdAt: now.toISOString(), ...event }),
  });
  if (events.length === 0) return storedOrder;

  order.state = deriveOrderState(order.trips, order.state === 'needs_dispatch');
  order.total = calculateOrderTotal(order.estimate, order.trips);
  await assertCompanyLimit(tx, storedOrder, order);

  const change = { order, actor, events };
  await saveOrderChange(tx, storedOrder, change, now);
  await announceOrderChange(context, tx, change);
  return order;
}

/** The order's row lock serializes every change to it and its trips. */
export async function updateOrderInTransaction(
  context: ServerContext,
  tx: Transaction,
  orderId: string,
  actor: Actor,
  applyEdit: ApplyOrderEdit,
): Promise<OrderRecord> {
  await tx.client.query({
    name: 'lock-order',
    text: 'SELECT FROM orders WHERE id = $1 FOR NO KEY UPDATE',
    values: [orderId],
  });
  return editLockedOrder(context, tx, orderId, actor, applyEdit);
}

export function updateOrder(
  context: ServerContext,
  orderId: string,
  actor: Actor,
  applyEdit: ApplyOrderEdit,
): Promise<OrderRecord> {
  return runTransaction(context, (tx) => updateOrderInTransaction(context, tx, orderId, actor, applyEdit));
}

/** Like `updateOrder`, for the order of `tripId`. A driver reaches only their own trip. */
export function updateTrip(
  context: ServerContext,
  tripId: string,
  actor: Actor,
  applyEdit: (edit: OrderEdit, trip: TripRecord) => Promise<void> | void,
): Promise<OrderRecord> {
  return runTransaction(context, async (tx) => {
    const { rows } = await tx.client.query<{ id: string }>({
      name: 'lock-trip-order',
      text: 'SELECT id FROM orders WHERE id = (SELECT order_id FROM trips WHERE id = $1) FOR NO KEY UPDATE',
      values: [tripId],
    });
    if (!rows[0]) throw createNotFoundError('Order');

    return editLockedOrder(context, tx, rows[0].id, actor, (edit) => {
      const trip = requireTrip(edit.order, tripId);
      if (actor?.role === 'driver' && !canDriverAccessTrip(trip, actor.id, edit.now))
        throw createNotFoundError('Order');
      return applyEdit(edit, trip);
    });
  });
}

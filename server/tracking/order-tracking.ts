import { orderTrackingSchema, type OrderTracking } from '@/domain/contracts/tracking';
import { createNotFoundError } from '@/domain/errors';
import { isPostTripAccessExpired, isTripOpen } from '@/domain/trip-state';
import type { ServerContext } from '@/server/context';
import { findOrderByNumber } from '@/server/orders/load-orders';
import { toTripView } from '@/server/orders/order-view';
import { matchesSecret } from '@/server/sessions/session-token';

const TOKEN_PATTERN = /^(\d{1,10})-(.+)$/;

async function findOrderByToken(context: ServerContext, token: string) {
  const [, orderNumber, secret] = TOKEN_PATTERN.exec(token) ?? [];
  if (!secret) return undefined;
  const order = await findOrderByNumber(context, Number(orderNumber));
  return order?.trackingSecret && matchesSecret(secret, order.trackingSecret) ? order : undefined;
}

/** An expired link is indistinguishable from a wrong one. */
export async function getOrderTracking(context: ServerContext, token: string): Promise<OrderTracking> {
  const order = await findOrderByToken(context, token);
  if (!order || order.trips.every((trip) => isPostTripAccessExpired(trip.finishedAt, context.now()))) {
    throw createNotFoundError('Tracking link');
  }
  const trips = order.trips.map((trip) => {
    const view = toTripView(context, order, trip);
    return isTripOpen(trip.state)
      ? view
      : { ...view, driver: view.driver && { ...view.driver, phone: null } };
  });
  // Parsing drops every field that the contract does not list.
  return orderTrackingSchema.parse({ ...order, trips });
}

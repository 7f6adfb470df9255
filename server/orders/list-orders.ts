import { z } from 'zod';
import type { OrderSummary } from '@/domain/contracts/order';
import type { OrderListQuery } from '@/domain/contracts/orders';
import { instantSchema } from '@/domain/contracts/primitives';
import { getPickupAt } from '@/domain/schedule';
import type { Executor } from '@/server/db/connection';
import { createPage, parseCursor } from '@/server/db/pagination';

const sortKeySchema = z.tuple([z.coerce.number().pipe(z.int32()), instantSchema]);

/** `afterCursor` compares with the cursor's order number ($4) and pickup time ($5). */
const SCOPES: Record<OrderListQuery['scope'], { filter: string; afterCursor: string; orderBy: string }> = {
  all: { filter: 'true', afterCursor: '(number, pickup_at) < ($4, $5)', orderBy: 'number DESC' },
  upcoming: {
    filter: `state NOT IN ('completed', 'cancelled')`,
    afterCursor: '(pickup_at, number) > ($5, $4)',
    orderBy: 'pickup_at, number',
  },
  past: {
    filter: `state IN ('completed', 'cancelled')`,
    afterCursor: '(pickup_at, number) < ($5, $4)',
    orderBy: 'pickup_at DESC, number DESC',
  },
};

const SELECT_SUMMARIES = `
  SELECT id, number, state, class, origin_place AS "originPlace", dest_place AS "destPlace",
    scheduled_at AS "scheduledAt", car_count AS "carCount", purpose, estimate, total, wishes,
    created_at AS "createdAt",
    (SELECT json_agg(trip) FROM (
      SELECT t.id, t.state, t.driver_id AS "driverId", t.car, t.plate, t.fare
      FROM trips t WHERE t.order_id = o.id ORDER BY t.car_number) trip) AS trips
  FROM orders o
  WHERE profile_id = $1 AND purpose = coalesce($2, purpose)`;

export async function listOrders(executor: Executor, profileId: string, query: OrderListQuery) {
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const { filter, afterCursor, orderBy } = SCOPES[query.scope];
  const { rows } = await executor.client.query<OrderSummary>({
    name: `list-orders-${query.scope}-${cursor ? 'next' : 'first'}`,
    text: `${SELECT_SUMMARIES} AND ${filter} AND ${cursor ? afterCursor : 'true'} ORDER BY ${orderBy} LIMIT $3`,
    values: [profileId, query.purpose, query.limit + 1, ...(cursor ?? [])],
  });
  return createPage(rows, query.limit, (order) => [order.number, getPickupAt(order)]);
}

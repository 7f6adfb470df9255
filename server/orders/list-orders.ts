import { z } from 'zod';
import type { OrderSummary } from '@/domain/contracts/order';
import type { OrderListQuery } from '@/domain/contracts/orders';
import { instantSchema } from '@/domain/contracts/primitives';
import type { Executor } from '@/server/db/connection';
import { createPage, cursorIntegerSchema, parseCursor } from '@/server/db/pagination';
import { SerializedJson } from '@/server/http/serialized-json';

const sortKeySchema = z.tuple([cursorIntegerSchema, instantSchema]);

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

const ISO_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

const SELECT_SUMMARIES = `
  SELECT number, to_char(pickup_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "pickupAt", (
    SELECT row_to_json(summary)::text FROM (
      SELECT id, number, state, class, origin_place AS "originPlace", dest_place AS "destPlace",
        car_count AS "carCount", purpose, estimate, total, wishes,
        to_char(scheduled_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "scheduledAt",
        to_char(created_at AT TIME ZONE 'UTC', ${ISO_FORMAT}) AS "createdAt",
        (SELECT json_agg(trip) FROM (
          SELECT t.id, t.state, t.driver_id AS "driverId", t.car, t.plate, t.fare
          FROM trips t WHERE t.order_id = o.id ORDER BY t.car_number) trip) AS trips
    ) summary
  ) AS json
  FROM orders o
  WHERE profile_id = $1 AND purpose = coalesce($2, purpose)`;

export async function listOrders(executor: Executor, profileId: string, query: OrderListQuery) {
  const cursor = parseCursor(query.cursor, sortKeySchema);
  const { filter, afterCursor, orderBy } = SCOPES[query.scope];
  const { rows } = await executor.client.query<{ number: number; pickupAt: string; json: string }>({
    name: `list-orders-${query.scope}-${cursor ? 'next' : 'first'}`,
    text: `${SELECT_SUMMARIES} AND ${filter} AND ${cursor ? afterCursor : 'true'} ORDER BY ${orderBy} LIMIT $3`,
    values: [profileId, query.purpose, query.limit + 1, ...(cursor ?? [])],
  });
  const { items, next } = createPage(rows, query.limit, (row) => [row.number, row.pickupAt]);
  return new SerializedJson<{ items: OrderSummary[]; next: string | null }>(
    `{"items":[${items.map((row) => row.json).join()}],"next":${JSON.stringify(next)}}`,
  );
}

import DataLoader from 'dataloader';
import type { Logger } from 'pino';
import type { Purpose } from '@/domain/enums';
import type { Executor } from '@/server/db/connection';
import type { NewOrder } from './build-order';
import type { Actor, OrderChange, OrderRecord } from './order-record';

export interface OrderSubmission {
  order: NewOrder;
  actor: Actor;
  idempotency?: { key: string; requestHash: string };
}

type InsertedRow = Pick<
  OrderRecord,
  'id' | 'number' | 'paymentKind' | 'cardLast4' | 'companyId' | 'company' | 'purpose' | 'costCenter'
>;

/** Small enough that a burst spreads over several connections. */
const MAX_BATCH_SIZE = 16;

const INSERT_ORDERS = `
  WITH input AS (
    SELECT fields.*, "actorRole", "idempotencyKey", "requestHash"
    FROM jsonb_to_recordset($1) AS submission ("order" jsonb, "actorRole" profile_role, "idempotencyKey" text,
      "requestHash" text)
    CROSS JOIN jsonb_to_record(submission."order") AS fields (id uuid, "profileId" uuid, "createdBy" uuid,
      state order_state, "reviewReasons" text[], class service_class,
      "originPlace" jsonb, "destPlace" jsonb, "scheduledAt" timestamptz, "carCount" smallint,
      "paymentMethodId" uuid, "costCenter" text, note text, wishes jsonb, delivery jsonb, rider jsonb,
      "transferNumber" text, km numeric, minutes integer, "routeSource" route_source, "routePath" jsonb,
      tariff jsonb, estimate numeric, "isPriceApproved" boolean, total numeric, "trackingSecret" text,
      "routeRequestId" uuid, "createdAt" timestamptz, trips uuid[])
  ), new_orders AS (
    INSERT INTO orders (id, profile_id, created_by, idempotency_key, request_hash, state, review_reasons, class,
      origin_place, dest_place, scheduled_at, car_count, note, wishes, delivery, rider, transfer_number, km,
      minutes, route_source, route_path, tariff, estimate, is_price_approved, total, tracking_secret,
      route_request_id, created_at, payment_method_id, payment_kind, card_last4, company_id, purpose, cost_center)
    SELECT id, "profileId", "createdBy", "idempotencyKey", "requestHash", state, "reviewReasons", class,
      "originPlace", "destPlace", "scheduledAt", "carCount", note, wishes, delivery, rider, "transferNumber", km,
      minutes, "routeSource", "routePath", tariff, estimate, "isPriceApproved", total, "trackingSecret",
      "routeRequestId", "createdAt", "paymentMethodId", kind, card_last4, company_id, $2,
      CASE WHEN company_id IS NOT NULL THEN "costCenter" END
    FROM input, LATERAL (
      SELECT kind, card_last4, company_id FROM payment_methods
      WHERE id = "paymentMethodId" AND profile_id = "profileId" AND (company_id IS NULL) = ($2::order_purpose = 'personal')
      LIMIT 1
    ) method
    ON CONFLICT ON CONSTRAINT orders_idempotency_key DO NOTHING
    RETURNING id, number, payment_kind AS "paymentKind", card_last4 AS "cardLast4", company_id AS "companyId",
      purpose, cost_center AS "costCenter"
  ), new_trips AS (
    INSERT INTO trips (id, order_id, car_number, updated_at)
    SELECT trip.id, input.id, trip.car_number, "createdAt"
    FROM new_orders JOIN input USING (id), unnest(input.trips) WITH ORDINALITY AS trip (id, car_number)
  ), new_events AS (
    INSERT INTO order_events (order_id, type, actor_id, actor_role, created_at)
    SELECT id, 'created', "createdBy", "actorRole", "createdAt" FROM new_orders JOIN input USING (id)
  )
  SELECT *, (SELECT json_build_object('name', name, 'isAvailable', active) FROM companies WHERE id = "companyId") AS company
  FROM new_orders`;

function toInputRow({ order, actor, idempotency }: OrderSubmission) {
  return {
    // Only existing keys follow the spread: on Node 20, adding a key to a spread copy is several times slower.
    order: { ...order, passenger: undefined, trips: order.trips.map((trip) => trip.id) },
    actorRole: actor?.role,
    idempotencyKey: idempotency?.key,
    requestHash: idempotency?.requestHash,
  };
}

/**
 * Inserts the orders, their trips and their first events in one statement. An order is skipped, and its result
 * is null, if its idempotency key is taken or its passenger has no such payment method for `purpose`.
 */
export async function insertOrders(
  executor: Executor,
  submissions: readonly OrderSubmission[],
  purpose: Purpose,
): Promise<(OrderChange | null)[]> {
  const { rows } = await executor.client.query<InsertedRow>({
    name: 'insert-orders',
    text: INSERT_ORDERS,
    values: [JSON.stringify(submissions.map(toInputRow)), purpose],
  });
  return submissions.map(({ order, actor }) => {
    const row = rows.find(({ id }) => id === order.id);
    if (!row) return null;
    return {
      order: Object.assign(order, row),
      actor,
      events: [{ type: 'created', tripId: null, details: {}, createdAt: order.createdAt }],
    };
  });
}

export type PersonalOrderBatcher = DataLoader<OrderSubmission, OrderChange | null>;

/**
 * Personal orders that arrive in one event loop iteration share a statement and a commit.
 * A failed batch yields null for each order, so that one bad order cannot fail the others: callers retry alone.
 */
export function createPersonalOrderBatcher(context: Executor & { logger: Logger }): PersonalOrderBatcher {
  return new DataLoader(
    (submissions) =>
      insertOrders(context, submissions, 'personal').catch((error) => {
        context.logger.warn({ err: error, orderCount: submissions.length }, 'Batched order insert failed');
        return submissions.map(() => null);
      }),
    {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
    },
  );
}

import type { Purpose } from '@/domain/enums';
import type { Executor } from '@/server/db/connection';
import { toNullableJson } from '@/server/db/tables/columns';
import type { NewOrder } from './build-order';
import type { Actor, OrderChange, OrderRecord } from './order-record';

export interface OrderSubmission {
  order: NewOrder;
  actor: Actor;
  idempotency?: { key: string; requestHash: string };
}

type InsertedRow = Pick<OrderRecord, 'number' | 'paymentKind' | 'cardLast4' | 'companyId' | 'company'>;

const INSERT_ORDER = `
  WITH new_order AS (
    INSERT INTO orders (id, profile_id, payment_method_id, purpose, created_at, created_by, idempotency_key,
      request_hash, state, review_reasons, class, origin_place, dest_place, scheduled_at, car_count, cost_center,
      note, wishes, delivery, rider, transfer_number, km, minutes, route_source, route_path, tariff, estimate,
      is_price_approved, total, tracking_secret, route_request_id, payment_kind, card_last4, company_id)
    SELECT $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22,
      $23, $24, $25, $26, $27, $28, $29, $30, $31, kind, card_last4, company_id
    FROM payment_methods
    WHERE id = $3::uuid AND profile_id = $2::uuid AND (company_id IS NULL) = ($4::order_purpose = 'personal')
    ON CONFLICT ON CONSTRAINT orders_idempotency_key DO NOTHING
    RETURNING id, number, payment_kind, card_last4, company_id, created_by, created_at
  ), new_trips AS (
    INSERT INTO trips (id, order_id, car_number, updated_at)
    SELECT trip.id, o.id, trip.car_number, o.created_at
    FROM new_order o, unnest($32::uuid[]) WITH ORDINALITY AS trip (id, car_number)
  ), new_event AS (
    INSERT INTO order_events (order_id, type, actor_id, actor_role, created_at)
    SELECT id, 'created', created_by, $33, created_at FROM new_order
  )
  SELECT number, payment_kind AS "paymentKind", card_last4 AS "cardLast4", company_id AS "companyId",
    (SELECT json_build_object('name', name, 'isAvailable', active) FROM companies c WHERE c.id = company_id) AS company
  FROM new_order`;

/**
 * Inserts the order, its trips and its first event in one statement. Returns null, and inserts nothing,
 * if the idempotency key is taken or the passenger has no such payment method for `purpose`.
 */
export async function insertOrder(
  executor: Executor,
  { order, actor, idempotency }: OrderSubmission,
  purpose: Purpose,
): Promise<OrderChange | null> {
  const costCenter = purpose === 'business' ? order.costCenter : null;
  const { rows } = await executor.client.query<InsertedRow>({
    name: 'insert-order',
    text: INSERT_ORDER,
    values: [
      order.id,
      order.profileId,
      order.paymentMethodId,
      purpose,
      order.createdAt,
      order.createdBy,
      idempotency?.key,
      idempotency?.requestHash,
      order.state,
      order.reviewReasons,
      order.class,
      order.originPlace,
      order.destPlace,
      order.scheduledAt,
      order.carCount,
      costCenter,
      order.note,
      JSON.stringify(order.wishes),
      order.delivery,
      order.rider,
      order.transferNumber,
      order.km,
      order.minutes,
      order.routeSource,
      toNullableJson(order.routePath),
      order.tariff,
      order.estimate,
      order.isPriceApproved,
      order.total,
      order.trackingSecret,
      order.routeRequestId,
      order.trips.map((trip) => trip.id),
      actor?.role,
    ],
  });
  if (!rows[0]) return null;
  return {
    order: { ...order, ...rows[0], purpose, costCenter },
    actor,
    events: [{ type: 'created', tripId: null, details: {}, createdAt: order.createdAt }],
  };
}

import type { Executor } from '@/server/db/connection';
import type { OrderRecord } from './order-record';

const SELECT_TRIPS = `
  SELECT t.id, t.order_id AS "orderId", t.car_number AS "carNumber", t.state, t.driver_id AS "driverId",
    t.car, t.plate, t.nanny_id AS "nannyId", t.planned_start AS "plannedStart", t.planned_end AS "plannedEnd",
    t.confirmed_wish_ids AS "confirmedWishIds", t.overridden_wish_ids AS "overriddenWishIds",
    t.unfilled_reason AS "unfilledReason", t.handover, t.cancellation, t.fare, t.receipt,
    t.assigned_at AS "assignedAt", t.seen_at AS "seenAt", t.en_route_at AS "enRouteAt",
    t.arrived_at AS "arrivedAt", t.waiting_started_at AS "waitingStartedAt", t.on_trip_at AS "onTripAt",
    t.finished_at AS "finishedAt", t.updated_at AS "updatedAt",
    (SELECT json_build_object('id', p.id, 'name', p.name, 'phone', p.phone, 'language', p.language,
        'rating', d.rating, 'class', d.class, 'childSeats', d.child_seats,
        'acceptsPets', d.accepts_pets, 'hasElderlyTraining', d.has_elderly_training)
      FROM drivers d JOIN profiles p ON p.id = d.id WHERE d.id = t.driver_id) AS driver,
    (SELECT json_build_object('id', n.id, 'name', n.name, 'phone', n.phone)
      FROM nannies n WHERE n.id = t.nanny_id) AS nanny,
    (SELECT json_build_object('stars', f.stars, 'comment', f.comment, 'createdAt', f.created_at)
      FROM feedback f WHERE t.state = 'done' AND f.trip_id = t.id) AS feedback
  FROM trips t WHERE t.order_id = o.id ORDER BY t.car_number`;

const SELECT_ORDERS = `
  SELECT o.id, o.number, o.profile_id AS "profileId", o.created_by AS "createdBy", o.state,
    o.review_reasons AS "reviewReasons", o.class, o.origin_place AS "originPlace", o.dest_place AS "destPlace",
    o.scheduled_at AS "scheduledAt", o.car_count AS "carCount", o.payment_method_id AS "paymentMethodId",
    o.payment_kind AS "paymentKind", o.card_last4 AS "cardLast4", o.company_id AS "companyId", o.purpose,
    o.cost_center AS "costCenter", o.note, o.wishes, o.delivery, o.rider, o.transfer_number AS "transferNumber",
    o.km, o.minutes, o.route_source AS "routeSource", o.route_path AS "routePath", o.tariff, o.estimate,
    o.is_price_approved AS "isPriceApproved", o.total, o.tracking_secret AS "trackingSecret",
    o.route_request_id AS "routeRequestId", o.created_at AS "createdAt",
    (SELECT json_build_object('id', p.id, 'name', p.name, 'phone', p.phone, 'language', p.language)
      FROM profiles p WHERE p.id = o.profile_id) AS passenger,
    (SELECT json_build_object('name', c.name, 'isAvailable',
        c.active AND EXISTS (SELECT FROM profiles p WHERE p.id = o.profile_id AND p.company_id = c.id))
      FROM companies c WHERE c.id = o.company_id) AS company,
    (SELECT r.driver_id FROM route_requests r WHERE r.id = o.route_request_id) AS "permanentDriverId",
    (SELECT json_agg(trip) FROM (${SELECT_TRIPS}) trip) AS trips
  FROM orders o`;

/** Defines a named prepared statement that selects whole orders in one round trip. */
function defineOrderQuery<Values extends unknown[]>(name: string, clauses: string) {
  const text = `${SELECT_ORDERS} ${clauses}`;
  return async (executor: Executor, ...values: Values): Promise<OrderRecord[]> =>
    (await executor.client.query<OrderRecord>({ name, text, values })).rows;
}

const selectOrderById = defineOrderQuery<[orderId: string]>('order-by-id', 'WHERE o.id = $1');

const selectOrderByTripId = defineOrderQuery<[tripId: string]>(
  'order-by-trip-id',
  'WHERE o.id = (SELECT order_id FROM trips WHERE id = $1)',
);

const selectOrderByNumber = defineOrderQuery<[orderNumber: number]>(
  'order-by-number',
  'WHERE o.number = $1::bigint',
);

export async function findOrder(executor: Executor, orderId: string): Promise<OrderRecord | undefined> {
  return (await selectOrderById(executor, orderId))[0];
}

export async function findOrderByTripId(
  executor: Executor,
  tripId: string,
): Promise<OrderRecord | undefined> {
  return (await selectOrderByTripId(executor, tripId))[0];
}

export async function findOrderByNumber(
  executor: Executor,
  orderNumber: number,
): Promise<OrderRecord | undefined> {
  return (await selectOrderByNumber(executor, orderNumber))[0];
}

export const loadOrdersByIds = defineOrderQuery<[orderIds: string[]]>(
  'orders-by-ids',
  'WHERE o.id = ANY($1) ORDER BY o.number DESC',
);

export const loadOpenOrders = defineOrderQuery<[]>(
  'open-orders',
  `WHERE o.state NOT IN ('completed', 'cancelled')`,
);

export const loadPassengerOpenOrders = defineOrderQuery<[profileId: string]>(
  'passenger-open-orders',
  `WHERE o.profile_id = $1 AND o.state NOT IN ('completed', 'cancelled') ORDER BY o.pickup_at, o.number`,
);

export const loadDriverOrders = defineOrderQuery<[driverId: string, finishedAfter: Date]>(
  'driver-orders',
  `WHERE o.id = ANY(ARRAY(
     SELECT order_id FROM trips WHERE driver_id = $1 AND finished_at IS NULL
     UNION SELECT order_id FROM trips WHERE driver_id = $1 AND finished_at > $2))
   ORDER BY o.pickup_at, o.number`,
);

export const loadActiveOrdersOfDrivers = defineOrderQuery<[driverIds: string[]]>(
  'active-orders-of-drivers',
  `WHERE o.id = ANY(ARRAY(
     SELECT order_id FROM trips WHERE driver_id = ANY($1) AND state IN ('en_route', 'arrived', 'on_trip')))`,
);

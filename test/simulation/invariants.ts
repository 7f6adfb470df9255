import type { Environment } from './environment';

// Each query selects the rows that break a rule. They share no code with the server.

/** One row for each driver and each nanny of an unfinished trip. */
const BOOKINGS_SQL = `
  SELECT id, state, assignee_id, planned_start, planned_end
  FROM trips, unnest(ARRAY[driver_id, nanny_id]) assignee_id
  WHERE state NOT IN ('done', 'cancelled') AND assignee_id IS NOT NULL`;

/** Finishing or cancelling an order hides these violations, so they are also checked during the run. */
const BOOKING_VIOLATIONS = {
  'overlapping bookings': `
    WITH bookings AS (${BOOKINGS_SQL})
    SELECT assignee_id, a.id FROM bookings a JOIN bookings b USING (assignee_id)
    WHERE a.id < b.id AND tstzrange(a.planned_start, a.planned_end) && tstzrange(b.planned_start, b.planned_end)`,
  'two active trips': `
    SELECT assignee_id FROM (${BOOKINGS_SQL}) bookings
    WHERE state IN ('en_route', 'arrived', 'on_trip') GROUP BY assignee_id HAVING count(*) > 1`,
  'blocked driver on a booking': `
    SELECT t.id FROM trips t JOIN profiles p ON p.id = t.driver_id WHERE t.state = 'assigned' AND p.is_blocked`,
  'company over its limit': `
    SELECT c.id FROM companies c JOIN orders o ON o.company_id = c.id JOIN trips t ON t.order_id = o.id
    WHERE t.state <> 'cancelled' GROUP BY c.id, date_trunc('month', o.pickup_at, 'Europe/Moscow')
    HAVING sum(coalesce(t.fare, o.estimate)) > c.monthly_limit`,
};

const HISTORY_VIOLATIONS = {
  'two drivers on a trip': `
    SELECT trip_id FROM (
      SELECT trip_id, details, lag(details ->> 'driverName') OVER (PARTITION BY trip_id ORDER BY id) AS previous_name
      FROM order_events WHERE type IN ('driver_assigned', 'driver_replaced', 'driver_removed')
    ) changes WHERE previous_name IS DISTINCT FROM details ->> 'previousDriverName'`,
  'trip state differs from its last event': `
    SELECT t.id, t.state, last_event.type FROM trips t JOIN (
      SELECT DISTINCT ON (trip_id) trip_id, type FROM order_events
      WHERE type ~ '^(driver_.*|en_route|arrived|on_trip|done|cancelled)$' ORDER BY trip_id, id DESC
    ) last_event ON last_event.trip_id = t.id
    WHERE t.state::text <> CASE WHEN type = 'driver_removed' THEN 'searching' WHEN type ~ '^driver' THEN 'assigned' ELSE type END`,
  'order state differs from its trips': `
    SELECT o.id, o.state FROM orders o LEFT JOIN trips t ON t.order_id = o.id GROUP BY o.id
    HAVING count(t.id) <> o.car_count OR NOT CASE
      WHEN bool_and(t.state = 'cancelled') THEN o.state = 'cancelled'
      WHEN bool_and(t.state IN ('done', 'cancelled')) THEN o.state = 'completed'
      WHEN bool_or(t.state IN ('en_route', 'arrived', 'on_trip')) THEN o.state = 'in_progress'
      WHEN bool_or(t.state IN ('assigned', 'done')) THEN o.state = 'confirmed'
      ELSE o.state IN ('confirmed', 'needs_dispatch') END`,
  'receipt does not add up': `
    SELECT t.id FROM trips t JOIN orders o ON o.id = t.order_id, LATERAL (
      SELECT sum(amount) AS total, sum(amount) FILTER (WHERE kind IN ('ride', 'wish')) AS booked
      FROM jsonb_to_recordset(t.receipt) AS line (kind text, amount numeric)
    ) lines WHERE t.state = 'done' AND (lines.total, lines.booked) IS DISTINCT FROM (t.fare, o.estimate)`,
  'order total does not add up': `
    SELECT o.id FROM orders o LEFT JOIN trips t ON t.order_id = o.id AND t.state <> 'cancelled' GROUP BY o.id
    HAVING o.total <> coalesce(sum(t.fare), 0) + o.estimate * (count(t.id) - count(t.fare))`,
};

/** `$1` is a time by which every due job has run. No scenario cancels a pre-order whose reminder is due. */
const JOB_VIOLATIONS = {
  'reminder not made once': `
    SELECT o.id, count(n.id) FROM orders o
    LEFT JOIN notices n ON n.order_id = o.id AND n.profile_id = o.profile_id AND n.kind = 'reminder'
    WHERE o.scheduled_at - interval '1 hour' <= $1 GROUP BY o.id HAVING count(n.id) <> 1`,
  'regular ride not made once': `
    SELECT r.id, ride_date, count(o.id) FROM route_requests r
    CROSS JOIN (
      SELECT ($1::timestamptz AT TIME ZONE 'Europe/Moscow')::date + generate_series(0, 7) AS ride_date
    ) dates
    CROSS JOIN LATERAL (SELECT (ride_date + r.time::time) AT TIME ZONE 'Europe/Moscow' AS ride_at) ride
    LEFT JOIN orders o ON o.route_request_id = r.id AND o.scheduled_at = ride_at AND o.state <> 'cancelled'
    WHERE ride_at > $1 GROUP BY r.id, ride_date
    HAVING count(o.id) <> 1 - (
      SELECT count(*) FROM route_rides WHERE route_request_id = r.id AND date = ride_date AND status = 'skipped')`,
};

/** `$2` holds the messages that the gateway accepted. A crash may repeat an SMS, but must not lose one. */
const SMS_VIOLATIONS = {
  'lost SMS': `
    SELECT n.id, n.kind FROM notices n JOIN profiles p ON p.id = n.profile_id
    WHERE p.role = 'passenger' AND n.kind IN ('reminder', 'arrived', 'driver_replaced', 'fare_corrected')
      AND n.created_at <= $1 AND NOT EXISTS (
        SELECT FROM jsonb_to_recordset($2) AS sms (phone text, text text)
        WHERE sms.phone = p.phone AND strpos(sms.text, n.body) > 0)`,
};

async function reportViolations(
  { pool, ledger }: Environment,
  queries: Record<string, string>,
  values: unknown[] = [],
) {
  for (const [name, text] of Object.entries(queries)) {
    for (const row of (await pool.query(text, values)).rows) ledger.addViolation(name, JSON.stringify(row));
  }
}

export function checkBookingInvariants(environment: Environment): Promise<void> {
  return reportViolations(environment, BOOKING_VIOLATIONS);
}

export async function checkAllInvariants(environment: Environment, jobsDueBy: Date): Promise<void> {
  await environment.ledger.checkAcknowledgedRows(environment.pool);
  await reportViolations(environment, { ...BOOKING_VIOLATIONS, ...HISTORY_VIOLATIONS });
  await reportViolations(environment, JOB_VIOLATIONS, [jobsDueBy]);
  await reportViolations(environment, SMS_VIOLATIONS, [
    jobsDueBy,
    JSON.stringify(environment.gateway.messages),
  ]);
}

export const regularRoutesMigration = `
CREATE TABLE route_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  idempotency_key text,
  state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'active', 'declined', 'ended')),
  origin jsonb NOT NULL,
  dest jsonb NOT NULL,
  weekdays integer[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'),
  time text NOT NULL CHECK (time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  permanent_driver boolean NOT NULL,
  driver_id uuid REFERENCES drivers,
  nanny_id uuid REFERENCES nannies,
  class service_class NOT NULL CHECK (class <> 'delivery'),
  wishes jsonb NOT NULL,
  rider jsonb,
  payment_method_id uuid REFERENCES payment_methods ON DELETE SET NULL,
  cost_center text,
  note varchar(300) NOT NULL,
  km numeric(8, 1) NOT NULL,
  minutes integer NOT NULL,
  route_source route_source NOT NULL,
  route_path jsonb,
  approved_price numeric(14, 2) CHECK (approved_price > 0),
  -- The wish surcharges that approved_price includes. Later tariff changes do not affect them.
  approved_surcharges jsonb,
  pause_start_date date,
  pause_end_date date,
  decline_reason text,
  decided_by uuid,
  created_at timestamptz(3) NOT NULL,
  UNIQUE (profile_id, idempotency_key),
  CHECK (state <> 'active' OR NOT permanent_driver OR driver_id IS NOT NULL),
  CHECK ((pause_start_date IS NULL) = (pause_end_date IS NULL) AND pause_start_date <= pause_end_date)
);
CREATE INDEX route_requests_state_idx ON route_requests (state, number);
CREATE INDEX route_requests_driver_idx ON route_requests (driver_id) WHERE state = 'active';
CREATE INDEX route_requests_payment_method_idx ON route_requests (payment_method_id);

ALTER TABLE orders ADD FOREIGN KEY (route_request_id) REFERENCES route_requests ON DELETE SET NULL;
CREATE INDEX orders_route_request_idx ON orders (route_request_id) WHERE route_request_id IS NOT NULL;

-- The primary key allows one order per route and Moscow date.
CREATE TABLE route_rides (
  route_request_id uuid NOT NULL REFERENCES route_requests ON DELETE CASCADE,
  date date NOT NULL,
  status text NOT NULL CHECK (status IN ('ordered', 'skipped', 'failed')),
  order_id uuid REFERENCES orders,
  failure_reason text,
  PRIMARY KEY (route_request_id, date),
  CHECK ((status = 'ordered') = (order_id IS NOT NULL)),
  CHECK ((status = 'failed') = (failure_reason IS NOT NULL))
);
CREATE INDEX route_rides_date_idx ON route_rides (date);
`;

export const communicationMigration = `
CREATE TABLE messages (
  trip_id uuid NOT NULL REFERENCES trips,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  client_id text COLLATE "C" NOT NULL,
  body varchar(1000) NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (trip_id, sequence),
  UNIQUE (sender_id, trip_id, client_id)
);

-- One mark per reader, so that a replacement driver finds the earlier messages unread.
CREATE TABLE message_read_marks (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  trip_id uuid NOT NULL REFERENCES trips,
  sequence bigint NOT NULL,
  PRIMARY KEY (profile_id, trip_id)
);

CREATE TABLE notices (
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  id bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  order_id uuid REFERENCES orders,
  route_request_id uuid,
  -- A recipient gets at most one notice with the same key.
  deduplication_key text COLLATE "C",
  created_at timestamptz(3) NOT NULL,
  read_at timestamptz(3),
  PRIMARY KEY (profile_id, id)
);
CREATE UNIQUE INDEX notices_deduplication_key ON notices (profile_id, deduplication_key)
  WHERE deduplication_key IS NOT NULL;
CREATE INDEX notices_unread_idx ON notices (profile_id, id) WHERE read_at IS NULL;
CREATE INDEX notices_order_idx ON notices (order_id);
CREATE INDEX notices_created_idx ON notices (created_at);

-- Tracking SMS to riders and parcel recipients. A row is kept for a day, to enforce the rate limits.
CREATE TABLE tracking_messages (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  booker_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  phone text NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX tracking_messages_phone_idx ON tracking_messages (phone, created_at);
CREATE INDEX tracking_messages_booker_idx ON tracking_messages (booker_id);

-- Spare room in each page keeps the frequent updates heap-only.
CREATE TABLE driver_positions (
  driver_id uuid PRIMARY KEY REFERENCES drivers,
  trip_id uuid,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading double precision,
  recorded_at_ms bigint NOT NULL,
  position_at timestamptz(3) NOT NULL
) WITH (fillfactor = 50);

-- The open sockets of drivers. Each server renews its own rows, so those of a crashed server expire.
CREATE UNLOGGED TABLE driver_connections (
  driver_id uuid NOT NULL,
  socket_id text COLLATE "C" NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (driver_id, socket_id)
);
`;

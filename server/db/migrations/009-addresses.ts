export const addressesMigration = `
-- At most one row. Servers rebuild their search index when its id changes.
CREATE TABLE address_imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  imported_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE named_places (
  id bigint PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('street', 'town', 'airport', 'terminal', 'station', 'metro', 'landmark')),
  name text NOT NULL,
  locality text NOT NULL,
  street_address text,
  aliases jsonb,
  keywords text,
  population integer,
  lat double precision NOT NULL,
  lng double precision NOT NULL
);

-- parent_id is a street or a town. It has no foreign key, because an import replaces both tables together.
CREATE TABLE houses (
  parent_id bigint NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  base_number integer NOT NULL,
  number_key text COLLATE "C" NOT NULL,
  number text NOT NULL,
  PRIMARY KEY (parent_id, base_number, number_key)
);
-- At the latitude of Moscow a degree of longitude is 0.563 degrees of latitude long.
CREATE INDEX houses_position ON houses USING spgist (point(lng * 0.563, lat));
`;

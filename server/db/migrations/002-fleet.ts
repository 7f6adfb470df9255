export const fleetMigration = `
CREATE TYPE service_class AS ENUM ('comfort_plus', 'minivan', 'business', 'vip', 'delivery');

CREATE TABLE drivers (
  id uuid PRIMARY KEY REFERENCES profiles,
  class service_class NOT NULL,
  car text NOT NULL,
  -- Not unique: drivers on different shifts share a car.
  plate text NOT NULL,
  child_seats jsonb NOT NULL DEFAULT '{}',
  accepts_pets boolean NOT NULL DEFAULT false,
  has_elderly_training boolean NOT NULL DEFAULT false,
  is_on_shift boolean NOT NULL DEFAULT false,
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating numeric GENERATED ALWAYS AS (round(rating_sum::numeric / nullif(rating_count, 0), 2)) STORED,
  CHECK (rating_sum BETWEEN rating_count AND 5 * rating_count)
);

CREATE TABLE nannies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  phone text NOT NULL UNIQUE,
  is_blocked boolean NOT NULL DEFAULT false
);

CREATE TABLE tariffs (
  class service_class PRIMARY KEY,
  base numeric(12, 2) NOT NULL CHECK (base >= 0),
  per_km numeric(12, 2) NOT NULL CHECK (per_km >= 0),
  per_min numeric(12, 2) NOT NULL CHECK (per_min >= 0),
  min_fare numeric(12, 2) NOT NULL CHECK (min_fare >= 0),
  free_waiting_minutes integer NOT NULL CHECK (free_waiting_minutes >= 0),
  wish_surcharges jsonb NOT NULL DEFAULT '{
    "child_seat": 300, "nanny": 2000, "pet": 300, "luggage": 100,
    "sign_meet": 500, "elderly_help": 300, "preferred_driver": 200, "silent": 0
  }'
);

INSERT INTO tariffs (class, base, per_km, per_min, min_fare, free_waiting_minutes) VALUES
  ('comfort_plus', 300, 20, 16, 550, 10),
  ('minivan', 450, 28, 20, 900, 10),
  ('business', 550, 35, 25, 1100, 10),
  ('vip', 1100, 65, 45, 2500, 15),
  ('delivery', 250, 18, 10, 450, 10);
`;

export const rentalsMigration = `
CREATE TABLE rental_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number integer GENERATED ALWAYS AS IDENTITY UNIQUE,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  idempotency_key text,
  state text NOT NULL DEFAULT 'new' CHECK (state IN ('new', 'contacted', 'closed')),
  class service_class NOT NULL CHECK (class <> 'delivery'),
  start_date date NOT NULL,
  months smallint NOT NULL CHECK (months BETWEEN 1 AND 24),
  comment varchar(1000) NOT NULL,
  reply varchar(1000) NOT NULL DEFAULT '',
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  UNIQUE (profile_id, idempotency_key)
);
CREATE INDEX rental_requests_state_idx ON rental_requests (state, number);
`;

export const accountsMigration = `
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TYPE profile_role AS ENUM ('passenger', 'dispatcher', 'driver');
CREATE TYPE payment_kind AS ENUM ('cash', 'card', 'corporate');

CREATE TABLE companies (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  code text NOT NULL UNIQUE CHECK (length(code) = 8),
  active boolean NOT NULL DEFAULT true,
  monthly_limit numeric(14, 2) CHECK (monthly_limit >= 0),
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  role profile_role NOT NULL,
  name text NOT NULL,
  phone text NOT NULL UNIQUE CHECK (phone ~ '^[+][0-9]{10,15}$'),
  language text NOT NULL DEFAULT 'ru' CHECK (language IN ('ru', 'en')),
  company_id uuid REFERENCES companies,
  push_token text,
  is_blocked boolean NOT NULL DEFAULT false,
  -- Null for a profile that dispatch created and that has never signed in.
  consent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX profiles_company_idx ON profiles (company_id) WHERE company_id IS NOT NULL;
CREATE INDEX profiles_staff_idx ON profiles (role) WHERE role <> 'passenger';

-- lower() leaves Cyrillic unchanged in a database with the C locale.
CREATE FUNCTION fold_case(input text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN translate(lower(input), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯё', 'абвгдеежзийклмнопрстуфхцчшщъыьэюяе');
CREATE INDEX companies_name_idx ON companies (fold_case(name), id);
CREATE INDEX profiles_name_idx ON profiles USING gin (fold_case(name) gin_trgm_ops);
CREATE INDEX profiles_phone_digits_idx ON profiles USING gin (phone gin_trgm_ops);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  label text NOT NULL CHECK (length(label) BETWEEN 1 AND 30),
  address text NOT NULL,
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
  kind text,
  entrance text,
  in_service_area boolean NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX places_profile_idx ON places (profile_id);

CREATE TABLE payment_methods (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  kind payment_kind NOT NULL,
  card_last4 text CHECK (card_last4 ~ '^[0-9]{4}$'),
  company_id uuid REFERENCES companies,
  is_default boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  CHECK ((kind = 'corporate') = (company_id IS NOT NULL)),
  CHECK (kind = 'card' OR card_last4 IS NULL)
);
CREATE UNIQUE INDEX payment_methods_identity_key ON payment_methods (profile_id, kind, coalesce(card_last4, ''));
CREATE UNIQUE INDEX payment_methods_default_key ON payment_methods (profile_id) WHERE is_default;
`;

export const sessionsMigration = `
CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  code_salt bytea NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL,
  renewed_at timestamptz(3) NOT NULL
);
CREATE INDEX sessions_profile_idx ON sessions (profile_id);
CREATE INDEX sessions_renewed_idx ON sessions (renewed_at);

-- The column order is the one that rate-limiter-flexible expects. "expire" is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Sends one cluster bus frame on commit, so it is not lost if the committing server crashes.
CREATE FUNCTION publish_cluster_message(topic text, message jsonb) RETURNS void LANGUAGE sql
  RETURN pg_notify('kareta_cluster', 'database 0 ' || jsonb_build_array(jsonb_build_array(topic, message))::text);

-- The trigger's argument names the column that holds the profile id.
CREATE FUNCTION invalidate_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM publish_cluster_message('sessions-changed', to_jsonb(OLD) -> TG_ARGV[0]);
  RETURN NULL;
END $$;

CREATE TRIGGER sessions_deleted AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION invalidate_sessions('profile_id');
CREATE TRIGGER profiles_identity_changed AFTER UPDATE OF role, name, phone, language, is_blocked ON profiles
  FOR EACH ROW WHEN (OLD IS DISTINCT FROM NEW) EXECUTE FUNCTION invalidate_sessions('id');
`;

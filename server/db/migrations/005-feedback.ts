export const feedbackMigration = `
CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid REFERENCES profiles,
  -- Null for feedback on the app.
  trip_id uuid UNIQUE REFERENCES trips,
  stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment varchar(1000) NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX feedback_profile_idx ON feedback (profile_id);
-- The console lists low ratings first, then the newest. Negated stars give all keys one direction.
CREATE INDEX feedback_trips_idx ON feedback ((-stars), created_at, id) WHERE trip_id IS NOT NULL;
CREATE INDEX feedback_app_idx ON feedback ((-stars), created_at, id) WHERE trip_id IS NULL;
`;

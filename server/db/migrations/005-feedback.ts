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
`;

export const autoAssignMigration = `
CREATE TABLE auto_assign_settings (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  enabled boolean NOT NULL DEFAULT true,
  delay_seconds integer NOT NULL DEFAULT 60 CHECK (delay_seconds >= 0)
);
INSERT INTO auto_assign_settings DEFAULT VALUES;

CREATE INDEX trips_searching_idx ON trips (updated_at) WHERE state = 'searching';
`;

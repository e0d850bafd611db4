-- The one phone that shares a trip's position. The row goes with the positions, when the trip closes.
CREATE TABLE position_sharers (
  trip_id uuid PRIMARY KEY REFERENCES trips,
  -- No foreign key, so that signing out never waits for a trip.
  session_id uuid NOT NULL,
  heard_at timestamptz NOT NULL,
  -- What its positions have shown so far, against which the next are judged.
  trail jsonb NOT NULL,
  -- When they say that the trip ends. It keeps a late trip from being closed as forgotten.
  eta_at timestamptz
);

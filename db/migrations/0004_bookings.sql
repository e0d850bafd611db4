-- Up Migration

CREATE TABLE bookings (
  id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  trip_id uuid NOT NULL REFERENCES trips,
  seats text[] NOT NULL CHECK (cardinality(seats) BETWEEN 1 AND 9),
  -- {seat: {name, idSealed}}, for the seats that have any. ID numbers are encrypted.
  passengers jsonb NOT NULL DEFAULT '{}',
  -- {lat, lng, note}
  pickup_point jsonb,
  code text UNIQUE,
  qr_token text
);
CREATE INDEX bookings_by_trip ON bookings (trip_id);

-- The primary key is what makes it impossible to sell a seat twice.
CREATE TABLE seat_claims (
  trip_id uuid NOT NULL REFERENCES trips,
  seat text NOT NULL,
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  -- The order's owner and deadline are repeated here, so that a seat map reads one table. A sold seat has no deadline.
  user_id uuid,
  expires_at timestamptz,
  -- A trip's claims lie scattered over the table, so seat maps and searches read this index alone.
  PRIMARY KEY (trip_id, seat) INCLUDE (booking_id, user_id, expires_at)
);
CREATE INDEX seat_claims_by_booking ON seat_claims (booking_id);

-- How long each hold that ended unpaid kept its seats from others. It outlives a dropped hold, which is deleted.
CREATE TABLE unpaid_holds (
  order_id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  minutes float8 NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX unpaid_holds_by_user ON unpaid_holds (user_id, created_at);
CREATE INDEX unpaid_holds_by_age ON unpaid_holds (created_at);

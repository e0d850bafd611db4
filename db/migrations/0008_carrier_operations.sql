-- Up Migration

CREATE INDEX open_trips_by_departure ON trips (depart_at) WHERE status IN ('scheduled', 'boarding', 'en_route');

-- The departure that the traveller bought. Null until the carrier first moves the trip.
ALTER TABLE bookings ADD COLUMN sold_depart_at timestamptz;

-- A booking paid in cash. Its cash is due back once its order has ended, until refunded_at is set.
CREATE TABLE counter_sales (
  id uuid PRIMARY KEY REFERENCES bookings,
  carrier_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  phone text,
  -- Of the SMS that tells the buyer of a change.
  language text NOT NULL,
  refunded_at timestamptz
);
CREATE INDEX counter_sales_by_carrier ON counter_sales (carrier_id) WHERE refunded_at IS NULL;
CREATE INDEX counter_sales_by_phone ON counter_sales (phone) WHERE phone IS NOT NULL;

-- Every scan of a valid ticket. A seat's boarding is its earliest scan, so the order in which phones sync is of no account.
CREATE TABLE scans (
  booking_id uuid NOT NULL REFERENCES bookings,
  -- Chosen by the phone, so that a batch can be sent twice.
  id text NOT NULL,
  -- Rises each time that the conductor changes the seats.
  revision integer NOT NULL,
  seats text[] NOT NULL,
  scanned_by uuid NOT NULL REFERENCES users,
  scanned_at timestamptz NOT NULL,
  -- Settles a tie.
  received bigint GENERATED ALWAYS AS IDENTITY,
  PRIMARY KEY (booking_id, id)
);

-- Kept only while the trip is open.
CREATE TABLE vehicle_positions (
  trip_id uuid NOT NULL REFERENCES trips,
  recorded_at timestamptz NOT NULL,
  lat float8 NOT NULL,
  lng float8 NOT NULL,
  speed_kmh float8 NOT NULL,
  PRIMARY KEY (trip_id, recorded_at)
);

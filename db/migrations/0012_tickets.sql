-- Up Migration

-- One passenger in one seat between two stops. It is the only record of who has a seat.
CREATE TABLE tickets (
  booking_id uuid NOT NULL REFERENCES bookings,
  -- Names the passenger within the booking, whatever becomes of their seat.
  number integer NOT NULL,
  trip_id uuid NOT NULL REFERENCES trips,
  seat text NOT NULL,
  from_stop integer NOT NULL,
  to_stop integer NOT NULL CHECK (to_stop > from_stop),
  -- `unseated`: its seat was unticked before paying. `cancelled`: on its own. `released`: with the whole booking.
  state text NOT NULL CHECK (state IN ('held', 'sold', 'unseated', 'cancelled', 'released')),
  kind text NOT NULL DEFAULT 'adult' CHECK (kind IN ('adult', 'child')),
  name text NOT NULL DEFAULT '',
  -- Encrypted.
  id_sealed text,
  -- Null without an infant on the passenger's lap, and empty for one with no name given.
  infant_name text,
  fare_mru numeric(14, 2) NOT NULL CHECK (fare_mru >= 0),
  -- Its share of the booking's discount, once sold.
  discount_mru numeric(14, 2) NOT NULL DEFAULT 0,
  -- The order's owner and deadline are repeated here, so that a seat map reads one index.
  user_id uuid,
  expires_at timestamptz,
  PRIMARY KEY (booking_id, number)
);

INSERT INTO tickets (booking_id, number, trip_id, seat, from_stop, to_stop, state, name, id_sealed, fare_mru, discount_mru,
                     user_id, expires_at)
SELECT b.id, number, b.trip_id, seat, 0, 1,
       CASE WHEN o.ended_by IS NOT NULL THEN 'released' WHEN o.paid_at IS NULL THEN 'held' ELSE 'sold' END,
       coalesce(b.passengers -> seat ->> 'name', ''), b.passengers -> seat ->> 'idSealed',
       div(fares, party) + (number <= mod(fares, party))::int,
       div(o.discount_mru, party) + (number <= mod(o.discount_mru, party))::int,
       o.user_id, o.expires_at
FROM bookings b JOIN orders o USING (id),
     unnest(b.seats) WITH ORDINALITY AS seats (seat, number),
     LATERAL (SELECT (o.lines -> 0 ->> 'amountMRU')::numeric AS fares, cardinality(b.seats) AS party) shares;

-- This is what makes it impossible to sell a seat twice. It is checked at the end of a statement, so seats can be swapped.
ALTER TABLE tickets ADD CONSTRAINT one_passenger_at_a_time
  EXCLUDE USING gist (trip_id WITH =, seat WITH =, int4range(from_stop, to_stop) WITH &&) WHERE (state IN ('held', 'sold'))
  DEFERRABLE;
-- A trip's tickets lie scattered over the table, so seat maps and searches read this index alone.
CREATE INDEX seats_in_use ON tickets (trip_id) INCLUDE (seat, from_stop, to_stop, booking_id, user_id, expires_at)
  WHERE state IN ('held', 'sold');

ALTER TABLE bookings
  -- The fares that it was made with, for passengers who are added later.
  ADD adult_fare_mru numeric(14, 2),
  ADD child_fare_mru numeric(14, 2),
  -- Counts its QR codes. 0 until it is confirmed.
  ADD version integer NOT NULL DEFAULT 0;
UPDATE bookings b
SET adult_fare_mru = fare, child_fare_mru = fare, version = (qr_token IS NOT NULL)::int
FROM orders o, CAST(o.lines -> 0 ->> 'unitMRU' AS numeric) fare WHERE o.id = b.id;
ALTER TABLE bookings ALTER adult_fare_mru SET NOT NULL, ALTER child_fare_mru SET NOT NULL, DROP seats, DROP passengers;

DROP TABLE seat_claims, unpaid_holds;

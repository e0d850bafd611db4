-- Up Migration

ALTER TABLE trips
  -- [{city, afterMin, fareMRU, place, placeAr}], for the towns between. Stops are numbered from 0, the origin.
  ADD stops jsonb NOT NULL DEFAULT '[]',
  -- [{origin, dest, fareMRU}], for the pairs whose fare is not the difference.
  ADD fares jsonb NOT NULL DEFAULT '[]',
  ADD child_percent integer NOT NULL DEFAULT 100 CHECK (child_percent BETWEEN 0 AND 100),
  ADD luggage_kg integer,
  ADD departure_point_ar text NOT NULL DEFAULT '',
  ADD delay_min integer NOT NULL DEFAULT 0 CHECK (delay_min >= 0),
  ADD delay_reason text NOT NULL DEFAULT '',
  -- How many of its stops the coach is known to have left, the origin included.
  ADD stops_passed integer NOT NULL DEFAULT 0;
UPDATE trips SET stops_passed = 1 WHERE status IN ('en_route', 'arrived');

-- Each pair of a trip's stops that is on sale. It is rewritten from the trip whenever that changes, so that a search reads
-- one index and holds no rule of its own.
CREATE TABLE stretches (
  trip_id uuid NOT NULL REFERENCES trips,
  from_stop integer NOT NULL,
  to_stop integer NOT NULL,
  origin_city text NOT NULL,
  dest_city text NOT NULL,
  depart_at timestamptz NOT NULL,
  duration_min integer NOT NULL,
  fare_mru numeric(14, 2) NOT NULL,
  sales_close_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, from_stop, to_stop)
);
INSERT INTO stretches
SELECT id, 0, 1, origin_city, dest_city, depart_at, duration_min, fare_mru, depart_at
FROM trips WHERE status IN ('scheduled', 'boarding');
-- With the last column, a search that looks back for delayed coaches passes over the others without reading them.
CREATE INDEX stretches_by_towns ON stretches (origin_city, dest_city, depart_at, sales_close_at);
DROP INDEX trips_by_towns;

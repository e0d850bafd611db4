-- Up Migration

CREATE TABLE routes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  carrier_id uuid NOT NULL REFERENCES organizations,
  origin_city text NOT NULL,
  dest_city text NOT NULL CHECK (dest_city <> origin_city),
  distance_km integer NOT NULL,
  UNIQUE (carrier_id, origin_city, dest_city)
);

CREATE TABLE trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  route_id uuid NOT NULL REFERENCES routes,
  -- The route's carrier and towns are repeated here, so that a search reads one index.
  carrier_id uuid NOT NULL REFERENCES organizations,
  origin_city text NOT NULL,
  dest_city text NOT NULL,
  depart_at timestamptz NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min > 0),
  fare_mru numeric(14, 2) NOT NULL CHECK (fare_mru >= 1),
  layout jsonb NOT NULL,
  seat_count integer NOT NULL CHECK (seat_count > 0),
  pickup_zone jsonb,
  pickup_fee_mru numeric(14, 2) NOT NULL DEFAULT 0 CHECK (pickup_fee_mru >= 0),
  vehicle_kind text NOT NULL CHECK (vehicle_kind IN ('minibus', 'coach')),
  amenities text[] NOT NULL DEFAULT '{}',
  departure_point text NOT NULL DEFAULT '',
  status text NOT NULL DEFAULT 'scheduled' CHECK (status IN ('scheduled', 'boarding', 'en_route', 'arrived', 'cancelled')),
  -- By the server's clock, when the trip became en_route and arrived. Punctuality is computed from them.
  departed_at timestamptz,
  arrived_at timestamptz
);
CREATE INDEX trips_by_towns ON trips (origin_city, dest_city, depart_at);
-- With all that a carrier's page sums up: its routes, their lowest fares and its punctuality.
CREATE INDEX trips_by_carrier ON trips (carrier_id, depart_at) INCLUDE (origin_city, dest_city, fare_mru, status, departed_at);
CREATE INDEX trips_by_route ON trips (route_id, depart_at);

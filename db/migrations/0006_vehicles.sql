-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

-- The bytes are in the file store. They never change, so a public photo is cached for good.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- An agency's photo is public. A user's photo is private, and is erased with the account.
  agency_id uuid REFERENCES organizations,
  user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL,
  CHECK ((agency_id IS NULL) <> (user_id IS NULL))
);
CREATE INDEX photos_by_user ON photos (user_id) WHERE user_id IS NOT NULL;

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  agency_id uuid NOT NULL REFERENCES organizations,
  city text NOT NULL,
  type text NOT NULL CHECK (type IN ('car', '4x4', 'van', 'bus')),
  -- All spellings of one make or model share a key; filters compare keys.
  make text NOT NULL,
  make_key text NOT NULL,
  model text NOT NULL,
  model_key text NOT NULL,
  year integer NOT NULL,
  transmission text NOT NULL CHECK (transmission IN ('manual', 'automatic')),
  fuel text NOT NULL CHECK (fuel IN ('petrol', 'diesel', 'hybrid', 'electric')),
  seats integer NOT NULL CHECK (seats > 0),
  -- Ids of photos, the cover first.
  photos text[] NOT NULL DEFAULT '{}',
  description text NOT NULL DEFAULT '',
  day_rate_mru numeric(14, 2) NOT NULL CHECK (day_rate_mru > 0),
  driver_day_rate_mru numeric(14, 2) NOT NULL DEFAULT 0 CHECK (driver_day_rate_mru >= 0),
  driver_option text NOT NULL CHECK (driver_option IN ('self', 'driver', 'both')),
  deposit_mru numeric(14, 2) NOT NULL DEFAULT 0 CHECK (deposit_mru >= 0),
  instant_booking boolean NOT NULL DEFAULT false,
  -- Takes no new request. Its rentals stand.
  retired boolean NOT NULL DEFAULT false,
  -- Kept by the trigger on reviews.
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg float8 GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 2)) STORED,
  -- New at each change, so that a process that holds a town's vehicles reloads only those that changed.
  version uuid NOT NULL DEFAULT gen_random_uuid(),
  created_at timestamptz NOT NULL,
  UNIQUE (city, id)
);
CREATE INDEX vehicles_by_agency ON vehicles (agency_id, created_at, id);
CREATE INDEX vehicles_on_offer ON vehicles (city, version) INCLUDE (id) WHERE NOT retired;

CREATE FUNCTION renew_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.version = gen_random_uuid();
  RETURN NEW;
END $$;
CREATE TRIGGER renew_version BEFORE UPDATE ON vehicles FOR EACH ROW EXECUTE FUNCTION renew_version();

-- Periods are half open: one may start at the instant when another ends.
CREATE TABLE vehicle_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL,
  -- Follows the vehicle's town, so that a search reads only that town's blocks.
  city text NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  -- Null for maintenance.
  order_id uuid UNIQUE REFERENCES orders,
  -- The deadline of an unpaid order. Past it, reads ignore the block, and the next write removes it.
  expires_at timestamptz,
  CHECK (starts_at < ends_at),
  CHECK (expires_at IS NULL OR order_id IS NOT NULL),
  FOREIGN KEY (city, vehicle_id) REFERENCES vehicles (city, id) ON UPDATE CASCADE,
  CONSTRAINT one_use_at_a_time EXCLUDE USING gist (vehicle_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
);
CREATE INDEX vehicle_blocks_by_town ON vehicle_blocks USING gist (city, tstzrange(starts_at, ends_at))
  INCLUDE (starts_at, ends_at, vehicle_id, expires_at);
CREATE INDEX vehicle_blocks_by_vehicle ON vehicle_blocks (vehicle_id, ends_at);

CREATE FUNCTION rate_vehicles() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE vehicles SET rating_sum = rating_sum + added.stars, rating_count = rating_count + added.reviews
  FROM (
    SELECT target_id, sum(stars) AS stars, count(*) AS reviews FROM new_reviews WHERE target_type = 'vehicle' GROUP BY 1
  ) added
  WHERE id = added.target_id;
  RETURN NULL;
END $$;
CREATE TRIGGER rate_vehicles AFTER INSERT ON reviews REFERENCING NEW TABLE AS new_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION rate_vehicles();

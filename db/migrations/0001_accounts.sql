-- Up Migration

-- Facts about this database, such as whether it is a demo's or production's.
CREATE TABLE installation (
  name text PRIMARY KEY,
  value text NOT NULL
);

CREATE TABLE organizations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('carrier', 'agency')),
  name text NOT NULL,
  city text NOT NULL,
  phone text NOT NULL,
  -- [{city, address}]
  offices jsonb NOT NULL DEFAULT '[]',
  -- Kept by the trigger on reviews.
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  rating_avg float8 GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 2)) STORED
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the account is deleted; the row stays, so that payments keep an anonymous owner.
  phone text UNIQUE,
  name text NOT NULL DEFAULT '',
  language text NOT NULL DEFAULT 'fr' CHECK (language IN ('fr', 'ar', 'en')),
  roles text[] NOT NULL DEFAULT '{traveller}' CHECK (roles <@ '{traveller,carrier_staff,agency_staff,support}'),
  org_id uuid REFERENCES organizations,
  notif_prefs jsonb NOT NULL DEFAULT '{"trip": true, "promo": false, "rental": true}',
  deletion_requested_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((org_id IS NOT NULL) = (roles && '{carrier_staff,agency_staff}'))
);
CREATE INDEX users_by_organization ON users (org_id) WHERE org_id IS NOT NULL;
CREATE INDEX users_taking_promotions ON users (id) WHERE notif_prefs ->> 'promo' = 'true';

CREATE TABLE sign_in_attempts (
  phone text PRIMARY KEY,
  code_hash text,
  code_expires_at timestamptz,
  -- When codes were sent during the last day.
  sent_at jsonb NOT NULL DEFAULT '[]',
  failures integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  touched_at timestamptz NOT NULL
);
CREATE INDEX sign_in_attempts_by_age ON sign_in_attempts (touched_at);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- Counts rotations. A refresh token names its session and generation.
  generation integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

-- Counters that every process shares. A key is a keyed hash, and losing the table in a crash costs nothing.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  result_id uuid NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END $$;

-- Staff actions. It cannot be edited, so details must hold no personal data.
CREATE TABLE audit_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  target_id uuid NOT NULL,
  details jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX audit_log_by_target ON audit_log (target_id);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON audit_log FOR EACH ROW EXECUTE FUNCTION refuse_change();

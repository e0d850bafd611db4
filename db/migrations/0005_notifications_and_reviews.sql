-- Up Migration

-- A key with its values, so that it is shown in the reader's present language.
CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('trip', 'promo', 'rental', 'support')),
  key text NOT NULL,
  facts jsonb NOT NULL,
  -- {screen, id}
  link jsonb,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_by_user ON notifications (user_id, created_at, id);

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid UNIQUE REFERENCES orders,
  user_id uuid REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('carrier', 'vehicle')),
  target_id uuid NOT NULL,
  -- The carrier, or the vehicle's agency.
  organization_id uuid NOT NULL REFERENCES organizations,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '' CHECK (char_length(text) <= 500),
  created_at timestamptz NOT NULL
);
CREATE INDEX reviews_by_target ON reviews (target_id, created_at, id) INCLUDE (stars);

CREATE FUNCTION rate_organizations() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE organizations SET rating_sum = rating_sum + added.stars, rating_count = rating_count + added.reviews
  FROM (SELECT organization_id, sum(stars) AS stars, count(*) AS reviews FROM new_reviews GROUP BY 1) added
  WHERE id = added.organization_id;
  RETURN NULL;
END $$;
CREATE TRIGGER rate_organizations AFTER INSERT ON reviews REFERENCING NEW TABLE AS new_reviews
  FOR EACH STATEMENT EXECUTE FUNCTION rate_organizations();

-- Up Migration

-- The period, the vehicle (inventory_id) and the price are the order's.
CREATE TABLE rentals (
  id uuid PRIMARY KEY REFERENCES orders,
  with_driver boolean NOT NULL,
  driver_name text CHECK (with_driver OR driver_name IS NULL),
  -- As it stood at the request. It is paid at the agency.
  deposit_mru numeric(14, 2) NOT NULL
);
CREATE INDEX rentals_by_agency ON orders (organization_id, created_at, id) WHERE kind = 'rental';
CREATE INDEX open_rentals_by_agency ON orders (organization_id, starts_at, id)
  WHERE kind = 'rental' AND status IN ('requested', 'pending_payment', 'confirmed', 'active');

-- Changes, in the same transaction, whenever anything that a search shows of a town's vehicles does. An API process may
-- keep those vehicles in memory for as long as it reads the same revision. Its row is the last lock that a writer takes.
CREATE TABLE catalogue_revisions (
  city text PRIMARY KEY,
  revision uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO catalogue_revisions (city) SELECT DISTINCT city FROM vehicles;

CREATE FUNCTION revise_catalogues(cities text[]) RETURNS void LANGUAGE sql AS $$
  INSERT INTO catalogue_revisions (city) SELECT DISTINCT unnest(cities) ORDER BY 1
  ON CONFLICT (city) DO UPDATE SET revision = excluded.revision
$$;

CREATE FUNCTION revise_for_vehicles() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    PERFORM revise_catalogues(ARRAY(SELECT city FROM changed UNION SELECT city FROM former));
  ELSE
    PERFORM revise_catalogues(ARRAY(SELECT city FROM changed));
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER revise_on_insert AFTER INSERT ON vehicles REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION revise_for_vehicles();
CREATE TRIGGER revise_on_update AFTER UPDATE ON vehicles REFERENCING NEW TABLE AS changed OLD TABLE AS former
  FOR EACH STATEMENT EXECUTE FUNCTION revise_for_vehicles();
CREATE TRIGGER revise_on_delete AFTER DELETE ON vehicles REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION revise_for_vehicles();

CREATE FUNCTION revise_for_agency() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM revise_catalogues(ARRAY(SELECT city FROM vehicles WHERE agency_id = NEW.id));
  RETURN NULL;
END $$;
CREATE TRIGGER revise_on_rename AFTER UPDATE OF name ON organizations FOR EACH ROW EXECUTE FUNCTION revise_for_agency();

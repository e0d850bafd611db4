-- Up Migration

-- A search reads hundreds of taken vehicles at once, and a small number costs a fraction of an id to send and look up.
ALTER TABLE vehicles ADD number integer GENERATED ALWAYS AS IDENTITY;
ALTER TABLE vehicle_blocks ADD vehicle_number integer;
UPDATE vehicle_blocks SET vehicle_number = v.number FROM vehicles v WHERE v.id = vehicle_id;
ALTER TABLE vehicle_blocks ALTER vehicle_number SET NOT NULL;

CREATE FUNCTION copy_vehicle_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.vehicle_number = (SELECT number FROM vehicles WHERE id = NEW.vehicle_id);
  RETURN NEW;
END $$;
CREATE TRIGGER copy_vehicle_number BEFORE INSERT OR UPDATE OF vehicle_id ON vehicle_blocks
  FOR EACH ROW EXECUTE FUNCTION copy_vehicle_number();

DROP INDEX vehicle_blocks_by_town;
CREATE INDEX vehicle_blocks_by_town ON vehicle_blocks USING gist (city, tstzrange(starts_at, ends_at))
  INCLUDE (starts_at, ends_at, vehicle_number, expires_at);

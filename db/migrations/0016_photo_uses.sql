-- Up Migration

ALTER TABLE photos
  -- How many records hold it, kept by the triggers below. Null for the demo's samples, which are not counted and stay.
  ADD uses integer CHECK (uses >= 0),
  -- A photo that has lost its last use no longer opens, while a new upload does.
  ADD was_used boolean NOT NULL DEFAULT false,
  -- An organisation's photo that only the parties to a record may see.
  ADD is_private boolean NOT NULL DEFAULT false,
  -- Its files are being removed, and the row goes after them.
  ADD discarded boolean NOT NULL DEFAULT false;
UPDATE photos SET uses = 0;
CREATE INDEX photos_by_organization ON photos (agency_id, created_at) WHERE agency_id IS NOT NULL;
CREATE INDEX photos_unused ON photos (created_at) WHERE uses = 0;
CREATE INDEX photos_discarded ON photos (id) WHERE discarded;

CREATE FUNCTION ids_in(value text) RETURNS SETOF uuid LANGUAGE sql IMMUTABLE STRICT ROWS 5 AS $$
  SELECT DISTINCT found[1]::uuid FROM regexp_matches(value, '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}', 'g') found
$$;

CREATE FUNCTION count_photo_uses() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  held_before uuid[] := ARRAY(SELECT ids_in(to_jsonb(OLD) ->> TG_ARGV[0]));
  held_now uuid[] := ARRAY(SELECT ids_in(to_jsonb(NEW) ->> TG_ARGV[0]));
BEGIN
  UPDATE photos SET uses = uses + CASE WHEN id = ANY(held_now) THEN 1 ELSE -1 END, was_used = true
  WHERE id = ANY(held_before || held_now) AND (id = ANY(held_before)) <> (id = ANY(held_now)) AND uses IS NOT NULL;
  RETURN NULL;
END $$;

-- Call it for every column that holds photos' ids, whatever its type. A photo that no such column holds is deleted.
CREATE PROCEDURE keep_photos_of(holder regclass, holding_column text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format(
    'CREATE TRIGGER %I AFTER INSERT OR DELETE OR UPDATE OF %I ON %s FOR EACH ROW EXECUTE FUNCTION count_photo_uses(%L)',
    'keeps_' || holding_column, holding_column, holder, holding_column);
  EXECUTE format(
    'UPDATE photos SET uses = uses + held.times, was_used = true
     FROM (SELECT held_id, count(*) AS times FROM %s h, ids_in(h.%I::text) held_id GROUP BY 1) held WHERE id = held_id',
    holder, holding_column);
END $$;

CALL keep_photos_of('vehicles', 'photos');
CALL keep_photos_of('support_messages', 'photo_id');

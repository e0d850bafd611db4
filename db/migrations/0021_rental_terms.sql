-- Up Migration

ALTER TABLE vehicles
  ADD plate text,
  ADD week_percent integer NOT NULL DEFAULT 0 CHECK (week_percent BETWEEN 0 AND 90),
  ADD month_percent integer NOT NULL DEFAULT 0 CHECK (month_percent BETWEEN 0 AND 90),
  -- Holds only the terms that the agency has stated.
  ADD terms jsonb NOT NULL DEFAULT '{}';

-- What the form offers for a new vehicle. A search and a rental read only the vehicle's own terms.
CREATE TABLE usual_terms (
  agency_id uuid PRIMARY KEY REFERENCES organizations,
  terms jsonb NOT NULL
);

DROP TRIGGER revise_on_rename ON organizations;
CREATE TRIGGER revise_on_change AFTER UPDATE OF name, name_ar, logo, suspended_at ON organizations
  FOR EACH ROW EXECUTE FUNCTION revise_for_agency();

CREATE INDEX parts_of_orders ON orders (part_of) WHERE part_of IS NOT NULL;

ALTER TABLE rentals
  -- Its description, photos, rates and terms at the request, which no later edit reaches.
  ADD vehicle jsonb,
  ADD driver_phone text,
  ADD destination text,
  ADD note text NOT NULL DEFAULT '',
  -- A customer with no account, who paid cash.
  ADD walk_in_name text,
  ADD walk_in_phone text;
CREATE INDEX walk_ins_by_phone ON rentals (walk_in_phone) WHERE walk_in_phone IS NOT NULL;

-- An earlier rental kept only the vehicle's name and rates. The rest is the vehicle as it is now.
UPDATE rentals r SET vehicle = jsonb_build_object(
  'make', bought.make, 'model', substr(o.subject ->> 'vehicle', length(bought.make) + 2),
  'type', v.type, 'year', v.year, 'transmission', v.transmission, 'fuel', v.fuel, 'seats', v.seats, 'photos', v.photos,
  'description', v.description, 'plate', NULL, 'weekPercent', 0, 'monthPercent', 0, 'terms', '{}'::jsonb,
  'dayRateMRU', jsonb_path_query_first(o.lines, '$[*] ? (@.kind == "days").unitMRU'),
  'driverDayRateMRU', coalesce(jsonb_path_query_first(o.lines, '$[*] ? (@.kind == "driver").unitMRU'), '"0"'))
FROM orders o JOIN vehicles v ON v.id = o.inventory_id, LATERAL (
  SELECT CASE WHEN starts_with(o.subject ->> 'vehicle', v.make || ' ') THEN v.make
              ELSE split_part(o.subject ->> 'vehicle', ' ', 1) END AS make
) bought
WHERE o.id = r.id;
ALTER TABLE rentals ALTER vehicle SET NOT NULL;
CALL keep_photos_of('rentals', 'vehicle');

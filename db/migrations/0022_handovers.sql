-- Up Migration

-- Where a vehicle is. From the pick-up its block stays until the return, whatever becomes of the order, and past its
-- end it means that the vehicle is overdue.
ALTER TABLE vehicle_blocks
  ADD is_out boolean NOT NULL DEFAULT false CHECK (NOT is_out OR order_id IS NOT NULL),
  ADD overdue_told boolean NOT NULL DEFAULT false;

-- The time, odometer, fuel, photos and note of each handover.
ALTER TABLE rentals
  ADD picked_up jsonb,
  ADD returned jsonb CHECK (returned IS NULL OR picked_up IS NOT NULL),
  ADD extras jsonb NOT NULL DEFAULT '[]',
  ADD no_show boolean NOT NULL DEFAULT false;

-- An earlier handover left only its time, in the audit log.
CREATE FUNCTION pg_temp.logged_reading(rental_id uuid, step text, planned timestamptz) RETURNS jsonb LANGUAGE sql AS $$
  SELECT '{"odometerKm": null, "fuelEighths": null, "photos": [], "note": ""}'::jsonb || jsonb_build_object(
    'at', to_char(coalesce(max(created_at), planned) AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))
  FROM audit_log WHERE target_id = rental_id AND action = step
$$;
UPDATE rentals r SET
  picked_up = pg_temp.logged_reading(r.id, 'rental.pickup', o.starts_at),
  returned = CASE WHEN o.status = 'returned' THEN pg_temp.logged_reading(r.id, 'rental.return', o.ends_at) END
FROM orders o WHERE o.id = r.id AND o.status IN ('active', 'returned');
DROP FUNCTION pg_temp.logged_reading;

-- Two rentals of one vehicle could be active together. It is with the renter who collected it last.
UPDATE vehicle_blocks SET is_out = true WHERE order_id IN (
  SELECT DISTINCT ON (o.inventory_id) o.id FROM orders o JOIN rentals r USING (id) WHERE o.status = 'active'
  ORDER BY o.inventory_id, r.picked_up ->> 'at' DESC
);

CREATE UNIQUE INDEX one_renter_at_a_time ON vehicle_blocks (vehicle_id) WHERE is_out;
CREATE INDEX vehicles_out_by_due_time ON vehicle_blocks (ends_at) INCLUDE (city, vehicle_id) WHERE is_out;
CALL keep_photos_of('rentals', 'picked_up');
CALL keep_photos_of('rentals', 'returned');

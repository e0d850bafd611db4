-- Up Migration

ALTER TABLE journey_links
  -- Where the second leg is left. Null is the end of its trip.
  ADD next_dest text,
  -- When it was to leave as it was chosen, which tells whether it has been moved since.
  ADD next_depart_at timestamptz;

UPDATE journey_links SET next_depart_at = depart_at FROM trips WHERE trips.id = next_trip_id;

-- Up Migration

ALTER TABLE journey_links
  -- Where the second leg is left. Null is the end of its trip.
  ADD next_dest text,
  -- When it was to leave as it was chosen, which tells whether it has been moved since.
  ADD next_depart_at timestamptz,
  -- When to look at it again. Null once it is booked, given up or past.
  ADD next_check_at timestamptz DEFAULT '-infinity',
  -- What the traveller was last told of it, so that nothing is told twice.
  ADD next_told text;
CREATE INDEX journey_links_to_check ON journey_links (next_check_at) WHERE next_trip_id IS NOT NULL AND next_check_at IS NOT NULL;

UPDATE journey_links SET next_depart_at = depart_at FROM trips WHERE trips.id = next_trip_id;

-- Up Migration

ALTER TABLE scans
  -- The passengers' numbers, so that a boarding follows its passenger to another seat.
  ADD tickets integer[],
  -- It takes back every scan of its passengers up to its own time, however late those are synced.
  ADD is_undo boolean NOT NULL DEFAULT false,
  -- Null where a change to the trip undid the boarding.
  ALTER scanned_by DROP NOT NULL;
UPDATE scans s SET tickets = ARRAY(SELECT number FROM tickets WHERE booking_id = s.booking_id AND seat = ANY(s.seats));
ALTER TABLE scans ALTER tickets SET NOT NULL, DROP seats;

-- A phone's clock was once believed, and a scan dated in the future could never be undone.
UPDATE scans s SET scanned_at = synced.at
FROM (SELECT target_id, max(created_at) AS at FROM audit_log WHERE action = 'ticket.scan' GROUP BY 1) synced
WHERE synced.target_id = s.booking_id AND s.scanned_at > synced.at + interval '1 minute';

-- Who sat where before each change of a booking. A scan that names seats may be synced after they have changed.
CREATE TABLE former_seatings (
  booking_id uuid NOT NULL REFERENCES bookings,
  version integer NOT NULL,
  -- [{number, seat}]
  party jsonb NOT NULL,
  ended_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, version)
);

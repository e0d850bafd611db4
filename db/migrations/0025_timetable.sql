-- Up Migration

ALTER TABLE trips
  -- A trip and its repeats. Null for one that was never repeated.
  ADD series_id uuid,
  -- The day that it stands for in its series. It stays when the trip is moved or cancelled, so that no repeat fills it again.
  ADD series_day date,
  ADD CONSTRAINT series_have_days CHECK ((series_id IS NULL) = (series_day IS NULL)),
  -- The departure as it stood a day ahead, if it was moved after that.
  ADD promised_at timestamptz;

WITH RECURSIVE copies AS (
  SELECT target_id AS source_id, copy_id::uuid FROM audit_log, jsonb_array_elements_text(details -> 'tripIds') copy_id
  WHERE action = 'trip.repeat'
), members (id, series_id) AS (
  SELECT source_id, source_id FROM copies first WHERE NOT EXISTS (SELECT FROM copies WHERE copy_id = first.source_id)
  UNION
  SELECT copy_id, series_id FROM copies JOIN members ON members.id = source_id
)
UPDATE trips t SET series_id = m.series_id, series_day = coalesce((
  SELECT left(details -> 'departAt' ->> 'from', 10)::date FROM audit_log a
  WHERE target_id = t.id AND action = 'trip.edit' AND details -> 'departAt' IS NOT NULL ORDER BY a.id LIMIT 1
), (depart_at AT TIME ZONE 'UTC')::date)
FROM members m WHERE m.id = t.id;

UPDATE trips t SET promised_at = late.promised_at FROM (
  SELECT target_id, (array_agg(moved_from ORDER BY id))[1] AS promised_at
  FROM audit_log, CAST(details -> 'departAt' ->> 'from' AS timestamptz) moved_from
  WHERE action = 'trip.edit' AND moved_from <= created_at + interval '24 hours' GROUP BY 1
) late WHERE late.target_id = t.id;

CREATE INDEX trips_by_series ON trips (series_id, series_day) WHERE series_id IS NOT NULL;
CREATE INDEX open_trips_by_carrier ON trips (carrier_id, depart_at, id) WHERE status IN ('scheduled', 'boarding', 'en_route');
CREATE INDEX delayed_trips ON trips (id) WHERE delay_min > 0 AND status IN ('scheduled', 'boarding', 'en_route');
DROP INDEX trips_by_carrier;
-- With all that a carrier's page sums up: its routes, their lowest fares and its punctuality.
CREATE INDEX trips_by_carrier ON trips (carrier_id, depart_at)
  INCLUDE (origin_city, dest_city, fare_mru, status, departed_at, promised_at);

-- What a counter buyer, who has no account, is to be told by SMS. It holds no personal data.
CREATE TABLE counter_news (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES counter_sales,
  key text NOT NULL,
  facts jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX counter_news_by_age ON counter_news (created_at);

-- Messages that are still queued name their sale, so their news takes its id.
DO $$ BEGIN
  IF to_regclass('pgboss.job') IS NULL THEN RETURN; END IF;
  INSERT INTO counter_news
  SELECT id, id, CASE WHEN ended_by IS NULL THEN 'trip_moved' WHEN ended_by = 'support' THEN 'order_closed' ELSE 'trip_cancelled' END,
         jsonb_build_object('subject', subject, 'isFreeToCancel', is_free_to_cancel, 'paidWith', 'cash',
                            'startsAt', to_char(starts_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')),
         greatest(starts_at, now())
  FROM orders JOIN counter_sales USING (id)
  WHERE id IN (SELECT (data ->> 'recordId')::uuid FROM pgboss.job WHERE name = 'counter-sale-sms' AND state < 'completed');
END $$;

-- Up Migration

ALTER TABLE sessions
  -- What the phone calls itself, for its owner's list.
  ADD COLUMN device text NOT NULL DEFAULT '',
  ADD COLUMN refreshed_at timestamptz,
  -- Ended from elsewhere. The row stays, so that its phone can be told to erase what it kept.
  ADD COLUMN ended_at timestamptz;
CREATE INDEX sessions_by_last_use ON sessions ((coalesce(refreshed_at, created_at)));
CREATE INDEX notifications_by_age ON notifications (created_at);

-- A zone is a country's ISO code, 'abroad' for all foreign countries together, or 'other' for each that has no row.
CREATE TABLE sms_budgets (
  zone text PRIMARY KEY,
  per_day integer NOT NULL CHECK (per_day >= 0)
);
INSERT INTO sms_budgets VALUES ('MR', 20000), ('other', 30), ('abroad', 200);

CREATE TABLE sms_counts (
  day date NOT NULL,
  zone text NOT NULL,
  sent integer NOT NULL DEFAULT 0,
  refused integer NOT NULL DEFAULT 0,
  PRIMARY KEY (day, zone)
);

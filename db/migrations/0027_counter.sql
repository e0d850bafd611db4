-- Up Migration

-- A seat that is held online, and that the counter is to have if the hold ends unpaid. No new hold can take it.
CREATE TABLE counter_claims (
  trip_id uuid NOT NULL REFERENCES trips,
  seat text NOT NULL,
  from_stop integer NOT NULL,
  to_stop integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, seat, from_stop, to_stop)
);
CREATE INDEX counter_claims_by_deadline ON counter_claims (expires_at);

-- A ticket sent by SMS. The row is kept for two days, to count against its sender's limit.
CREATE TABLE ticket_messages (
  id uuid PRIMARY KEY,
  booking_id uuid NOT NULL REFERENCES bookings,
  -- The passenger's number. Null for the whole party.
  ticket integer,
  -- Encrypted, and erased once the message has gone.
  phone_sealed text,
  language text NOT NULL,
  -- The traveller who asked for it. Null at the counter.
  user_id uuid REFERENCES users,
  created_at timestamptz NOT NULL
);
CREATE INDEX ticket_messages_by_user ON ticket_messages (user_id, created_at);
CREATE INDEX ticket_messages_by_age ON ticket_messages (created_at);

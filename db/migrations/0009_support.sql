-- Up Migration

CREATE TABLE support_threads (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- A hold whose last seat is dropped is deleted; the thread about it stays.
  order_id uuid REFERENCES orders ON DELETE SET NULL,
  payment_id uuid REFERENCES payments,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'answered', 'closed')),
  -- When it took its status. A second message does not send an open thread to the back of the queue.
  status_since timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX support_threads_by_user ON support_threads (user_id);
CREATE INDEX support_threads_by_status ON support_threads (status, status_since, id);
CREATE INDEX support_threads_by_order ON support_threads (order_id) WHERE order_id IS NOT NULL;

CREATE TABLE support_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  position bigint GENERATED ALWAYS AS IDENTITY,
  thread_id uuid NOT NULL REFERENCES support_threads ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users,
  from_support boolean NOT NULL,
  text text NOT NULL,
  photo_id uuid,
  sent_at timestamptz NOT NULL,
  CHECK (text <> '' OR photo_id IS NOT NULL)
);
CREATE INDEX support_messages_by_thread ON support_messages (thread_id, position);
CREATE INDEX support_messages_by_photo ON support_messages (photo_id) WHERE photo_id IS NOT NULL;

CREATE TABLE promotions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- {fr: {title, body}, ar: …, en: …}
  texts jsonb NOT NULL,
  recipients integer NOT NULL,
  created_at timestamptz NOT NULL
);

-- One reminder for each departure time: a moved trip earns another.
CREATE TABLE departure_reminders (
  order_id uuid NOT NULL REFERENCES orders,
  starts_at timestamptz NOT NULL,
  PRIMARY KEY (order_id, starts_at)
);
CREATE INDEX tickets_by_departure ON orders (starts_at) WHERE kind = 'booking' AND status = 'confirmed';

CREATE INDEX unread_notifications ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX reviews_by_author ON reviews (user_id) WHERE user_id IS NOT NULL;
CREATE INDEX payments_by_reference ON payments (upper(provider_ref)) WHERE provider_ref IS NOT NULL;
CREATE INDEX refunds_by_reference ON refunds (upper(reference)) WHERE reference IS NOT NULL;
CREATE INDEX users_awaiting_deletion ON users (deletion_requested_at, id)
  WHERE deletion_requested_at IS NOT NULL AND phone IS NOT NULL;

-- Why an agent closed an order. It is free text, so it cannot go in the audit log, which is never erased.
CREATE TABLE order_closures (
  order_id uuid PRIMARY KEY REFERENCES orders ON DELETE CASCADE,
  reason text NOT NULL
);

-- The agent who is sending an owed refund by hand, so that no other sends it too.
CREATE TABLE refund_claims (
  refund_id uuid PRIMARY KEY REFERENCES refunds,
  agent_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL
);

-- Up Migration

-- The part of a booking or a rental that concerns money and deadlines. Both share its id.
CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('booking', 'rental')),
  -- Null for a counter sale.
  user_id uuid REFERENCES users,
  organization_id uuid NOT NULL REFERENCES organizations,
  -- The trip or the vehicle. Its lock covers this order, its payments and their refunds.
  inventory_id uuid NOT NULL,
  status text NOT NULL CHECK (
    status IN ('requested', 'pending_payment', 'confirmed', 'used', 'active', 'returned', 'expired', 'declined', 'cancelled')
  ),
  subject jsonb NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  lines jsonb NOT NULL,
  total_mru numeric(14, 2) NOT NULL CHECK (total_mru > 0),
  discount_mru numeric(14, 2) NOT NULL DEFAULT 0,
  use_points boolean,
  points_used integer NOT NULL DEFAULT 0,
  -- What the ledger has debited for it at present: points_used, or 0 once they are given back.
  points_held integer NOT NULL DEFAULT 0,
  -- Rises when what is bought, or its price, changes. A payment confirms only its own revision.
  revision integer NOT NULL DEFAULT 1,
  expires_at timestamptz,
  ended_by text CHECK (ended_by IN ('deadline', 'traveller', 'provider', 'support')),
  -- For a missed deadline, the deadline itself, however late the timer came.
  ended_at timestamptz,
  moved_by_carrier boolean NOT NULL DEFAULT false,
  -- The payment that confirmed it once paid_at is set; until then, the latest attempt.
  payment_id uuid,
  payment_under_way boolean NOT NULL DEFAULT false,
  paid_at timestamptz,
  refunded_mru numeric(14, 2) NOT NULL DEFAULT 0 CHECK (refunded_mru BETWEEN 0 AND total_mru),
  created_at timestamptz NOT NULL,
  CHECK ((expires_at IS NOT NULL) = (status IN ('requested', 'pending_payment')))
);
CREATE INDEX orders_by_user ON orders (user_id, created_at, id);
CREATE INDEX orders_by_inventory ON orders (inventory_id);
CREATE INDEX unpaid_orders_by_deadline ON orders (expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX unpaid_orders_by_inventory ON orders (inventory_id, expires_at) WHERE expires_at IS NOT NULL;
CREATE INDEX unpaid_orders_by_user ON orders (user_id) WHERE expires_at IS NOT NULL;
CREATE UNIQUE INDEX one_unpaid_booking_per_trip ON orders (inventory_id, user_id)
  WHERE kind = 'booking' AND status = 'pending_payment';

-- The one locking order: a user, then a trip or a vehicle. A null takes no lock.
CREATE FUNCTION take_locks(user_id uuid, inventory_id uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(1, hashtext(user_id::text));
  PERFORM pg_advisory_xact_lock(2, hashtext(inventory_id::text));
END $$;

-- Each statement of a volatile function has its own snapshot, so the row is read as the last lock holder left it.
CREATE FUNCTION lock_order(order_id uuid) RETURNS SETOF orders LANGUAGE plpgsql AS $$
BEGIN
  PERFORM take_locks(user_id, inventory_id) FROM orders WHERE id = order_id;
  RETURN QUERY SELECT * FROM orders WHERE id = order_id;
END $$;

-- Gives the earliest deadline among the inventory's unpaid orders, as the last lock holder left them.
CREATE FUNCTION lock_inventory(owner_id uuid, locked_id uuid) RETURNS timestamptz LANGUAGE plpgsql AS $$
BEGIN
  PERFORM take_locks(owner_id, locked_id);
  RETURN (SELECT min(expires_at) FROM orders WHERE inventory_id = locked_id AND expires_at IS NOT NULL);
END $$;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders,
  order_revision integer NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  amount_mru numeric(14, 2) NOT NULL CHECK (amount_mru > 0),
  -- Owed or paid back. The check is what keeps refunds within the payment.
  refunded_mru numeric(14, 2) NOT NULL DEFAULT 0 CHECK (refunded_mru BETWEEN 0 AND amount_mru),
  wallet text NOT NULL,
  -- Encrypted; null once the payer's data is deleted.
  wallet_phone_sealed text,
  provider_ref text,
  status text NOT NULL DEFAULT 'initiated' CHECK (status IN ('initiated', 'succeeded', 'failed', 'refunded')),
  failure_reason text,
  action_url text,
  abandoned boolean NOT NULL DEFAULT false,
  needs_review boolean NOT NULL DEFAULT false,
  receipt jsonb NOT NULL,
  expires_at timestamptz NOT NULL,
  next_check_at timestamptz CHECK ((next_check_at IS NOT NULL) = (status = 'initiated')),
  created_at timestamptz NOT NULL,
  succeeded_at timestamptz
);
CREATE INDEX payments_by_user ON payments (user_id, created_at, id);
CREATE INDEX payments_by_order ON payments (order_id);
CREATE INDEX payments_to_check ON payments (next_check_at) WHERE next_check_at IS NOT NULL;
CREATE INDEX payments_to_review ON payments (created_at) WHERE needs_review;
CREATE UNIQUE INDEX one_payment_under_way ON payments (order_id) WHERE status = 'initiated' AND NOT abandoned;

-- Each debit that a hosted page has told of. A repeated notification finds its row; a page paid twice makes two.
CREATE TABLE notified_debits (
  payment_id uuid NOT NULL REFERENCES payments,
  reference text NOT NULL,
  PRIMARY KEY (payment_id, reference)
);

CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL REFERENCES payments,
  amount_mru numeric(14, 2) NOT NULL CHECK (amount_mru > 0),
  reason text NOT NULL,
  -- An agent's own words for a refund that they decided.
  note text,
  status text NOT NULL DEFAULT 'owed' CHECK (status IN ('owed', 'paid')),
  reference text,
  created_at timestamptz NOT NULL,
  paid_at timestamptz CHECK ((paid_at IS NOT NULL) = (status = 'paid'))
);
CREATE INDEX refunds_by_payment ON refunds (payment_id);
CREATE INDEX refunds_owed ON refunds (created_at) WHERE status = 'owed';

-- A balance is the sum of its entries and is stored nowhere, so crediting points needs no lock on the user.
CREATE TABLE loyalty_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- No foreign key: a hold whose last seat is dropped is deleted, and its entries then cancel out.
  order_id uuid,
  points integer NOT NULL CHECK (points <> 0),
  reason text NOT NULL CHECK (reason IN ('earned', 'spent', 'returned', 'taken_back', 'granted')),
  created_at timestamptz NOT NULL
);
CREATE INDEX loyalty_entries_by_user ON loyalty_entries (user_id) INCLUDE (points);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON loyalty_entries FOR EACH ROW EXECUTE FUNCTION refuse_change();

-- Points held by an overdue order count as given back, whether or not the timer has ended it yet.
CREATE FUNCTION loyalty_balance(owner_id uuid, at timestamptz) RETURNS integer LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT coalesce(sum(points), 0) FROM loyalty_entries WHERE user_id = owner_id)
       + (SELECT coalesce(sum(points_held), 0) FROM orders WHERE user_id = owner_id AND expires_at <= at);
END $$;

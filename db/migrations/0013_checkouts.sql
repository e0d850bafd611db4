-- Up Migration

-- Orders that one payment confirms together. A checkout of one order has that order's id.
CREATE TABLE checkouts (
  id uuid PRIMARY KEY,
  -- The money kept over its orders, their refunds and their changes. Points are earned on it.
  kept_mru numeric(14, 2) NOT NULL DEFAULT 0
);
CREATE TABLE checkout_items (
  checkout_id uuid NOT NULL REFERENCES checkouts,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (checkout_id, order_id)
);
CREATE INDEX checkout_items_by_order ON checkout_items (order_id);

-- Refunds once took points back in proportion, so the amount is capped by the points that are really left.
INSERT INTO checkouts
SELECT o.id, CASE WHEN o.paid_at IS NULL THEN 0 ELSE least(o.total_mru - o.refunded_mru, coalesce(e.points, 0) * 100 + 99) END
FROM orders o LEFT JOIN (
  SELECT order_id, sum(points) AS points FROM loyalty_entries WHERE reason IN ('earned', 'taken_back') GROUP BY 1
) e ON e.order_id = o.id
WHERE o.payment_id IS NOT NULL OR o.paid_at IS NOT NULL;
INSERT INTO checkout_items SELECT id, id FROM checkouts;

ALTER TABLE organizations ADD commission_percent numeric(5, 2) NOT NULL DEFAULT 0 CHECK (commission_percent BETWEEN 0 AND 100);

ALTER TABLE orders RENAME moved_by_carrier TO is_free_to_cancel;
ALTER TABLE orders
  DROP CONSTRAINT orders_total_mru_check,
  ADD CHECK (total_mru >= 0),
  -- The order that it adds to, such as the rental of an extension.
  ADD part_of uuid REFERENCES orders,
  -- Null when cancelling ends at the start. A delay puts it off.
  ADD cancellable_until timestamptz,
  -- The most seats or days that it has held unpaid.
  ADD units integer NOT NULL DEFAULT 1,
  -- A hold that was given up before any payment. No list shows it.
  ADD is_dropped boolean NOT NULL DEFAULT false,
  -- Derived from all of its attempts, whenever one of them changes.
  ADD money_state text NOT NULL DEFAULT 'unpaid'
    CHECK (money_state IN ('unpaid', 'under_way', 'unconfirmed', 'refusal_unconfirmed', 'paid', 'refunded')),
  -- The checkout in which it is to be paid. Once paid, the one over which its money earns points: for a change, the old order's.
  ADD checkout_id uuid REFERENCES checkouts,
  -- As it stood at the sale. Null where the operator takes nothing and bears nothing: cash, and sales from before the ledger.
  ADD commission_percent numeric(5, 2),
  -- A change: the paid order whose place it takes, and the money and points that this brings.
  ADD replaces_id uuid REFERENCES orders,
  ADD credit_mru numeric(14, 2) NOT NULL DEFAULT 0,
  ADD credit_points integer NOT NULL DEFAULT 0,
  ADD replaced_by_id uuid REFERENCES orders,
  ADD carried_mru numeric(14, 2) NOT NULL DEFAULT 0,
  -- What passengers who cancelled late had paid. It is kept, and is no longer the traveller's to get back or carry.
  ADD forfeited_mru numeric(14, 2) NOT NULL DEFAULT 0,
  ADD forfeited_points integer NOT NULL DEFAULT 0,
  ADD CONSTRAINT money_leaves_once CHECK (refunded_mru + carried_mru <= total_mru);
CREATE INDEX unpaid_changes ON orders (user_id) WHERE replaces_id IS NOT NULL AND paid_at IS NULL;

UPDATE orders o SET
  units = (lines -> 0 ->> 'quantity')::int,
  checkout_id = (SELECT id FROM checkouts WHERE id = o.id),
  commission_percent = CASE WHEN paid_at IS NULL THEN 0 END,
  -- A counter sale's cash becomes a payment with the sale's id, and a refund once the sale has ended.
  payment_id = CASE WHEN user_id IS NULL THEN id ELSE payment_id END,
  refunded_mru = CASE WHEN user_id IS NULL AND ended_by IS NOT NULL THEN total_mru ELSE refunded_mru END,
  money_state = CASE WHEN paid_at IS NOT NULL THEN 'paid' ELSE (
    SELECT CASE WHEN bool_or(status = 'initiated' AND NOT abandoned) THEN 'under_way'
                WHEN bool_or(status = 'initiated' OR needs_review) THEN 'unconfirmed'
                WHEN bool_or(succeeded_at IS NOT NULL) THEN 'refunded' ELSE 'unpaid' END
    FROM payments WHERE order_id = o.id) END;
ALTER TABLE orders DROP payment_under_way;

ALTER TABLE payments RENAME order_id TO checkout_id;
ALTER INDEX payments_by_order RENAME TO payments_by_checkout;
ALTER TABLE payments
  DROP CONSTRAINT payments_order_id_fkey,
  ADD FOREIGN KEY (checkout_id) REFERENCES checkouts,
  -- A refusal that the bank did not confirm is still checked.
  DROP CONSTRAINT payments_check1,
  ADD CONSTRAINT checked_until_settled CHECK (next_check_at IS NOT NULL OR status <> 'initiated'),
  -- Null for cash, whose wallet is 'cash'.
  ALTER user_id DROP NOT NULL,
  ADD taken_by uuid REFERENCES users,
  ADD target_type text,
  -- [{orderId, revision, subject, startsAt, endsAt, lines, creditMRU, amountMRU}]: each order as it was priced for this payment.
  ADD parts jsonb,
  -- Of its receipt, once it has succeeded.
  ADD number bigint,
  -- A keyed hash of the wallet's number, where a passcode was tried on it.
  ADD wallet_digest text;
CREATE INDEX passcode_tries ON payments (wallet_digest, created_at) WHERE wallet_digest IS NOT NULL;

UPDATE payments SET
  target_type = receipt -> 'subject' ->> 'kind',
  parts = jsonb_build_array(receipt || jsonb_build_object(
    'orderId', checkout_id, 'revision', order_revision, 'creditMRU', '0', 'amountMRU', trim_scale(amount_mru)::text));
ALTER TABLE payments DROP receipt, DROP order_revision, ALTER parts SET NOT NULL, ALTER target_type SET NOT NULL;

INSERT INTO payments (id, checkout_id, amount_mru, refunded_mru, wallet, status, expires_at, created_at, succeeded_at, taken_by,
                      target_type, parts)
SELECT id, id, total_mru, refunded_mru, 'cash', CASE WHEN s.refunded_at IS NULL THEN 'succeeded' ELSE 'refunded' END,
       paid_at, paid_at, paid_at,
       (SELECT actor_id FROM audit_log WHERE target_id = o.id AND action = 'counter_sale.create' LIMIT 1), kind,
       jsonb_build_array(jsonb_build_object(
         'orderId', id, 'revision', revision, 'subject', subject, 'lines', lines,
         'startsAt', to_char(starts_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
         'endsAt', to_char(ends_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
         'creditMRU', '0', 'amountMRU', trim_scale(total_mru)::text))
FROM orders o LEFT JOIN counter_sales s USING (id) WHERE user_id IS NULL;

CREATE SEQUENCE receipt_numbers;
UPDATE payments p SET number = numbered.number
FROM (SELECT id, row_number() OVER (ORDER BY succeeded_at, id) AS number FROM payments WHERE succeeded_at IS NOT NULL) numbered
WHERE numbered.id = p.id;
SELECT setval('receipt_numbers', coalesce(max(number), 0) + 1, false) FROM payments;

ALTER TABLE refunds
  -- What it is for, as an order's subject: for some passengers, their seats alone.
  ADD subject jsonb,
  -- The company at whose counter cash is given back. Null for a wallet.
  ADD counter_id uuid REFERENCES organizations,
  ADD paid_by uuid REFERENCES users;
UPDATE refunds r SET
  subject = p.parts -> 0 -> 'subject',
  paid_by = (SELECT actor_id FROM audit_log WHERE target_id = r.id AND action = 'refund.pay' LIMIT 1)
FROM payments p WHERE p.id = r.payment_id;
ALTER TABLE refunds ALTER subject SET NOT NULL;
DROP INDEX refunds_owed;
CREATE INDEX refunds_owed ON refunds (counter_id, created_at, id) WHERE status = 'owed';

INSERT INTO refunds (payment_id, amount_mru, reason, status, created_at, paid_at, subject, counter_id, paid_by)
SELECT id, total_mru, CASE ended_by WHEN 'support' THEN 'support' ELSE 'provider_cancelled' END,
       CASE WHEN s.refunded_at IS NULL THEN 'owed' ELSE 'paid' END, ended_at, s.refunded_at, subject, organization_id,
       (SELECT actor_id FROM audit_log WHERE target_id = o.id AND action IN ('counter_sale.void', 'counter_sale.refund') LIMIT 1)
FROM orders o LEFT JOIN counter_sales s USING (id) WHERE user_id IS NULL AND ended_by IS NOT NULL;
ALTER TABLE counter_sales DROP refunded_at, DROP carrier_id;

-- Locks a user, and then trips and vehicles in one fixed order. The trip of a ticket that the user is changing for one of
-- these is locked with them. Gives the earliest deadline among their unpaid orders, as the last lock holder left them.
DROP FUNCTION lock_inventory, lock_order;
CREATE FUNCTION lock_inventories(owner_id uuid, locked_ids uuid[]) RETURNS timestamptz LANGUAGE plpgsql AS $$
BEGIN
  PERFORM take_locks(owner_id, NULL);
  PERFORM take_locks(NULL, id) FROM (
    SELECT id FROM (
      SELECT unnest(locked_ids) AS id
      UNION ALL
      SELECT former.inventory_id FROM orders change JOIN orders former ON former.id = change.replaces_id
      WHERE change.user_id = owner_id AND change.replaces_id IS NOT NULL AND change.paid_at IS NULL
        AND change.inventory_id = ANY(locked_ids)
    ) wanted ORDER BY hashtext(id::text)
  ) ascending;
  RETURN (SELECT min(expires_at) FROM orders WHERE inventory_id = ANY(locked_ids) AND expires_at IS NOT NULL);
END $$;

-- Orders of one user. Each statement of a volatile function has its own snapshot, so they are read after the locks.
CREATE FUNCTION lock_orders(order_ids uuid[]) RETURNS SETOF orders LANGUAGE plpgsql AS $$
BEGIN
  PERFORM lock_inventories(min(user_id::text)::uuid, array_agg(inventory_id)) FROM orders WHERE id = ANY(order_ids);
  RETURN QUERY SELECT * FROM orders WHERE id = ANY(order_ids) ORDER BY starts_at, id;
END $$;

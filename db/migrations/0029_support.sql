-- Up Migration

-- A refund stays with its agent until they record it or give it up, or another takes it over.
ALTER TABLE refund_claims RENAME expires_at TO taken_at;
ALTER TABLE refund_claims ADD taken_from uuid REFERENCES users;
UPDATE refund_claims SET taken_at = taken_at - interval '30 minutes';

-- An agent can cancel a booking's passengers one at a time, each time with a reason.
ALTER TABLE order_closures DROP CONSTRAINT order_closures_pkey, ADD created_at timestamptz;
UPDATE order_closures c SET created_at = a.created_at FROM audit_log a WHERE a.target_id = c.order_id AND a.action = 'order.close';
CREATE INDEX order_closures_by_order ON order_closures (order_id);

-- A deleted account's orders that may yet need a refund. What it takes to repay one is erased when its row goes.
CREATE TABLE unfinished_erasures (
  user_id uuid NOT NULL REFERENCES users,
  order_id uuid NOT NULL REFERENCES orders,
  PRIMARY KEY (user_id, order_id)
);
INSERT INTO unfinished_erasures
SELECT DISTINCT u.id, p.checkout_id FROM payments p JOIN users u ON u.id = p.user_id
WHERE u.phone IS NULL AND p.wallet_phone_sealed IS NOT NULL;

-- An agent's note outlived the counter buyer whom it named.
DELETE FROM order_closures c USING counter_sales s WHERE s.id = c.order_id AND s.name = '';

-- Up Migration

-- payer: the world outside. payment: money that has come, on its way to an order. seller: what the operator owes a company.
-- till: cash in a company's hands. wallet_refunds, cash_refunds: owed to payers. operator: its commission, less the
-- discounts that it bears. paid_out: what companies have been paid.
CREATE DOMAIN ledger_account AS text
  CHECK (VALUE IN ('payer', 'payment', 'seller', 'till', 'wallet_refunds', 'cash_refunds', 'operator', 'paid_out'));

-- Each entry moves one amount from one account to another, so the ledger cannot be out of balance.
CREATE TABLE ledger_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  kind text NOT NULL
    CHECK (kind IN ('payment', 'sale', 'refund', 'refund_paid', 'refund_repeated', 'credit', 'discount', 'commission', 'payout',
                    'opening')),
  from_account ledger_account NOT NULL,
  to_account ledger_account NOT NULL CHECK (to_account <> from_account),
  amount_mru numeric(14, 2) NOT NULL CHECK (amount_mru > 0),
  organization_id uuid REFERENCES organizations CHECK ((organization_id IS NULL) = (kind IN ('payment', 'refund_repeated'))),
  order_id uuid REFERENCES orders,
  payment_id uuid REFERENCES payments,
  refund_id uuid REFERENCES refunds,
  -- The member of staff who took or gave the money.
  actor_id uuid REFERENCES users,
  -- Of the transfer, for a pay-out or a refund that was sent twice.
  reference text,
  created_at timestamptz NOT NULL
);

INSERT INTO ledger_entries (created_at, kind, from_account, to_account, amount_mru, organization_id, order_id, payment_id,
                            refund_id, actor_id)
WITH paid AS (
  SELECT p.*, o.organization_id, CASE wallet WHEN 'cash' THEN 'till' ELSE 'seller' END AS takings,
         CASE wallet WHEN 'cash' THEN 'cash_refunds' ELSE 'wallet_refunds' END AS owed
  FROM payments p JOIN orders o ON o.id = p.checkout_id WHERE p.succeeded_at IS NOT NULL
)
SELECT succeeded_at, 'payment', 'payer', 'payment', amount_mru, NULL::uuid, NULL::uuid, id, NULL::uuid, taken_by FROM paid
UNION ALL
SELECT succeeded_at, 'sale', 'payment', takings, amount_mru, organization_id, checkout_id, id, NULL, taken_by FROM paid
UNION ALL
SELECT r.created_at, 'refund', takings, owed, r.amount_mru, organization_id, checkout_id, p.id, r.id, NULL
FROM refunds r JOIN paid p ON p.id = r.payment_id
UNION ALL
SELECT r.paid_at, 'refund_paid', owed, 'payer', r.amount_mru, organization_id, checkout_id, p.id, r.id, r.paid_by
FROM refunds r JOIN paid p ON p.id = r.payment_id WHERE r.paid_at IS NOT NULL
ORDER BY 1;

-- No pay-out was recorded before the ledger, so each company's balance opens at zero.
INSERT INTO ledger_entries (created_at, kind, from_account, to_account, amount_mru, organization_id)
SELECT * FROM (
  SELECT max(created_at), 'opening', 'seller', 'paid_out',
         sum(CASE to_account WHEN 'seller' THEN amount_mru ELSE -amount_mru END) AS balance, organization_id
  FROM ledger_entries WHERE 'seller' IN (from_account, to_account) GROUP BY organization_id
) balances WHERE balance > 0;

CREATE INDEX ledger_by_organization ON ledger_entries (organization_id, created_at) WHERE organization_id IS NOT NULL;
CREATE INDEX ledger_by_order ON ledger_entries (order_id) WHERE order_id IS NOT NULL;
CREATE INDEX ledger_by_payment ON ledger_entries (payment_id) WHERE order_id IS NOT NULL;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_entries FOR EACH ROW EXECUTE FUNCTION refuse_change();
CREATE INDEX repeated_refunds ON ledger_entries (refund_id) WHERE kind = 'refund_repeated';

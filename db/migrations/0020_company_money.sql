-- Up Migration

-- The ledger as a company reads it. For each entry, due = wallet - refunds - commission - payouts.
CREATE VIEW company_entries AS
SELECT id, organization_id, order_id, actor_id, kind, reference, created_at,
       (created_at AT TIME ZONE 'UTC')::date AS day,
       CASE WHEN kind IN ('sale', 'credit', 'discount') AND to_account = 'seller' THEN amount_mru END AS wallet,
       CASE WHEN kind = 'discount' AND to_account = 'seller' THEN amount_mru END AS points,
       CASE WHEN kind IN ('refund', 'credit', 'discount') AND from_account = 'seller' THEN amount_mru END AS refunds,
       CASE WHEN kind = 'commission' THEN -due END AS commission,
       CASE WHEN kind IN ('payout', 'opening') THEN -due END AS payouts,
       -- Cash counts as it changes hands, so that it matches the drawer.
       CASE WHEN to_account = 'till' THEN amount_mru WHEN from_account = 'cash_refunds' THEN -amount_mru END AS cash,
       due
FROM ledger_entries,
     LATERAL (SELECT CASE WHEN to_account = 'seller' THEN amount_mru WHEN from_account = 'seller' THEN -amount_mru END AS due) balance;

-- A company's entries lie scattered over the table, so its sums read this index alone.
DROP INDEX ledger_by_organization;
CREATE INDEX ledger_by_organization ON ledger_entries (organization_id, created_at)
  INCLUDE (kind, from_account, to_account, amount_mru, order_id, actor_id) WHERE organization_id IS NOT NULL;
CREATE INDEX payouts_by_organization ON ledger_entries (organization_id, created_at) WHERE kind IN ('payout', 'opening');

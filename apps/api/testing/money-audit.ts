import type { Instant } from '@intercity/core/rules/time';
import type { Sql } from '../src/db/sql';
import type { Debit } from './loopback-server';

export interface Evidence {
  now: Instant;
  /** The wallets' own records, which owe nothing to the server. */
  debits: Debit[];
  /** Orders that their traveller was seen to cancel within 24 h of the start. */
  lateCancelledIds: string[];
}

const FACTS = `
  WITH debits AS (SELECT * FROM jsonb_to_recordset($2) AS d("paymentId" uuid, reference text, "amountMRU" numeric)),
       late AS (SELECT unnest($3::uuid[]) AS id),
       live AS (SELECT * FROM orders WHERE ended_by IS NULL AND (expires_at IS NULL OR expires_at > $1)),
       owned AS (
         SELECT o.id, inventory_id, jsonb_array_elements_text(subject -> 'seats') AS seat,
                int4range(array_position(towns, subject ->> 'originCity'), array_position(towns, subject ->> 'destCity')) AS way
         FROM live o JOIN trips t ON t.id = inventory_id,
              LATERAL (SELECT t.origin_city || ARRAY(SELECT jsonb_array_elements(t.stops) ->> 'city') || t.dest_city AS towns) calls),
       taken AS (SELECT * FROM payments WHERE succeeded_at IS NOT NULL AND wallet <> 'cash'),
       sides AS (SELECT e.*, account, amount FROM ledger_entries e,
                 LATERAL (VALUES (to_account, amount_mru), (from_account, -amount_mru)) side (account, amount)),
       books AS (
         SELECT o.*, CASE WHEN paid_at IS NULL THEN 0 ELSE total_mru - refunded_mru - carried_mru END AS kept,
                coalesce(held, 0) AS held, coalesce(borne, 0) AS borne, coalesce(commission, 0) AS commission
         FROM orders o LEFT JOIN (
           SELECT order_id AS id, sum(amount) FILTER (WHERE payment_id IS NOT NULL) AS held,
                  sum(amount) FILTER (WHERE kind = 'discount') AS borne, -sum(amount) FILTER (WHERE kind = 'commission') AS commission
           FROM sides WHERE account IN ('seller', 'till') GROUP BY 1
         ) sums USING (id))`;

const PICKUP_FEE = `coalesce((jsonb_path_query_first(o.lines, '$[*] ? (@.kind == "pickup")') ->> 'amountMRU')::numeric, 0)`;

// Each query lists what breaks its rule. They read the orders themselves, not the tables that guard them.
const BREACHES = {
  'a seat with two owners': `
    SELECT inventory_id || seat FROM owned a JOIN owned b USING (inventory_id, seat)
    WHERE a.id < b.id AND a.way && b.way`,
  'a seat map that differs from the bookings': `
    SELECT coalesce(o.id, c.booking_id) FROM owned o
    FULL JOIN (SELECT * FROM tickets WHERE state = 'sold' OR (state = 'held' AND expires_at > $1)) c ON (c.booking_id, c.seat) = (o.id, o.seat)
    WHERE o.id IS NULL OR c.seat IS NULL`,
  'a vehicle rented twice': `
    SELECT a.id FROM live a JOIN live b USING (inventory_id, kind)
    WHERE kind = 'rental' AND a.part_of IS NULL AND b.part_of IS NULL AND a.id < b.id
      AND a.starts_at < b.ends_at AND b.starts_at < a.ends_at`,
  'a debit that is not a successful payment of its amount': `
    SELECT d.reference FROM debits d LEFT JOIN taken p ON p.provider_ref = d.reference AND p.amount_mru = d."amountMRU"
    GROUP BY 1 HAVING count(p.id) <> 1`,
  'a successful payment with no debit': `SELECT id FROM taken WHERE provider_ref NOT IN (SELECT reference FROM debits)`,
  'a payment debited twice': `SELECT "paymentId" FROM debits GROUP BY 1 HAVING count(*) > 1`,
  'wallet money in the ledger that differs from the wallets’ records': `
    SELECT 'all' WHERE (SELECT coalesce(sum("amountMRU"), 0) FROM debits)
      <> (SELECT coalesce(sum(e.amount_mru), 0) FROM ledger_entries e JOIN taken p ON p.id = payment_id WHERE kind = 'payment')`,
  'a payment that was not shared out whole': `SELECT payment_id FROM sides WHERE account = 'payment' GROUP BY 1 HAVING sum(amount) <> 0`,
  'an order whose money differs from the ledger': `SELECT id FROM books WHERE held <> kept`,
  'money with no ticket, rental, full refund or late cancellation': `
    SELECT id FROM books LEFT JOIN bookings b USING (id)
    WHERE held > 0 AND ((kind = 'booking' AND b.qr_token IS NULL)
                        OR ((ended_by IS NOT NULL OR forfeited_mru > 0) AND id NOT IN (SELECT id FROM late)))`,
  'tickets whose shares differ from their booking’s price': `
    SELECT o.id FROM orders o JOIN tickets t ON t.booking_id = o.id WHERE o.paid_at IS NOT NULL AND t.state <> 'unseated' GROUP BY o.id
    HAVING sum(t.discount_mru) <> o.discount_mru OR sum(t.fare_mru - t.discount_mru) <> o.total_mru - ${PICKUP_FEE}`,
  'a booking whose money differs from what its valid tickets cost': `
    SELECT o.id FROM books o, LATERAL (SELECT sum(fare_mru - discount_mru) AS fares FROM tickets WHERE booking_id = o.id AND state = 'sold') t
    WHERE kind = 'booking' AND paid_at IS NOT NULL AND ended_by IS NULL AND kept - forfeited_mru <> fares + ${PICKUP_FEE}
      AND NOT EXISTS (SELECT FROM ledger_entries e JOIN refunds r ON r.id = refund_id WHERE order_id = o.id AND r.reason = 'support')`,
  'a checkout confirmed in part': `
    SELECT p.id FROM taken p JOIN checkout_items i USING (checkout_id) JOIN orders o ON o.id = i.order_id
    GROUP BY p.id HAVING count(DISTINCT o.paid_at IS NOT NULL AND o.payment_id = p.id) > 1`,
  'a commission or a borne discount that differs from its sale': `
    SELECT id FROM books WHERE paid_at IS NOT NULL AND commission_percent IS NOT NULL
      AND (borne * 2 <> points_held OR commission <> round((kept + borne) * commission_percent / 100))`,
  'a refund that differs from the ledger': `
    SELECT r.id FROM refunds r LEFT JOIN sides s ON s.refund_id = r.id AND account IN ('wallet_refunds', 'cash_refunds') GROUP BY r.id
    HAVING sum(greatest(amount, 0)) <> r.amount_mru OR sum(amount) <> CASE r.status WHEN 'owed' THEN r.amount_mru ELSE 0 END`,
  'balances, the operator’s share and refunds that do not add up to the wallets’ records': `
    SELECT 'all' WHERE (SELECT coalesce(sum("amountMRU"), 0) FROM debits)
      <> (SELECT coalesce(sum(amount), 0) FROM sides WHERE account IN ('seller', 'operator', 'paid_out') AND kind <> 'refund_repeated')
       + (SELECT coalesce(sum(amount_mru), 0) FROM refunds WHERE counter_id IS NULL)`,
  'refunds beyond their payment': `
    SELECT p.id FROM payments p LEFT JOIN refunds r ON r.payment_id = p.id GROUP BY p.id
    HAVING coalesce(sum(r.amount_mru), 0) <> p.refunded_mru OR p.refunded_mru > CASE WHEN p.succeeded_at IS NULL THEN 0 ELSE p.amount_mru END`,
  'spent points that differ from what an order still holds': `
    SELECT id FROM books
    LEFT JOIN (SELECT order_id AS id, -sum(points) AS spent FROM loyalty_entries WHERE reason IN ('spent', 'returned') GROUP BY 1) e USING (id)
    LEFT JOIN (SELECT booking_id AS id, 2 * sum(discount_mru) AS cancelled FROM tickets WHERE state = 'cancelled' GROUP BY 1) t USING (id)
    WHERE coalesce(spent, 0) <> CASE
      WHEN paid_at IS NULL THEN CASE WHEN expires_at IS NOT NULL AND replaces_id IS NULL THEN points_used ELSE 0 END
      WHEN kept = 0 THEN 0
      WHEN ended_by IS NULL THEN points_used - coalesce(cancelled, 0) + forfeited_points
      ELSE forfeited_points END`,
  'earned points that differ from what a checkout keeps': `
    SELECT checkout_id FROM books
    LEFT JOIN (SELECT order_id AS id, sum(points) AS earned FROM loyalty_entries WHERE reason IN ('earned', 'taken_back') GROUP BY 1) e USING (id)
    WHERE user_id IS NOT NULL GROUP BY 1 HAVING coalesce(sum(earned), 0) <> floor(sum(kept) / 100)`,
};

/** All that is wrong with the seats, vehicles, money and points of a server whose wallets have had their last word. */
export async function auditMoney(db: Sql, { now, debits, lateCancelledIds }: Evidence): Promise<string[]> {
  const queries = Object.entries(BREACHES).map(
    ([breach, query]) => `SELECT '${breach}: ' || record AS finding FROM (${query}) AS breaches (record)`,
  );
  const rows = await db.many<{ finding: string }>(`${FACTS} ${queries.join(' UNION ALL ')}`, [
    now,
    JSON.stringify(debits),
    lateCancelledIds,
  ]);
  return rows.map(({ finding }) => finding);
}

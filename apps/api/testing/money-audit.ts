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
       owned AS (SELECT id, inventory_id, jsonb_array_elements_text(subject -> 'seats') AS seat FROM live WHERE kind = 'booking'),
       taken AS (SELECT * FROM payments WHERE succeeded_at IS NOT NULL)`;

// Each query lists what breaks its rule. They read the orders themselves, not the tables that guard them.
const BREACHES = {
  'a seat with two owners': `SELECT inventory_id || seat FROM owned GROUP BY inventory_id, seat HAVING count(*) > 1`,
  'a seat map that differs from the bookings': `
    SELECT coalesce(o.id, c.booking_id) FROM owned o
    FULL JOIN (SELECT * FROM seat_claims WHERE expires_at IS NULL OR expires_at > $1) c ON (c.booking_id, c.seat) = (o.id, o.seat)
    WHERE o.id IS NULL OR c.seat IS NULL`,
  'a vehicle rented twice': `
    SELECT a.id FROM live a JOIN live b USING (inventory_id, kind)
    WHERE kind = 'rental' AND a.id < b.id AND a.starts_at < b.ends_at AND b.starts_at < a.ends_at`,
  'a debit that is not a successful payment of its amount': `
    SELECT d.reference FROM debits d LEFT JOIN taken p ON p.provider_ref = d.reference AND p.amount_mru = d."amountMRU"
    GROUP BY 1 HAVING count(p.id) <> 1`,
  'a successful payment with no debit': `SELECT id FROM taken WHERE provider_ref NOT IN (SELECT reference FROM debits)`,
  'a payment debited twice': `SELECT "paymentId" FROM debits GROUP BY 1 HAVING count(*) > 1`,
  'money with no ticket, rental, full refund or late cancellation': `
    SELECT p.id FROM taken p JOIN orders o ON o.id = p.order_id LEFT JOIN bookings b ON b.id = o.id
    WHERE p.refunded_mru < p.amount_mru AND NOT (
      o.payment_id = p.id AND o.paid_at IS NOT NULL AND (o.kind = 'rental' OR b.qr_token IS NOT NULL)
      AND (o.ended_by IS NULL OR o.id IN (SELECT id FROM late)))`,
  'an order confirmed without its money': `
    SELECT o.id FROM orders o LEFT JOIN taken p ON p.id = o.payment_id AND p.amount_mru = o.total_mru
    WHERE o.paid_at IS NOT NULL AND o.user_id IS NOT NULL AND p.id IS NULL`,
  'refunds beyond their payment': `
    SELECT p.id FROM payments p LEFT JOIN refunds r ON r.payment_id = p.id GROUP BY p.id
    HAVING coalesce(sum(r.amount_mru), 0) <> p.refunded_mru OR p.refunded_mru > CASE WHEN p.succeeded_at IS NULL THEN 0 ELSE p.amount_mru END`,
  'points that differ from what their order spent and earned': `
    SELECT coalesce(o.id, e.order_id) FROM orders o
    FULL JOIN (SELECT order_id, sum(points) AS points FROM loyalty_entries WHERE order_id IS NOT NULL GROUP BY 1) e ON e.order_id = o.id
    WHERE coalesce(e.points, 0) <> CASE
      WHEN o.paid_at IS NOT NULL AND o.user_id IS NOT NULL AND o.refunded_mru < o.total_mru
        THEN floor((o.total_mru - o.refunded_mru) * floor(o.total_mru / 100) / o.total_mru) - o.points_used
      WHEN o.expires_at IS NOT NULL THEN -o.points_used ELSE 0 END`,
};

/** All that is wrong with the seats, vehicles, money and points of a server whose wallets have had their last word. */
export async function auditMoney(db: Sql, { now, debits, lateCancelledIds }: Evidence): Promise<string[]> {
  const findings: string[] = [];
  for (const [breach, query] of Object.entries(BREACHES)) {
    const rows = await db.many<{ record: string }>(
      `${FACTS} SELECT record::text FROM (${query}) AS breaches (record)`,
      [now, JSON.stringify(debits), lateCancelledIds],
    );
    findings.push(...rows.map(({ record }) => `${breach}: ${record}`));
  }
  return findings;
}

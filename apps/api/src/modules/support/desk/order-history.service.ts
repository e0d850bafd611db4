import type { Language } from '@intercity/core/contract/common/fields';
import type { OrderEvent } from '@intercity/core/contract/support/desk';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../../../kernel/context';
import { wordNotification } from '../../identity';
import type { StoredOrder } from '../../sales';

export const ORDER_VIEWED = 'order.view';

// `step` orders the events of one transaction, which share their time. Cash shows as the clerk's own actions.
const RECORDED_EVENTS = `
  WITH o AS (SELECT * FROM orders WHERE id = $1), p AS (SELECT * FROM payments JOIN checkout_items USING (checkout_id) WHERE order_id = $1 AND wallet <> 'cash'),
       r AS (SELECT * FROM refunds WHERE counter_id IS NULL AND id IN (SELECT refund_id FROM ledger_entries WHERE order_id = $1))
  SELECT at, action, actor_name, amount_mru, note FROM (
    SELECT created_at AS at, 0 AS step, 'ordered' AS action, NULL AS actor_name, total_mru AS amount_mru, NULL AS note FROM o
    UNION ALL SELECT created_at, 1, CASE status WHEN 'failed' THEN 'payment_failed' ELSE 'payment_started' END, NULL, amount_mru, NULL FROM p
    UNION ALL SELECT succeeded_at, 3, 'payment_succeeded', NULL, amount_mru, provider_ref FROM p WHERE succeeded_at IS NOT NULL
    UNION ALL SELECT ended_at, 2, 'ended_' || ended_by, NULL, NULL, NULL FROM o WHERE ended_by IN ('traveller', 'deadline')
    UNION ALL SELECT created_at, 4, 'refund_owed', NULL, amount_mru, note FROM r
    UNION ALL SELECT paid_at, 5, 'refund_paid', NULL, amount_mru, reference FROM r WHERE paid_at IS NOT NULL
    UNION ALL
    SELECT created_at, 5, kind, NULL, amount_mru, reference FROM ledger_entries WHERE kind = 'refund_repeated' AND refund_id IN (SELECT id FROM r)
    UNION ALL
    SELECT a.created_at, 2, a.action, nullif(u.name, ''), NULL, c.reason
    FROM audit_log a LEFT JOIN users u ON u.id = a.actor_id
    LEFT JOIN order_closures c ON c.order_id = a.target_id AND a.action = 'order.close' AND c.created_at = a.created_at
    WHERE a.action <> '${ORDER_VIEWED}' AND a.target_id IN (SELECT $1::uuid UNION ALL SELECT id FROM p UNION ALL SELECT id FROM r)
    UNION ALL SELECT a.created_at, 2, a.action, NULL, NULL, NULL FROM audit_log a JOIN o ON o.inventory_id = a.target_id WHERE a.action = 'trip.cancel'
  ) events ORDER BY at, step`;

/** What happened to an order, what staff did to it, and what its traveller was told, oldest first. */
export async function orderHistory(scope: Scope, order: StoredOrder, language: Language): Promise<OrderEvent[]> {
  const events = await scope.db.many<OrderEvent>(RECORDED_EVENTS, [order.id]);
  const told = await scope.db.many<{ key: string; facts: unknown; createdAt: Instant }>(
    `SELECT key, facts, created_at FROM notifications WHERE user_id = $1 AND link ->> 'id' = $2 ORDER BY created_at`,
    [order.userId, order.id],
  );
  for (const notification of told) {
    const { title, body } = wordNotification(scope, notification, language);
    events.push({
      at: notification.createdAt,
      action: 'notified',
      actorName: null,
      amountMRU: null,
      note: `${title}. ${body}`,
    });
  }
  return events.sort((first, second) => first.at.localeCompare(second.at));
}

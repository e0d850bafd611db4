import type { Instant } from '@intercity/core/rules/time';
import type { Scope } from '../kernel/context';

export interface Backlog {
  kind: string;
  items: number;
  oldestSince: Instant | null;
}

/** What waits for a wallet, an agent, a queue or the timer. Each part reads a partial index. */
export function readBacklogs({ db, now, modules }: Scope): Promise<Backlog[]> {
  return db.many<Backlog>(
    `SELECT 'payments_under_way' AS kind, count(*) AS items, min(created_at) AS oldest_since FROM payments WHERE next_check_at IS NOT NULL AND status = 'initiated'
     UNION ALL SELECT 'payments_to_review', count(*), min(created_at) FROM payments WHERE needs_review
     UNION ALL SELECT 'refunds_owed', count(*), min(created_at) FROM refunds WHERE status = 'owed' AND counter_id IS NULL
     UNION ALL SELECT 'wallet_checks_due', count(*), min(next_check_at) FROM payments WHERE next_check_at <= $1
     UNION ALL SELECT 'orders_overdue', count(*), min(expires_at) FROM orders WHERE expires_at <= $1
     UNION ALL SELECT 'sms_queued', count(*), min(created_on) FROM pgboss.job WHERE name = ANY($2) AND state < 'active'`,
    [now(), modules.flatMap(({ jobs = {} }) => Object.keys(jobs))],
  );
}

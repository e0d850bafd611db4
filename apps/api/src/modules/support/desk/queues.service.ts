import type { ResponseOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { Payment } from '@intercity/core/contract/sales/payments';
import type { getQueueCounts, OwedRefund } from '@intercity/core/contract/support/desk';
import type { Scope } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import { AWAITS_DELETION } from '../deletion/requests.service';
import { presentPayment, SELECT_PAYMENTS, type PaymentRow } from '../../sales';
import { claimsOn } from './payouts.service';

export function countQueues({ db }: Scope): Promise<ResponseOf<typeof getQueueCounts>> {
  return db.one(
    `SELECT (SELECT count(*) FROM support_threads WHERE status = 'open') AS threads,
            (SELECT count(*) FROM refunds WHERE status = 'owed' AND counter_id IS NULL) AS refunds,
            (SELECT count(*) FROM payments WHERE needs_review) AS payments,
            (SELECT count(*) FROM users WHERE ${AWAITS_DELETION}) AS deletions`,
  );
}

export async function owedRefunds(scope: Scope, request: PageRequest): Promise<Page<OwedRefund>> {
  const page = await pageByTime(
    request,
    (from) =>
      scope.db.many<{ id: string; paymentId: string; createdAt: string }>(
        `SELECT id, payment_id, created_at FROM refunds WHERE status = 'owed' AND counter_id IS NULL AND (created_at, id) > ($1, $2) ORDER BY created_at, id LIMIT $3`,
        from,
      ),
    'oldest',
  );
  const payments = await scope.db.many<PaymentRow>(`${SELECT_PAYMENTS} WHERE id = ANY($1)`, [
    page.items.map(({ paymentId }) => paymentId),
  ]);
  const claims = await claimsOn(
    scope,
    page.items.map(({ id }) => id),
  );
  const items = page.items.map(({ id, paymentId }) => {
    const payment = presentPayment(scope, found(payments.find((candidate) => candidate.id === paymentId)));
    return {
      ...found(payment.refunds.find((refund) => refund.id === id)),
      payment,
      claim: claims.find(({ refundId }) => refundId === id) ?? null,
    };
  });
  return { ...page, items };
}

export async function unsettledPayments(scope: Scope, request: PageRequest): Promise<Page<Payment>> {
  const page = await pageByTime(
    request,
    (from) =>
      scope.db.many<PaymentRow>(
        `${SELECT_PAYMENTS} WHERE needs_review AND (created_at, id) > ($1, $2) ORDER BY created_at, id LIMIT $3`,
        from,
      ),
    'oldest',
  );
  return { ...page, items: page.items.map((payment) => presentPayment(scope, payment)) };
}

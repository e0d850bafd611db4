import type { ResponseOf } from '@intercity/core/contract/common/call';
import type { Page } from '@intercity/core/contract/common/fields';
import type { listWallets, Payment, WalletId } from '@intercity/core/contract/sales/payments';
import { sumAmounts, type Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import type { Scope, Tx } from '../../../kernel/context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { found } from '../../../lib/refusal';
import type { OrdersToErase } from '../../../kernel/module';
import { attemptOf, walletPhoneOf, type StoredPayment } from './stored-payment';

export interface PaymentRow extends StoredPayment {
  refunds: Payment['refunds'] | null;
  /** What the ledger has taken out of its parts since. */
  outflows: { orderId: string; kind: 'refund' | 'credit'; amountMRU: Amount }[] | null;
  carriedTo: Payment['carriedTo'] | null;
}

/** SQL for a `PaymentRow`; add a WHERE on `p`. */
export const SELECT_PAYMENTS = `
  SELECT p.*,
    (SELECT json_agg(json_build_object('id', id, 'amountMRU', trim_scale(amount_mru)::text, 'status', status, 'reason', reason,
              'subject', subject, 'reference', reference, 'createdAt', created_at, 'paidAt', paid_at) ORDER BY created_at)
     FROM refunds WHERE payment_id = p.id AND p.refunded_mru > 0) AS refunds,
    (SELECT json_agg(json_build_object('orderId', order_id, 'kind', kind, 'amountMRU', amount_mru::text))
     FROM ledger_entries WHERE payment_id = p.id AND order_id IS NOT NULL AND from_account IN ('seller', 'till')) AS outflows,
    (SELECT json_agg(json_build_object('orderId', o.id, 'amountMRU', trim_scale(e.amount_mru)::text, 'subject', o.subject,
              'startsAt', o.starts_at, 'endsAt', o.ends_at) ORDER BY e.id)
     FROM ledger_entries e JOIN orders o ON o.id = e.order_id
     WHERE e.payment_id = p.id AND e.order_id IS NOT NULL AND e.kind = 'credit' AND e.to_account = 'seller') AS carried_to
  FROM payments p`;

const asInstant = (time: string): Instant => new Date(time).toISOString();

export function presentPayment(scope: Scope, payment: PaymentRow): Payment {
  const outflow = (orderId: string, kind: string): Amount =>
    sumAmounts(
      (payment.outflows ?? []).flatMap((out) => (out.orderId === orderId && out.kind === kind ? out.amountMRU : [])),
    );
  const { parts } = payment;
  const { subject, startsAt, endsAt } = parts[0];
  return {
    id: payment.id,
    number: payment.number,
    targetType: payment.targetType,
    targetId: payment.checkoutId,
    amountMRU: payment.amountMRU,
    refundedMRU: payment.refundedMRU,
    wallet: payment.wallet,
    walletPhone: walletPhoneOf(scope, payment),
    providerRef: payment.providerRef,
    ...attemptOf(payment),
    failureReason: payment.failureReason,
    actionUrl: payment.status === 'initiated' && !payment.abandoned ? payment.actionUrl : null,
    expiresAt: payment.expiresAt,
    receipt: { subject, startsAt, endsAt: parts.at(-1)?.endsAt ?? endsAt, lines: parts.flatMap(({ lines }) => lines) },
    parts: parts.map(({ revision, ...part }) => ({
      ...part,
      refundedMRU: outflow(part.orderId, 'refund'),
      carriedMRU: outflow(part.orderId, 'credit'),
    })),
    carriedTo: (payment.carriedTo ?? []).map((change) => ({
      ...change,
      startsAt: asInstant(change.startsAt),
      endsAt: asInstant(change.endsAt),
    })),
    refunds: (payment.refunds ?? []).map((refund) => ({
      ...refund,
      createdAt: asInstant(refund.createdAt),
      paidAt: refund.paidAt && asInstant(refund.paidAt),
    })),
    createdAt: payment.createdAt,
  };
}

export async function readOwnPayment({ db }: Scope, userId: string, paymentId: string): Promise<PaymentRow> {
  return found(
    await db.maybe<PaymentRow>(`${SELECT_PAYMENTS} WHERE p.id = $1 AND p.user_id = $2`, [paymentId, userId]),
  );
}

export async function paymentHistory(scope: Scope, userId: string, request: PageRequest): Promise<Page<Payment>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<PaymentRow>(
      `${SELECT_PAYMENTS} WHERE user_id = $4 AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: page.items.map((payment) => presentPayment(scope, payment)) };
}

/** SQL for the ids of every attempt at paying an order, and of any payment whose money was carried to it. */
export const paymentsFor = (orderId: string): string => `
  SELECT payments.id FROM checkout_items JOIN payments USING (checkout_id) WHERE order_id = ${orderId}
  UNION SELECT payment_id FROM ledger_entries WHERE order_id = ${orderId} AND payment_id IS NOT NULL`;

/** Oldest first. */
export async function paymentsOfOrder(scope: Scope, orderId: string): Promise<Payment[]> {
  const payments = await scope.db.many<PaymentRow>(
    `${SELECT_PAYMENTS} WHERE p.id IN (${paymentsFor('$1')}) ORDER BY p.created_at`,
    [orderId],
  );
  return payments.map((payment) => presentPayment(scope, payment));
}

export async function lastWalletUsed(
  scope: Scope,
  userId: string,
): Promise<ResponseOf<typeof listWallets>['lastUsed']> {
  const last = await scope.db.maybe<Pick<StoredPayment, 'walletPhoneSealed'> & { wallet: WalletId }>(
    `SELECT wallet, wallet_phone_sealed FROM payments WHERE user_id = $1 AND succeeded_at IS NOT NULL ORDER BY created_at DESC LIMIT 1`,
    [userId],
  );
  const walletPhone = last && walletPhoneOf(scope, last);
  return last && walletPhone ? { wallet: last.wallet, walletPhone } : null;
}

/** An agent's reasons go too: they are free text, and may name the traveller. */
export async function eraseWalletNumbers({ db }: Tx, { userId, openIds }: OrdersToErase): Promise<void> {
  await db.run(
    `WITH reasons AS (UPDATE refunds r SET note = NULL FROM payments p WHERE p.id = r.payment_id AND p.user_id = $1)
     UPDATE payments SET wallet_phone_sealed = NULL, wallet_digest = NULL
     WHERE user_id = $1 AND id NOT IN (${paymentsFor('ANY($2)')})`,
    [userId, openIds],
  );
}

import type { ResponseOf } from '@intercity/core/contract/call';
import type { Page } from '@intercity/core/contract/fields';
import type { listWallets, Payment } from '@intercity/core/contract/sales/payments';
import type { Scope, Tx } from '../../../context';
import { pageByTime, type PageRequest } from '../../../db/paging';
import { walletPhoneOf, type StoredPayment } from './stored-payment';

type RefundRow = Payment['refunds'][number] & { paymentId: string };

async function refundsOf({ db }: Scope, payments: StoredPayment[]): Promise<RefundRow[]> {
  const ids = payments.filter(({ refundedMRU }) => refundedMRU !== '0').map(({ id }) => id);
  if (ids.length === 0) return [];
  return db.many<RefundRow>(
    `SELECT payment_id, id, amount_mru, status, reason, reference, created_at, paid_at FROM refunds WHERE payment_id = ANY($1) ORDER BY created_at`,
    [ids],
  );
}

function present(scope: Scope, payment: StoredPayment, refunds: RefundRow[]): Payment {
  return {
    id: payment.id,
    targetType: payment.receipt.subject.kind,
    targetId: payment.orderId,
    amountMRU: payment.amountMRU,
    wallet: payment.wallet,
    walletPhone: walletPhoneOf(scope, payment),
    providerRef: payment.providerRef,
    status: payment.status,
    failureReason: payment.failureReason,
    actionUrl: payment.status === 'initiated' && !payment.abandoned ? payment.actionUrl : null,
    abandoned: payment.abandoned,
    needsReview: payment.needsReview,
    expiresAt: payment.expiresAt,
    receipt: payment.receipt,
    refunds: refunds.flatMap(({ paymentId, ...refund }) => (paymentId === payment.id ? [refund] : [])),
    createdAt: payment.createdAt,
  };
}

export async function presentPayment(scope: Scope, payment: StoredPayment): Promise<Payment> {
  return present(scope, payment, await refundsOf(scope, [payment]));
}

export async function presentPayments(scope: Scope, payments: StoredPayment[]): Promise<Payment[]> {
  const refunds = await refundsOf(scope, payments);
  return payments.map((payment) => present(scope, payment, refunds));
}

export async function paymentHistory(scope: Scope, userId: string, request: PageRequest): Promise<Page<Payment>> {
  const page = await pageByTime(request, (from) =>
    scope.db.many<StoredPayment>(
      `SELECT * FROM payments WHERE user_id = $4 AND (created_at, id) < ($1, $2) ORDER BY created_at DESC, id DESC LIMIT $3`,
      [...from, userId],
    ),
  );
  return { ...page, items: await presentPayments(scope, page.items) };
}

export async function lastWalletUsed(
  scope: Scope,
  userId: string,
): Promise<ResponseOf<typeof listWallets>['lastUsed']> {
  const last = await scope.db.maybe<Pick<StoredPayment, 'wallet' | 'walletPhoneSealed'>>(
    `SELECT wallet, wallet_phone_sealed FROM payments WHERE user_id = $1 AND succeeded_at IS NOT NULL ORDER BY created_at DESC LIMIT 1`,
    [userId],
  );
  const walletPhone = last && walletPhoneOf(scope, last);
  return last && walletPhone ? { wallet: last.wallet, walletPhone } : null;
}

/** Forgets a deleted user's wallet numbers, except where money is, or may yet be, owed to one. */
export async function eraseWalletNumbers({ db }: Tx, userId: string): Promise<void> {
  await db.run(
    `UPDATE payments p SET wallet_phone_sealed = NULL FROM users u
     WHERE p.user_id = $1 AND u.id = p.user_id AND u.phone IS NULL AND p.status <> 'initiated' AND NOT p.needs_review
       AND NOT EXISTS (SELECT FROM refunds r WHERE r.payment_id = p.id AND r.status = 'owed')`,
    [userId],
  );
}

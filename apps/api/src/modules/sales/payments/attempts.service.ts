import { compareAmounts, sumAmounts, type Amount } from '@intercity/core/rules/money';
import { earliestDeadline } from '@intercity/core/rules/sales/deadlines';
import { PAYMENT_MINUTES } from '@intercity/core/rules/sales/money-state';
import { plusMinutes } from '@intercity/core/rules/time';
import type { Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { assertPayable, storeCheckout } from '../checkouts/checkouts.service';
import { updateOrder } from '../orders/order-updates.service';
import { assertNoPaymentUnderWay } from '../orders/orders.service';
import { amountDue, type StoredOrder } from '../orders/stored-order';
import { settleAsPaid } from './settlement.service';
import type { StoredPart, StoredPayment } from './stored-payment';
import { nextCheckAt } from './wallet-answers.service';

interface NewAttempt {
  wallet: StoredPayment['wallet'];
  /** By default the kind of its one order. */
  targetType?: StoredPayment['targetType'];
  walletPhone?: string;
  walletDigest?: string;
  takenBy?: string;
  expectedTotalMRU?: Amount;
}

function partFor(order: StoredOrder): StoredPart {
  const { id: orderId, revision, subject, startsAt, endsAt, lines, creditMRU } = order;
  return { orderId, revision, subject, startsAt, endsAt, lines, creditMRU, amountMRU: amountDue(order) };
}

/** Records a payment for these locked orders as they are priced now, and freezes them. */
export async function recordAttempt(tx: Tx, orders: StoredOrder[], attempt: NewAttempt): Promise<StoredPayment> {
  await assertPayable(tx, orders);
  orders.forEach(assertNoPaymentUnderWay);
  const parts = orders.map(partFor);
  const totalMRU = sumAmounts(parts.map(({ amountMRU }) => amountMRU));
  if (compareAmounts(attempt.expectedTotalMRU ?? totalMRU, totalMRU) !== 0)
    throw new Refusal('price_changed', { totalMRU });
  if (totalMRU === '0') throw new Refusal('nothing_to_pay');
  const now = tx.now();
  const payment = await tx.db.one<StoredPayment>(
    `INSERT INTO payments (checkout_id, target_type, parts, user_id, amount_mru, wallet, wallet_phone_sealed, wallet_digest,
                           taken_by, expires_at, next_check_at, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12) RETURNING *`,
    [
      await storeCheckout(tx, orders),
      attempt.targetType ?? orders[0]?.kind,
      JSON.stringify(parts),
      orders[0]?.userId,
      totalMRU,
      attempt.wallet,
      attempt.walletPhone ? tx.keys.seal(attempt.walletPhone) : null,
      attempt.walletDigest ?? null,
      attempt.takenBy ?? null,
      earliestDeadline([...orders, { expiresAt: plusMinutes(now, PAYMENT_MINUTES) }]),
      nextCheckAt(now, now),
      now,
    ],
  );
  for (const order of orders) await updateOrder(tx, order, { paymentId: payment.id, moneyState: 'under_way' });
  return payment;
}

/** Cash is a payment that succeeds as it is made. The order is locked, and has no user. */
export async function payInCash(tx: Tx, order: StoredOrder, takenBy: string, expectedTotalMRU?: Amount): Promise<void> {
  await settleAsPaid(tx, await recordAttempt(tx, [order], { wallet: 'cash', takenBy, expectedTotalMRU }), null);
}

import { transact, type Context, type Tx } from '../../../kernel/context';
import type { WalletNotification } from '../../../gateways/wallets/wallet-gateway';
import { found } from '../../../lib/refusal';
import { reviewAttempts, settleAsFailed, settleAsPaid } from './settlement.service';
import { findPayment, lockOrdersOf, type StoredPayment } from './stored-payment';

/** A page can be opened, and paid, twice. The second debit gets a payment of its own, so that it can be refunded. */
function copyForSecondDebit(tx: Tx, payment: StoredPayment): Promise<StoredPayment> {
  return tx.db.one<StoredPayment>(
    `INSERT INTO payments (checkout_id, target_type, user_id, amount_mru, wallet, wallet_phone_sealed, parts, expires_at,
                           abandoned, next_check_at, created_at)
     SELECT checkout_id, target_type, user_id, amount_mru, wallet, wallet_phone_sealed, parts, expires_at, true, $2, $2
     FROM payments WHERE id = $1 RETURNING *`,
    [payment.id, tx.now()],
  );
}

/** The payment that a debit belongs to, or nothing when the wallet has told of this debit before. */
async function paymentForDebit(tx: Tx, payment: StoredPayment, reference: string): Promise<StoredPayment | undefined> {
  const earlier = await tx.db.many<{ reference: string }>(
    `SELECT reference FROM notified_debits WHERE payment_id = $1`,
    [payment.id],
  );
  if (earlier.some((debit) => debit.reference === reference)) return undefined;
  await tx.db.run(`INSERT INTO notified_debits VALUES ($1, $2)`, [payment.id, reference]);
  return earlier.length === 0 ? payment : copyForSecondDebit(tx, payment);
}

/** Applies what a wallet said of a payment unasked. Notifications may come late, twice, or out of order. */
export async function applyWalletNotification(
  context: Context,
  wallet: StoredPayment['wallet'],
  { paymentId, answerFor }: WalletNotification,
): Promise<void> {
  const named = await findPayment(context, paymentId);
  const { parts, amountMRU } = found(named?.wallet === wallet && named);
  const answer = answerFor(amountMRU);
  await transact(context, async (tx) => {
    const orders = await lockOrdersOf(tx, { parts });
    const payment = found(await findPayment(tx, paymentId));
    if (answer.state === 'failed') {
      // One refused try on the page does not undo a debit that support has yet to look at.
      if (payment.providerRef === null) await settleAsFailed(tx, payment, answer.reason);
      return;
    }
    const debited = await paymentForDebit(tx, payment, answer.reference);
    if (!debited) return;
    if (answer.state === 'paid') return settleAsPaid(tx, debited, answer.reference);
    await tx.db.run(
      `UPDATE payments SET needs_review = true, provider_ref = $2 WHERE id = $1 AND succeeded_at IS NULL`,
      [debited.id, answer.reference],
    );
    await reviewAttempts(tx, orders);
  });
}

import type { Language } from '@intercity/core/contract/common/fields';
import { MINUTES_PER_DAY, minutesBetween, plusMinutes, type Instant } from '@intercity/core/rules/time';
import { transact, type Context } from '../../../kernel/context';
import {
  NothingWasCharged,
  type Charge,
  type WalletAnswer,
  type WalletGateway,
} from '../../../gateways/wallets/wallet-gateway';
import type { DueWork } from '../../../kernel/module';
import { leavePage, settleAsFailed, settleAsPaid } from './settlement.service';
import { gatewayOf, walletPhoneOf, type StoredPayment } from './stored-payment';

const GIVE_UP_MINUTES = MINUTES_PER_DAY;
const CHECKS_AT_ONCE = 16;

/** Often while the payer is waiting, then at a tenth of the payment's age. */
export function nextCheckAt(createdAt: Instant, now: Instant): Instant {
  const wait = Math.min(Math.max(minutesBetween(createdAt, now) / 10, 3 / 60), 15);
  const [next, lastCheck] = [plusMinutes(now, wait), plusMinutes(createdAt, GIVE_UP_MINUTES)];
  return now < lastCheck && lastCheck < next ? lastCheck : next;
}

export function chargeOf(context: Context, payment: StoredPayment): Charge {
  return {
    paymentId: payment.id,
    amountMRU: payment.amountMRU,
    walletPhone: walletPhoneOf(context, payment),
    createdAt: payment.createdAt,
  };
}

/** Applies what a wallet said of a payment when asked. */
async function applyWalletAnswer(context: Context, payment: StoredPayment, answer: WalletAnswer): Promise<void> {
  if (answer.state === 'paid') return transact(context, (tx) => settleAsPaid(tx, payment, answer.reference));
  if (answer.state === 'failed')
    return transact(context, (tx) => settleAsFailed(tx, payment, answer.reason, answer.isUnconfirmed));
  if (answer.state === 'doubtful') {
    if (!payment.needsReview) await transact(context, (tx) => leavePage(tx, payment, { forReview: true }));
  } else if (answer.state === 'pending' && (answer.actionUrl ?? answer.checkAt)) {
    await context.db.run(
      `UPDATE payments SET action_url = coalesce($2, action_url), next_check_at = coalesce($3, next_check_at) WHERE id = $1 AND status = 'initiated'`,
      [payment.id, answer.actionUrl ?? null, answer.checkAt ?? null],
    );
  }
}

/** A wallet's silence is not a failure. */
function stillPending(context: Context, payment: StoredPayment, error: unknown): WalletAnswer {
  context.log.warn({ err: error, paymentId: payment.id, wallet: payment.wallet }, 'a call to a wallet failed');
  return { state: 'pending' };
}

/** Tells the wallet to take the money of a payment that has just been recorded. */
export async function chargePayment(
  context: Context,
  gateway: WalletGateway,
  payment: StoredPayment,
  payer: { walletPhone: string; passcode?: string; language: Language },
): Promise<void> {
  const answer = await gateway
    .charge({ ...chargeOf(context, payment), ...payer })
    .catch((error: unknown): WalletAnswer => {
      const pending = stillPending(context, payment, error);
      return error instanceof NothingWasCharged ? { state: 'failed', reason: 'wallet_unreachable' } : pending;
    });
  await applyWalletAnswer(context, payment, answer);
}

/** A refusal stands if the wallet still knows of no such debit. Any other doubt goes to support. */
function lastWord({ status }: StoredPayment, answer: WalletAnswer): WalletAnswer {
  if (answer.state === 'paid' || answer.state === 'failed') return answer;
  return { state: 'failed', reason: status === 'failed' && answer.state === 'unknown' ? 'refused' : 'no_answer' };
}

/** Asks the wallet about a payment whose check is due. Moving the next check first keeps other processes from asking too. */
export async function checkPayment(context: Context, payment: StoredPayment): Promise<void> {
  const now = context.now();
  const claimed = await context.db.run(`UPDATE payments SET next_check_at = $3 WHERE id = $1 AND next_check_at <= $2`, [
    payment.id,
    now,
    nextCheckAt(payment.createdAt, now),
  ]);
  if (claimed === 0) return;
  const answer = (await gatewayOf(context, payment.wallet)
    ?.check(chargeOf(context, payment), now)
    .catch((error: unknown) => stillPending(context, payment, error))) ?? { state: 'pending' };
  const isLastCheck = minutesBetween(payment.createdAt, now) >= GIVE_UP_MINUTES;
  await applyWalletAnswer(context, payment, isLastCheck ? lastWord(payment, answer) : answer);
}

async function checkDuePayments(context: Context, condition: string, wallets: string[]): Promise<void> {
  const due = await context.db.many<StoredPayment>(
    `SELECT * FROM payments WHERE next_check_at <= $1 AND ${condition} ORDER BY created_at DESC`,
    [context.now(), wallets],
  );
  const waiting = due.values();
  await Promise.all(
    Array.from({ length: CHECKS_AT_ONCE }, async () => {
      for (const payment of waiting)
        if (!context.stopping.aborted) await context.inBackground(checkPayment(context, payment));
    }),
  );
}

/** One for each wallet, so that one that hangs delays no other, and one for the payments of wallets no longer offered. */
export function walletLanes({ wallets }: Context): DueWork[] {
  const offered = wallets.map(({ offer }) => offer.id);
  return [
    ...offered.map(
      (wallet): DueWork =>
        (context) =>
          checkDuePayments(context, 'wallet = ANY($2)', [wallet]),
    ),
    (context) => checkDuePayments(context, 'wallet <> ALL($2)', offered),
  ];
}

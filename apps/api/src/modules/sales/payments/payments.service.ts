import { setTimeout as delay } from 'node:timers/promises';
import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Payment, startPayment } from '@intercity/core/contract/sales/payments';
import { transact, type Context, type Tx } from '../../../kernel/context';
import { invalidField, Refusal } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { lockOwnCheckout, lockOwnItems } from '../checkouts/checkouts.service';
import type { StoredOrder } from '../orders/stored-order';
import { admitTry } from './attempt-limits.service';
import { recordAttempt } from './attempts.service';
import { presentPayment, readOwnPayment, type PaymentRow } from './history.service';
import { leavePage } from './settlement.service';
import { gatewayOf } from './stored-payment';
import { chargePayment, checkPayment } from './wallet-answers.service';

type PaymentRequest = ParsedRequestOf<typeof startPayment>['body'];

const WALLET_WAIT_MS = 2000;
const REREAD_MS = 500;

/** Waits a little for a wallet, so that a quick one saves the phone a poll. A slow one goes on in the background. */
async function waitBriefly(context: Context, work: Promise<void>): Promise<void> {
  await Promise.race([context.inBackground(work), delay(WALLET_WAIT_MS, undefined, { ref: false })]);
}

function lockTarget(tx: Tx, userId: string, { targetType, targetId }: PaymentRequest): Promise<StoredOrder[]> {
  return targetType === 'checkout'
    ? lockOwnCheckout(tx, userId, targetId)
    : lockOwnItems(tx, userId, [{ targetType, targetId }]);
}

/** The one payment that is under way for all of these orders, or that has confirmed them. */
function standingPaymentId(orders: StoredOrder[]): string | null {
  const paymentId = orders[0]?.paymentId ?? null;
  const stands = (order: StoredOrder): boolean =>
    order.paymentId === paymentId &&
    (order.moneyState === 'under_way' || (order.paidAt !== null && order.endedBy === null));
  return orders.every(stands) ? paymentId : null;
}

/** The attempt is committed before the wallet hears of it, so a crash can never leave a debit that has no record. */
export async function pay(context: Context, caller: Caller, request: PaymentRequest): Promise<Payment> {
  const { wallet, walletPhone, passcode } = request;
  const gateway = gatewayOf(context, wallet);
  if (!gateway) throw new Refusal('wallet_not_offered');
  if (gateway.offer.asksFor === 'passcode' && !passcode) throw invalidField('passcode', 'required');

  const { paymentId, attempt } = await transact(context, async (tx) => {
    const orders = await lockTarget(tx, caller.id, request);
    const standing = standingPaymentId(orders);
    if (standing) return { paymentId: standing };
    const made = await recordAttempt(tx, orders, { ...request, walletDigest: await admitTry(tx, caller.id, request) });
    return { paymentId: made.id, attempt: made };
  });
  await context.commitNow(paymentId);
  const payer = { walletPhone, passcode, language: caller.language };
  if (attempt) await waitBriefly(context, chargePayment(context, gateway, attempt, payer));
  return presentPayment(context, await readOwnPayment(context, caller.id, paymentId));
}

/** A poll makes a check that is due, so the payer never waits on the timer. */
async function readChecked(context: Context, userId: string, paymentId: string): Promise<PaymentRow> {
  const payment = await readOwnPayment(context, userId, paymentId);
  if (payment.nextCheckAt === null || payment.nextCheckAt > context.now()) return payment;
  await waitBriefly(context, checkPayment(context, payment));
  return readOwnPayment(context, userId, paymentId);
}

const hasNothingToShow = ({ status, actionUrl, abandoned, needsReview }: PaymentRow): boolean =>
  status === 'initiated' && !actionUrl && !abandoned && !needsReview;

/** Waiting here spares a weak network a request each second. It rereads, as any process may get the wallet's answer. */
export async function pollPayment(
  context: Context,
  userId: string,
  paymentId: string,
  waitSeconds = 0,
): Promise<Payment> {
  const deadline = performance.now() + waitSeconds * 1000;
  let payment = await readChecked(context, userId, paymentId);
  while (hasNothingToShow(payment) && performance.now() + REREAD_MS < deadline) {
    await delay(REREAD_MS, undefined, { ref: false });
    payment = await readChecked(context, userId, paymentId);
  }
  return presentPayment(context, payment);
}

/** Only a hosted page can be left: any other wallet has already been told to take the money. */
export async function abandonHostedPage(context: Context, userId: string, paymentId: string): Promise<Payment> {
  const payment = await readOwnPayment(context, userId, paymentId);
  if (payment.status === 'initiated' && gatewayOf(context, payment.wallet)?.offer.asksFor !== 'page')
    throw new Refusal('payment_in_progress', { paymentId });
  await transact(context, (tx) => leavePage(tx, payment, { forReview: false }));
  return presentPayment(context, await readOwnPayment(context, userId, paymentId));
}

import { setTimeout as delay } from 'node:timers/promises';
import type { ParsedRequestOf } from '@intercity/core/contract/call';
import type { Payment, startPayment } from '@intercity/core/contract/sales/payments';
import { compareAmounts } from '@intercity/core/rules/money';
import { HOLD_MINUTES } from '@intercity/core/rules/transport/seats';
import { minutesBetween, plusMinutes } from '@intercity/core/rules/time';
import { transact, type Context, type Tx } from '../../../context';
import { found, invalidField, Refusal } from '../../../refusal';
import type { Caller } from '../../route';
import { oncePerKey } from '../../identity';
import { lockOwnOrder } from '../orders/lifecycle.service';
import { assertUnpaid } from '../orders/orders.service';
import type { StoredOrder } from '../orders/stored-order';
import { presentPayment } from './history.service';
import { leavePage } from './settlement.service';
import { findPayment, gatewayOf, type StoredPayment } from './stored-payment';
import { chargePayment, checkPayment, nextCheckAt } from './wallet-answers.service';

type PaymentRequest = ParsedRequestOf<typeof startPayment>['body'];

const WALLET_WAIT_MS = 2000;
const ATTEMPTS = { most: 8, withinMinutes: 10 };

/** Waits a little for a wallet, so that a quick one saves the phone a poll. A slow one goes on in the background. */
async function waitBriefly(context: Context, work: Promise<void>): Promise<void> {
  await Promise.race([context.inBackground(work), delay(WALLET_WAIT_MS, undefined, { ref: false })]);
}

export async function recordAttempt(
  tx: Tx,
  order: StoredOrder,
  request: Pick<PaymentRequest, 'wallet' | 'walletPhone' | 'expectedTotalMRU'>,
): Promise<StoredPayment> {
  assertUnpaid(order);
  if (order.status !== 'pending_payment') throw new Refusal('not_payable');
  if (compareAmounts(request.expectedTotalMRU ?? order.totalMRU, order.totalMRU) !== 0)
    throw new Refusal('price_changed', { totalMRU: order.totalMRU });
  const now = tx.now();
  const { subject, startsAt, endsAt, lines } = order;
  return tx.db.one<StoredPayment>(
    `WITH attempt AS (
       INSERT INTO payments (order_id, order_revision, user_id, amount_mru, wallet, wallet_phone_sealed, receipt, expires_at, next_check_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, least($8::timestamptz, $9::timestamptz), $10, $11) RETURNING *
     ), frozen AS (
       UPDATE orders SET payment_id = attempt.id, payment_under_way = true FROM attempt WHERE orders.id = $1
     )
     SELECT * FROM attempt`,
    [
      order.id,
      order.revision,
      order.userId,
      order.totalMRU,
      request.wallet,
      tx.keys.seal(request.walletPhone),
      JSON.stringify({ subject, startsAt, endsAt, lines }),
      order.expiresAt,
      plusMinutes(now, HOLD_MINUTES),
      nextCheckAt(now, now),
      now,
    ],
  );
}

/** A passcode has only four digits and the wallet may be anyone's, so tries on one order are few. */
async function refuseIfTriedTooOften(tx: Tx, order: StoredOrder): Promise<void> {
  const since = plusMinutes(tx.now(), -ATTEMPTS.withinMinutes);
  const oldest = await tx.db.maybe<Pick<StoredPayment, 'createdAt'>>(
    `SELECT created_at FROM payments WHERE order_id = $1 AND created_at > $2 ORDER BY created_at DESC OFFSET $3 LIMIT 1`,
    [order.id, since, ATTEMPTS.most - 1],
  );
  if (oldest)
    throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(minutesBetween(since, oldest.createdAt) * 60) });
}

/** The attempt is committed before the wallet hears of it, so a crash can never leave a debit that has no record. */
export async function pay(
  context: Context,
  caller: Caller,
  request: PaymentRequest,
  key: string | undefined,
): Promise<Payment> {
  const { targetId, targetType, wallet, walletPhone, passcode } = request;
  const gateway = gatewayOf(context, wallet);
  if (!gateway) throw new Refusal('wallet_not_offered');
  if (gateway.offer.asksFor === 'passcode' && !passcode) throw invalidField('passcode', 'required');

  const { paymentId, attempt } = await transact(context, async (tx) => {
    const order = await lockOwnOrder(tx, caller.id, targetId, targetType);
    let made: StoredPayment | undefined;
    const id = await oncePerKey(
      tx,
      { userId: caller.id, key, request: ['pay', targetId, wallet, walletPhone] },
      async () => {
        const isPaid = order.paidAt !== null && order.endedBy === null;
        if (order.paymentId && (isPaid || order.paymentUnderWay)) return order.paymentId;
        if (order.paymentId && tx.rateLimits) await refuseIfTriedTooOften(tx, order);
        made = await recordAttempt(tx, order, request);
        return made.id;
      },
    );
    return { paymentId: id, attempt: made };
  });
  const payer = { walletPhone, passcode, language: caller.language };
  if (attempt) await waitBriefly(context, chargePayment(context, gateway, attempt, payer));
  return presentPayment(context, await ownPayment(context, caller.id, paymentId));
}

async function ownPayment(context: Context, userId: string, paymentId: string): Promise<StoredPayment> {
  const payment = await findPayment(context, paymentId);
  return found(payment?.userId === userId && payment);
}

/** A poll makes a check that is due, so the payer never waits on the timer. */
export async function pollPayment(context: Context, userId: string, paymentId: string): Promise<Payment> {
  const payment = await ownPayment(context, userId, paymentId);
  if (payment.nextCheckAt === null || payment.nextCheckAt > context.now()) return presentPayment(context, payment);
  await waitBriefly(context, checkPayment(context, payment));
  return presentPayment(context, await ownPayment(context, userId, paymentId));
}

/** Only a hosted page can be left: any other wallet has already been told to take the money. */
export async function abandonHostedPage(context: Context, userId: string, paymentId: string): Promise<Payment> {
  const payment = await ownPayment(context, userId, paymentId);
  if (payment.status === 'initiated' && gatewayOf(context, payment.wallet)?.offer.asksFor !== 'page')
    throw new Refusal('payment_in_progress', { paymentId });
  await transact(context, (tx) => leavePage(tx, payment, { forReview: false }));
  return presentPayment(context, await ownPayment(context, userId, paymentId));
}

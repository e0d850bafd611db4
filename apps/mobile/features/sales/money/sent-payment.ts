import { checkout as checkoutSchema, type Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { jointMoneyState, moneyStateOf } from '@intercity/core/rules/sales/money-state';
import { minutesBetween } from '@intercity/core/rules/time';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import * as z from 'zod';
import { ApiError } from '@/lib/api/api-error';
import { serverNow } from '@/lib/clock';
import { createStored } from '@/lib/stored';

// The phone notes each payment that it sends. Until it hears more, that outweighs its older copies of the orders.

const sentPayment = z.object({
  /** The checkout's id, which for a single order is the order's. */
  orderId: z.string(),
  startedAt: z.string(),
  /** As they were before this payment. */
  orders: checkoutSchema.shape.orders.catch([]),
  /** Null until the server answers, which it may never do. */
  answer: checkoutSchema.pick({ moneyState: true, paymentId: true }).nullable().catch(null),
});
export type SentPayment = z.output<typeof sentPayment>;

const RESUME_MINUTES = 30;
const useStore = createStored('pending-payment', z.object({ payment: sentPayment.nullable() }), { payment: null });
let mayResume = true;
/** By the phone's clock. Whatever was read before this may not know of the payment. */
let requestEndedAt = Date.now();

export function useSentPayment(): SentPayment | null {
  return useStore().payment;
}

export function forgetPayment(checkoutId: string): void {
  if (useStore.getState().payment?.orderId === checkoutId) useStore.setState({ payment: null });
}

export const isAfterRequest = (readAt: number): boolean => readAt > requestEndedAt;

/** Notes it before the request leaves, since switching to the wallet's app often makes a cheap phone close ours. */
export async function sendPayment(checkout: Checkout, send: () => Promise<Payment>): Promise<void> {
  const sent = { orderId: checkout.id, startedAt: serverNow(), orders: checkout.orders, answer: null };
  mayResume = false;
  requestEndedAt = Infinity;
  useStore.setState({ payment: sent });
  try {
    const payment = await send();
    const moneyState =
      payment.status === 'failed' ? jointMoneyState([checkout.moneyState, moneyStateOf([payment])]) : 'under_way';
    useStore.setState({ payment: { ...sent, answer: { moneyState, paymentId: payment.id } } });
  } catch (error) {
    if (error instanceof ApiError && error.status >= 400 && error.status < 500) forgetPayment(checkout.id);
    throw error;
  } finally {
    requestEndedAt = Date.now();
  }
}

/** An order with the state of its money over all attempts, one that was never answered included. */
export function withSentPayment<Known extends Order>(order: Known, sent: SentPayment | null): Known {
  const isOlder = sent?.orders.some(({ id, paymentId }) => id === order.id && paymentId === order.paymentId);
  return isOlder && order.expiresAt !== null ? { ...order, moneyState: 'unconfirmed', ...sent?.answer } : order;
}

export function useMoneyState(order: Order): Order['moneyState'] {
  return withSentPayment(order, useSentPayment()).moneyState;
}

/** For Home: reopens the checkout of a payment that was under way when the app was closed. */
export function useResumedPayment(): void {
  const payment = useSentPayment();
  const isInView = useIsFocused();
  useEffect(() => {
    if (!mayResume || !isInView || !payment) return;
    mayResume = false;
    if (minutesBetween(payment.startedAt, serverNow()) < RESUME_MINUTES)
      router.push({ pathname: '/traveller/checkout/[id]', params: { id: payment.orderId } });
  }, [isInView, payment]);
}

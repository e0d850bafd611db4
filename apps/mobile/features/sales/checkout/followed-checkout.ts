import { getCheckout, type Checkout } from '@intercity/core/contract/sales/checkouts';
import type { Payment } from '@intercity/core/contract/sales/payments';
import { checkoutOf } from '@intercity/core/rules/sales/checkout';
import { useEffect } from 'react';
import type { Loadable } from '@/components/QueryView';
import { announce } from '@/lib/api/changes';
import { useApiQuery } from '@/lib/api/hooks';
import { forgetPayment, isAfterRequest, useSentPayment, withSentPayment } from '../money/sent-payment';
import { usePayment } from '../payments/queries';

const POLL_MS = 5000;

export interface FollowedCheckout extends Loadable<Checkout> {
  /** Its latest attempt. */
  payment: Payment | undefined;
  isPaid: boolean;
  /** Pay was tapped, and nothing has been heard since. */
  isUnanswered: boolean;
}

/** Money that came too late, or twice, succeeds too, but with a refund. */
const hasConfirmed = (payment?: Payment): boolean => payment?.status === 'succeeded' && payment.refunds.length === 0;

/** Polls a checkout and its payment. Offline, it is what the phone noted when it sent that payment. */
export function useFollowedCheckout(id: string): FollowedCheckout {
  const { data, dataUpdatedAt, error, refetch } = useApiQuery(
    getCheckout,
    { params: { id } },
    { poll: POLL_MS, follows: ['orders'] },
  );
  const sent = useSentPayment();
  const own = sent?.orderId === id ? sent : null;
  const orders = (data ?? own)?.orders.map((order) => withSentPayment(order, sent));
  const checkout = orders?.length ? checkoutOf(id, orders) : undefined;
  const payment = usePayment(checkout?.paymentId).data;
  const isPaid = checkout?.moneyState === 'paid' || hasConfirmed(payment);

  const isAtRest = data !== undefined && data.moneyState !== 'under_way' && !isPaid;
  useEffect(() => {
    if (own && isAtRest && isAfterRequest(dataUpdatedAt)) forgetPayment(id);
  }, [dataUpdatedAt, id, isAtRest, own]);

  const hasMissed = !isPaid && checkout?.moneyState === 'under_way' && (payment?.status ?? 'initiated') !== 'initiated';
  useEffect(() => {
    if (hasMissed) void announce('orders');
  }, [hasMissed]);

  return { data: checkout, error, refetch, payment, isPaid, isUnanswered: own?.answer === null };
}

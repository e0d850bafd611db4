import { minutesBetween } from '@intercity/core/rules/time';
import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import * as z from 'zod';
import { serverNow } from '@/lib/clock';
import { createStored } from '@/lib/stored';

const RESUME_MINUTES = 30;
const usePending = createStored(
  'pending-payment',
  z.object({ payment: z.object({ userId: z.string(), orderId: z.string(), startedAt: z.string() }).nullable() }),
  { payment: null },
);
let startedInThisRun = false;

/** Noted before the request leaves, since switching to the wallet's app often makes a cheap phone close ours. */
export function expectPayment(userId: string, orderId: string): void {
  startedInThisRun = true;
  usePending.setState({ payment: { userId, orderId, startedAt: serverNow() } });
}

export function forgetPayment(orderId: string): void {
  if (usePending.getState().payment?.orderId === orderId) usePending.setState({ payment: null });
}

/** For Home: reopens the checkout of a payment that was under way when the app was closed. */
export function useResumedPayment(userId: string): void {
  const { payment } = usePending();
  const isInView = useIsFocused();
  useEffect(() => {
    if (startedInThisRun || !isInView || payment?.userId !== userId) return;
    startedInThisRun = true;
    if (minutesBetween(payment.startedAt, serverNow()) < RESUME_MINUTES)
      router.push({ pathname: '/traveller/checkout/[id]', params: { id: payment.orderId } });
  }, [isInView, payment, userId]);
}

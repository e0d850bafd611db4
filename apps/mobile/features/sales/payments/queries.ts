import type { Order } from '@intercity/core/contract/sales/orders';
import {
  getPayment,
  listPayments,
  MAX_PAYMENT_WAIT_SECONDS,
  type Payment,
} from '@intercity/core/contract/sales/payments';
import { cacheAnswer, cachedAnswer, prependItem } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { useApiPages, useApiQuery, type Paged, type Read } from '@/lib/api/hooks';
import { RECENT_PAYMENTS } from '../orders/history';
import { receiptIdOf } from '../orders/ReceiptRow';

const AWAITED_POLL_MS = 1000;
const LEFT_POLL_MS = 5000;

function pollOf(payment: Payment | undefined): number | false {
  if (payment && payment.status !== 'initiated') return false;
  return payment?.abandoned || payment?.needsReview ? LEFT_POLL_MS : AWAITED_POLL_MS;
}

/** Polls until the wallet has answered. */
export function usePayment(id: string | null | undefined): Read<typeof getPayment> {
  const enabled = Boolean(id);
  const params = { id: id ?? '' };
  const again = { params, query: { waitSeconds: MAX_PAYMENT_WAIT_SECONDS } };
  return useApiQuery(getPayment, { params }, { enabled, keep: enabled, poll: pollOf, again, follows: ['payments'] });
}

export function usePayments(): Paged<typeof listPayments> {
  return useApiPages(listPayments, RECENT_PAYMENTS, { keep: true, follows: ['payments'] });
}

export function cachePayment(payment: Payment): void {
  cacheAnswer(getPayment, { params: { id: payment.id } }, payment, { keep: true });
}

/** Adds a purchase to the kept history. False where that would not do, as after a change, which ends an earlier order. */
export function addToHistory(payment: Payment | undefined, orders: readonly Order[]): boolean {
  const isPlainPurchase =
    payment?.status === 'succeeded' && orders.every(({ kind, replacesId }) => kind === 'booking' && !replacesId);
  return isPlainPurchase && prependItem(listPayments, RECENT_PAYMENTS, payment);
}

/** Stores those receipts of these orders that the phone lacks, however far down the history they are. */
export async function keepReceipts(orders: readonly Order[]): Promise<void> {
  for (const id of new Set(orders.flatMap((order) => receiptIdOf(order) ?? []))) {
    const request = { params: { id } };
    if (!cachedAnswer(getPayment, request)?.number) cachePayment(await api(getPayment, request));
  }
}

import type { RequestOf } from '@intercity/core/contract/common/call';
import {
  confirmCheckout,
  getCheckout,
  openCheckout,
  setCheckoutPoints,
  type Checkout,
} from '@intercity/core/contract/sales/checkouts';
import type { Order } from '@intercity/core/contract/sales/orders';
import { abandonPayment, listWallets, startPayment, type Payment } from '@intercity/core/contract/sales/payments';
import { checkoutOf } from '@intercity/core/rules/sales/checkout';
import { noop } from '@tanstack/react-query';
import { router } from 'expo-router';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiQuery, type Read, type Write } from '@/lib/api/hooks';
import { write, type WriteEffects } from '@/lib/api/write';
import { sendPayment } from '../money/sent-payment';
import { checkoutHref } from '../orders/subject';
import { cachePayment } from '../payments/queries';

const WALLETS_FRESH_MS = 5 * 60_000;

function cacheCheckout(checkout: Checkout): void {
  cacheAnswer(getCheckout, { params: { id: checkout.id } }, checkout);
}

const REPRICED = { updates: cacheCheckout, changes: ['orders', 'points'] } satisfies WriteEffects<typeof openCheckout>;

/** Puts unpaid orders together for one payment. */
export function gatherCheckout(orders: readonly Pick<Order, 'id' | 'kind'>[]): Promise<Checkout> {
  const items = orders.map(({ id, kind }) => ({ targetType: kind, targetId: id }));
  return write(openCheckout, { body: { items } }, REPRICED);
}

/** Makes the checkout screen, which is in view, show another set of orders. */
export function showCheckout({ id }: Pick<Checkout, 'id'>): void {
  router.setParams({ id });
}

/** If this fails, the checkout still shows the total that would be charged, and its switch tries again. */
function spreadPoints({ checkoutId: id, usePoints }: Order): void {
  write(setCheckoutPoints, { params: { id }, body: { usePoints: usePoints ?? true } }, REPRICED).catch(noop);
}

/** After a write has changed an unpaid order: its checkout then opens complete, with the points on the new whole. */
export function followRevision(order: Order): void {
  if (order.checkoutId === order.id) cacheCheckout(checkoutOf(order.id, [order]));
  else spreadPoints(order);
}

/** Points are on by default, also for a hold that was left on its seat map. */
export function goToCheckout(order: Order): void {
  if (order.usePoints === null) spreadPoints(order);
  router.push(checkoutHref(order.checkoutId));
}

export function useWallets(): Read<typeof listWallets> {
  return useApiQuery(listWallets, {}, { staleTime: WALLETS_FRESH_MS, follows: ['payments'] });
}

export function useSetPoints(): Write<typeof setCheckoutPoints> {
  return useApiMutation(setCheckoutPoints, REPRICED);
}

export function useConfirmCheckout(): Write<typeof confirmCheckout> {
  return useApiMutation(confirmCheckout, REPRICED);
}

export function payCheckout(checkout: Checkout, request: RequestOf<typeof startPayment>): Promise<void> {
  const updates = (payment: Payment): void => {
    cachePayment(payment);
    if (payment.status === 'failed') return;
    const paying = { paymentId: payment.id, moneyState: 'under_way', paymentUnderWay: true } as const;
    const orders = checkout.orders.map((order) => ({ ...order, ...paying }));
    cacheCheckout(checkoutOf(checkout.id, orders));
  };
  return sendPayment(checkout, () => write(startPayment, request, { updates, changes: ['orders'] }));
}

export function useAbandonPayment(): Write<typeof abandonPayment> {
  return useApiMutation(abandonPayment, { updates: cachePayment, changes: ['orders'] });
}

import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { listOrders } from '@intercity/core/contract/journeys/journeys';
import { getPayment, listPayments } from '@intercity/core/contract/sales/payments';
import { useQuery } from '@tanstack/react-query';
import { keepOrders, refreshAgenda } from '../plans/agenda';
import { keepReceipts, PAST_ORDERS, RECENT_PAYMENTS } from '@/features/sales';
import { keepEach, keepFirstPage } from '@/lib/api/cache';
import { api } from '@/lib/api/client';

const AGENDA_POLL_MS = 60_000;
/** History changes only with a payment or a notification, and both reload it at once. */
const HISTORY_POLL_MS = 5 * 60_000;

async function fetchFirstPage<C extends Call>(call: C, request: RequestOf<C>): Promise<ResponseOf<C>> {
  const page = await api(call, request, { conditional: true });
  keepFirstPage(call, request, page);
  return page;
}

export async function keepAgenda(): Promise<null> {
  await keepReceipts((await refreshAgenda()).upcoming);
  return null;
}

export async function keepHistory(): Promise<null> {
  const askedAt = Date.now();
  const [orders, payments] = await Promise.all([
    fetchFirstPage(listOrders, PAST_ORDERS),
    fetchFirstPage(listPayments, RECENT_PAYMENTS),
  ]);
  keepOrders(orders.items, askedAt);
  keepEach(getPayment, payments.items, askedAt);
  return null;
}

/** Stores orders, journeys, receipts and the lists that lead to them as soon as they exist, even if never opened here. */
export function OfflineOrdersRunner(): null {
  useQuery({
    queryKey: ['kept agenda'],
    queryFn: keepAgenda,
    refetchInterval: AGENDA_POLL_MS,
    meta: { follows: ['payments'] },
  });
  useQuery({
    queryKey: ['kept history'],
    queryFn: keepHistory,
    refetchInterval: HISTORY_POLL_MS,
    meta: { follows: ['payments'] },
  });
  return null;
}

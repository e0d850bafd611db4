import { getBooking, listBookings } from '@intercity/core/contract/bookings';
import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/call';
import { getPayment, listPayments } from '@intercity/core/contract/payments';
import { useQuery } from '@tanstack/react-query';
import { cacheAnswer, keyOf, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';

const SYNC_MS = 60_000;

/** An answer that came while the list was on its way is the newer one, and stays. */
function keepEach<C extends Call>(call: C, items: (ResponseOf<C> & { id: string })[], askedAt: number): void {
  for (const item of items) {
    const request = { params: { id: item.id } } as RequestOf<C>;
    if ((queryClient.getQueryState(keyOf(call, request))?.dataUpdatedAt ?? 0) < askedAt)
      cacheAnswer(call, request, item, { keep: true });
  }
}

async function keepOrders(): Promise<null> {
  const askedAt = Date.now();
  keepEach(getBooking, (await api(listBookings, { query: {} }, { conditional: true })).items, askedAt);
  keepEach(getPayment, (await api(listPayments, { query: {} }, { conditional: true })).items, askedAt);
  return null;
}

/** Stores tickets and receipts on the phone as soon as they exist, even those that were never opened here. */
export function OfflineOrdersRunner(): null {
  useQuery({ queryKey: ['kept orders'], queryFn: keepOrders, refetchInterval: SYNC_MS });
  return null;
}

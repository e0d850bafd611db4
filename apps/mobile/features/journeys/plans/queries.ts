import { forgetNextLeg, joinOrders, separateOrder } from '@intercity/core/contract/journeys/journeys';
import { getRepair } from '@intercity/core/contract/journeys/offers';
import { getCheckout, type Checkout } from '@intercity/core/contract/sales/checkouts';
import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { cacheAnswer } from '@/lib/api/cache';
import { useApiMutation, useApiQuery, type Read, type Write } from '@/lib/api/hooks';

const REPAIR_POLL_MS = 30_000;

export function useRepair(id: string): Read<typeof getRepair> {
  return useApiQuery(getRepair, { params: { id } }, { poll: REPAIR_POLL_MS, follows: ['orders'] });
}

export function useHoldLegs(onSuccess: (checkout: Checkout) => unknown): Write<typeof holdLegs> {
  return useApiMutation(holdLegs, {
    updates: (checkout) => cacheAnswer(getCheckout, { params: { id: checkout.id } }, checkout),
    invalidates: [getSeatMap],
    changes: ['orders', 'points'],
    onSuccess,
  });
}

export function useJoinOrders(): Write<typeof joinOrders> {
  return useApiMutation(joinOrders, { changes: ['orders'] });
}

export function useSeparateOrder(): Write<typeof separateOrder> {
  return useApiMutation(separateOrder, { changes: ['orders'] });
}

export function useForgetNextLeg(): Write<typeof forgetNextLeg> {
  return useApiMutation(forgetNextLeg, { changes: ['orders'] });
}

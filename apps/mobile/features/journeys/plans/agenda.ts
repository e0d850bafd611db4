import { getBooking } from '@intercity/core/contract/transport/bookings';
import {
  getAgenda,
  getJourney,
  type Agenda,
  type AnyOrder,
  type Journey,
} from '@intercity/core/contract/journeys/journeys';
import { getRental } from '@intercity/core/contract/rental/rentals';
import { isBooking } from '@intercity/core/rules/journeys/journey';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { cachedAnswer, FRESH_MS, keepEach, KEPT, keyOf, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';

const PAYING_POLL_MS = 3000;

export function keepOrders(orders: AnyOrder[], askedAt: number): void {
  keepEach(getBooking, orders.filter(isBooking), askedAt);
  keepEach(
    getRental,
    orders.filter((order) => order.kind === 'rental'),
    askedAt,
  );
}

/** One answer stores every ticket, reservation and journey that lies ahead. */
async function fetchAgenda(): Promise<Agenda> {
  const askedAt = Date.now();
  const agenda = await api(getAgenda, {}, { conditional: true });
  keepOrders([...agenda.upcoming, ...agenda.journeys.flatMap(({ orders }) => orders)], askedAt);
  keepEach(getJourney, agenda.journeys, askedAt);
  return agenda;
}

const AGENDA = queryOptions({
  ...KEPT,
  queryKey: keyOf(getAgenda, {}),
  queryFn: fetchAgenda,
  meta: { follows: ['orders', 'payments'] },
});

export function refreshAgenda(staleTime = FRESH_MS): Promise<Agenda> {
  return queryClient.query({ ...AGENDA, staleTime });
}

/** Reloads when its screen comes into view. A `passive` reader only follows what others load. */
export function useAgenda({ passive = false } = {}): UseQueryResult<Agenda> {
  return useQuery({
    ...AGENDA,
    enabled: useIsFocused() && !passive,
    refetchInterval: ({ state }) =>
      state.data?.upcoming.some((order) => order.paymentUnderWay) === true && PAYING_POLL_MS,
  });
}

const journeyOf = (orderId: string, agenda: Agenda | undefined): Journey | undefined =>
  agenda?.journeys.find(({ orders }) => orders.some(({ id }) => id === orderId));

export function useJourneyOf(orderId: string): Journey | undefined {
  return journeyOf(orderId, useAgenda().data);
}

export function knownJourneyOf(orderId: string): Journey | undefined {
  return journeyOf(orderId, cachedAnswer(getAgenda, {}));
}

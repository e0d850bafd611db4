import {
  getBooking,
  getSeatMap,
  listCompanions,
  namePassengers,
  priceBooking,
} from '@intercity/core/contract/transport/bookings';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { api } from '@/lib/api/client';
import { useApiMutation, useApiQuery, type Read, type Write } from '@/lib/api/hooks';
import { cacheBooking } from './cache-booking';

const SEAT_MAP_POLL_MS = 5000;
const TRIP_FRESH_MS = 60_000;

export function useBooking(id: string, poll?: number): Read<typeof getBooking> {
  return useApiQuery(getBooking, { params: { id } }, { keep: true, follows: ['orders'], poll });
}

export async function keepTicket(id: string): Promise<void> {
  cacheBooking(await api(getBooking, { params: { id } }));
}

export function useTrip(id: string): Read<typeof getTrip> {
  return useApiQuery(getTrip, { params: { id } }, { staleTime: TRIP_FRESH_MS });
}

export function useSeatMap(id: string): Read<typeof getSeatMap> {
  return useApiQuery(getSeatMap, { params: { id } }, { poll: SEAT_MAP_POLL_MS });
}

export function useCompanions(): Read<typeof listCompanions> {
  return useApiQuery(listCompanions, {});
}

export function usePriceBooking(): Write<typeof priceBooking> {
  return useApiMutation(priceBooking, { updates: cacheBooking, changes: ['orders', 'points'] });
}

export function useNamePassengers(): Write<typeof namePassengers> {
  return useApiMutation(namePassengers, { updates: cacheBooking, changes: ['orders'] });
}

import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import {
  claimSeat,
  getCounterSale,
  listCashRefunds,
  listSeatClaims,
  listTripSales,
  payCashRefund,
  releaseSeatClaim,
  sellAtCounter,
  voidCounterSale,
} from '@intercity/core/contract/transport/counter';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';
import { TRIP_VIEWS } from '../staff/trip-views';

const POLLED = { poll: 5000 };
const CLAIM_VIEWS = { invalidates: [listSeatClaims, getSeatMap] };

/** `leg` is the trip between the buyer's stops. */
export function useCounterSeats(leg: Trip): { seatMap: Read<typeof getSeatMap>; claims: Read<typeof listSeatClaims> } {
  const request = { params: { id: leg.id }, query: { origin: leg.originCity, dest: leg.destCity } };
  return { seatMap: useApiQuery(getSeatMap, request, POLLED), claims: useApiQuery(listSeatClaims, request, POLLED) };
}

export const useTripSales = (id: string): Paged<typeof listTripSales> => useApiPages(listTripSales, { params: { id } });

export const useCashRefunds = (): Paged<typeof listCashRefunds> => useApiPages(listCashRefunds, { query: {} });

export const useSale = (id: string, enabled: boolean): Read<typeof getCounterSale> =>
  useApiQuery(getCounterSale, { params: { id } }, { enabled });

export const useSelling = (): Write<typeof sellAtCounter> => useApiMutation(sellAtCounter, { invalidates: TRIP_VIEWS });

export const useVoiding = (): Write<typeof voidCounterSale> =>
  useApiMutation(voidCounterSale, { invalidates: TRIP_VIEWS });

export const useCashRefunding = (): Write<typeof payCashRefund> =>
  useApiMutation(payCashRefund, { invalidates: [listCashRefunds, listTripSales] });

export const useClaiming = (): Write<typeof claimSeat> => useApiMutation(claimSeat, CLAIM_VIEWS);

export const useClaimRelease = (): Write<typeof releaseSeatClaim> => useApiMutation(releaseSeatClaim, CLAIM_VIEWS);

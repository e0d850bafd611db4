import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import { getCarrier, listCarrierReviews, listTrackRecords } from '@intercity/core/contract/transport/carriers';
import {
  compareTrips,
  getAlternatives,
  listDayFares,
  searchTrips,
  suggestRoutes,
  type TripOffer,
  type TripQuery,
} from '@intercity/core/contract/transport/search';
import type { RequestOf } from '@intercity/core/contract/common/call';
import { getTrip, type StretchInput } from '@intercity/core/contract/transport/trips';
import { prefetch, useApiPages, useApiQuery, type Paged, type Read } from '@/lib/api/hooks';
import { legRequest } from '../seats/leg';

const RESULTS_POLL_MS = 60_000;
/** Ninety days of departures barely change within an hour. */
const RECORD_FRESH_MS = 60 * 60_000;
const REVIEWS_PER_PAGE = 4;

/** Only what changes the answer, so that one search has one key. */
function tripsRequest({ origin, dest, date, pax, children }: TripQuery): { query: TripQuery } {
  return { query: { origin, dest, date, pax, ...(children ? { children } : {}) } };
}

function comparisonRequest(
  ids: string[],
  { origin, dest, pax, children }: Partial<TripQuery>,
): RequestOf<typeof compareTrips> {
  return { query: { ids: ids.join(), origin, dest, pax, children } };
}

export function useTrips(query: TripQuery): Read<typeof searchTrips> {
  return useApiQuery(searchTrips, tripsRequest(query), { poll: RESULTS_POLL_MS, follows: ['payments'] });
}

export function useDayFares({ origin, dest, date, pax }: TripQuery): Read<typeof listDayFares> {
  return useApiQuery(listDayFares, { query: { origin, dest, date, pax } });
}

export function useAlternatives(query: TripQuery): Read<typeof getAlternatives> {
  return useApiQuery(getAlternatives, tripsRequest(query));
}

export function useComparedTrips(ids: string[], query: Partial<TripQuery>): Read<typeof compareTrips> {
  return useApiQuery(compareTrips, comparisonRequest(ids, query), { enabled: ids.length > 0 });
}

export function useTripBetween(id: string, { origin, dest }: StretchInput): Read<typeof getTrip> {
  return useApiQuery(getTrip, legRequest({ tripId: id, origin, dest }));
}

export function useSuggestedRoutes(query: RequestOf<typeof suggestRoutes>['query']): Read<typeof suggestRoutes> {
  return useApiQuery(suggestRoutes, { query }, { keepPrevious: true });
}

export function useCarrier(id: string, { origin, dest }: StretchInput): Read<typeof getCarrier> {
  return useApiQuery(getCarrier, { params: { id }, query: { origin, dest } });
}

export function useCarrierReviews(id: string): Paged<typeof listCarrierReviews> {
  return useApiPages(listCarrierReviews, { params: { id }, query: { limit: REVIEWS_PER_PAGE } });
}

/** By carrier id. The results never wait for it, and go without it after a failure. */
export function useOnTimePercents(trips: readonly TripOffer[]): Map<string, number | null> {
  const carriers = [...new Set(trips.map(({ carrier }) => carrier.id))].sort().join();
  const records = useApiQuery(listTrackRecords, { query: { carriers } }, { staleTime: RECORD_FRESH_MS }).data?.items;
  return new Map(records?.map(({ carrierId, onTimePercent }) => [carrierId, onTimePercent]));
}

export function prefetchTrips(query: TripQuery): void {
  prefetch(searchTrips, tripsRequest(query));
}

export function prefetchComparison(ids: string[], query: TripQuery): void {
  prefetch(compareTrips, comparisonRequest(ids, query));
}

export function prefetchCarrier(id: string, { origin, dest }: StretchInput): void {
  prefetch(getCarrier, { params: { id }, query: { origin, dest } });
}

export function prefetchSeats(id: string, { origin, dest }: StretchInput): void {
  prefetch(getSeatMap, legRequest({ tripId: id, origin, dest }));
  prefetch(getTrip, legRequest({ tripId: id, origin, dest }));
}

import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import {
  getCarrierTrip,
  listCarrierTrips,
  previewTripEdit,
  type CarrierTrip,
} from '@intercity/core/contract/transport/timetable';
import { useState } from 'react';
import type { Loadable } from '@/components/QueryView';
import { useApiMutation, useApiPages, useApiQuery, type Paged, type Read, type Write } from '@/lib/api/hooks';
import { TRIP_VIEWS } from '../staff/trip-views';

export interface TripFilter {
  view: 'open' | 'closed';
  day?: string;
  origin?: string;
  dest?: string;
}

export const isNarrowed = ({ day, origin, dest }: TripFilter): boolean => Boolean(day ?? origin ?? dest);

/** A day lists all of its trips, whatever has become of them. */
export function useCarrierTrips(filter: TripFilter): Paged<typeof listCarrierTrips> {
  const { day, ...others } = filter;
  const query = day ? { ...others, view: 'all', from: day, until: day } : others;
  return useApiPages(listCarrierTrips, { query }, { keep: filter.view === 'open' && !isNarrowed(filter) });
}

/** A form keeps the values that it opens with, so an answer from before the screen opened is withheld. */
export function useCarrierTrip(id: string): Loadable<CarrierTrip> & { isFetching: boolean } {
  const { data, dataUpdatedAt, error, isFetching, refetch } = useApiQuery(
    getCarrierTrip,
    { params: { id } },
    { staleTime: 0 },
  );
  const [cachedAt] = useState(dataUpdatedAt);
  return { data: dataUpdatedAt === cachedAt ? undefined : data, error, isFetching, refetch };
}

export function useEditEffects(request: RequestOf<typeof previewTripEdit>): Read<typeof previewTripEdit> {
  return useApiQuery(previewTripEdit, request, { keepPrevious: true });
}

/** Any write to the timetable. */
export function useTripWrite<C extends Call>(call: C, onSuccess: (answer: ResponseOf<C>) => void): Write<C> {
  return useApiMutation(call, { invalidates: [...TRIP_VIEWS, getCarrierTrip, previewTripEdit], onSuccess });
}

import { getSeatMap } from '@intercity/core/contract/transport/bookings';
import { getCarrier } from '@intercity/core/contract/transport/carriers';
import { compareTrips, searchTrips, type TripQuery } from '@intercity/core/contract/transport/search';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { router } from 'expo-router';
import { prefetch } from '@/lib/api/hooks';

/** `from` is the order that a search continues, and goes with it all the way to the seats. */
export interface Party {
  pax: number;
  from?: string;
}

const paramsOf = ({ pax, from }: Party): Party => ({ pax, ...(from && { from }) });

export function openResults({ origin, dest, date, ...party }: TripQuery & Party): void {
  prefetch(searchTrips, { query: { origin, dest, date, pax: party.pax } });
  router.push({ pathname: '/traveller/trips', params: { origin, dest, date, ...paramsOf(party) } });
}

/** `then` is the second trip of a journey with a change. */
export function openSeats(id: string, party: Party, then?: string): void {
  prefetch(getSeatMap, { params: { id } });
  prefetch(getTrip, { params: { id } });
  router.push({ pathname: '/traveller/trips/[id]/seats', params: { id, ...paramsOf(party), ...(then && { then }) } });
}

export function openComparison(ids: string[], party: Party): void {
  prefetch(compareTrips, { query: { ids: ids.join(), pax: party.pax } });
  router.push({ pathname: '/traveller/trips/compare', params: { ids: ids.join(','), ...paramsOf(party) } });
}

export function openCarrier(id: string): void {
  prefetch(getCarrier, { params: { id } });
  router.push({ pathname: '/traveller/carriers/[id]', params: { id } });
}

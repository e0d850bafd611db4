import type { TripQuery } from '@intercity/core/contract/trip-search';
import { router } from 'expo-router';

/** `from` is the order that a search continues, and goes with it all the way to the seats. */
export interface Party {
  pax: number;
  from?: string;
}

const paramsOf = ({ pax, from }: Party): Party => ({ pax, ...(from && { from }) });

export function openResults({ origin, dest, date, ...party }: TripQuery & Party): void {
  router.push({ pathname: '/traveller/trips', params: { origin, dest, date, ...paramsOf(party) } });
}

/** `then` is the second trip of a journey with a change. */
export function openSeats(id: string, party: Party, then?: string): void {
  router.push({ pathname: '/traveller/trips/[id]/seats', params: { id, ...paramsOf(party), ...(then && { then }) } });
}

export function openComparison(ids: string[], party: Party): void {
  router.push({ pathname: '/traveller/trips/compare', params: { ids: ids.join(','), ...paramsOf(party) } });
}

export function openCarrier(id: string): void {
  router.push({ pathname: '/traveller/carriers/[id]', params: { id } });
}

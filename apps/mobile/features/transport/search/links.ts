import { router } from 'expo-router';
import { prefetchCarrier, prefetchComparison, prefetchSeats, prefetchTrips } from './queries';
import { paramsOf, type Travellers, type TripSearch } from './trip-search';

export function openResults(search: TripSearch): void {
  const { origin, dest, date } = search;
  prefetchTrips(search);
  router.push({ pathname: '/traveller/trips', params: { origin, dest, date, ...paramsOf(search) } });
}

export function openSeats(id: string, travellers: Travellers): void {
  prefetchSeats(id, travellers);
  router.push({
    pathname: '/traveller/trips/[id]/seats',
    params: { id, ...paramsOf(travellers) },
  });
}

export function openComparison(ids: string[], search: TripSearch): void {
  prefetchComparison(ids, search);
  router.push({ pathname: '/traveller/trips/compare', params: { ids: ids.join(), ...paramsOf(search) } });
}

export function openCarrier(id: string, travellers: Travellers): void {
  prefetchCarrier(id, travellers);
  router.push({ pathname: '/traveller/carriers/[id]', params: { id, ...paramsOf(travellers) } });
}

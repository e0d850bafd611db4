import { listRentals } from '@intercity/core/contract/rental/rentals';
import { getVehicle, listVehicleReviews } from '@intercity/core/contract/rental/search';
import { prefetch, useApiPages, useApiQuery, type Paged, type Read } from '@/lib/api/hooks';
import { useSession } from '@/lib/session/store';

const REVIEWS_PER_PAGE = 3;
const RECENT_RENTALS = 5;

export function useVehicle(id = ''): Read<typeof getVehicle> {
  return useApiQuery(getVehicle, { params: { id } }, { enabled: id !== '', follows: ['orders'] });
}

export function prefetchVehicle(id: string): void {
  prefetch(getVehicle, { params: { id } });
}

export function useVehicleReviews(id: string): Paged<typeof listVehicleReviews> {
  return useApiPages(listVehicleReviews, { params: { id }, query: { limit: REVIEWS_PER_PAGE } });
}

/** A visitor has none. */
export function useRecentRentals(isWanted: boolean): Read<typeof listRentals> {
  const isSignedIn = useSession(({ user }) => Boolean(user));
  return useApiQuery(
    listRentals,
    { query: { limit: RECENT_RENTALS } },
    { enabled: isWanted && isSignedIn, follows: ['orders'] },
  );
}

import { getManifest, type Manifest } from '@intercity/core/contract/transport/boarding';
import { listCarrierTrips } from '@intercity/core/contract/transport/timetable';
import { dayOf, plusDays } from '@intercity/core/rules/time';
import { KEPT, keyOf, queryClient } from '@/lib/api/cache';
import { api } from '@/lib/api/client';
import { serverNow } from '@/lib/clock';

/** Long enough for a late coach to arrive. Passengers' names stay on a phone no longer. */
export const KEPT_DAYS = 2;

export function downloadManifest(tripId: string): Promise<Manifest> {
  const request = { params: { id: tripId } };
  return queryClient.query({
    ...KEPT,
    staleTime: 0,
    queryKey: keyOf(getManifest, request),
    queryFn: () => api(getManifest, request),
  });
}

function forgetOldManifests(): void {
  const oldest = plusDays(dayOf(serverNow()), -KEPT_DAYS);
  queryClient.removeQueries({
    queryKey: [getManifest.path],
    predicate: (query) => {
      const manifest = query.state.data as Manifest | undefined;
      return query.getObserversCount() === 0 && manifest !== undefined && manifest.trip.arriveAt < oldest;
    },
  });
}

/** Those of the open trips that leave by the end of tomorrow. */
export async function downloadManifests(): Promise<void> {
  forgetOldManifests();
  const until = plusDays(dayOf(serverNow()), 1);
  let cursor: string | undefined;
  do {
    const page = await api(listCarrierTrips, { query: { until, cursor } });
    for (const { id } of page.items) await downloadManifest(id);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

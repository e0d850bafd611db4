import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type {
  ComparedTrip,
  compareTrips,
  TripOffer,
  TripQuery,
  TripSort,
} from '@intercity/core/contract/transport/search';
import { instantAt, plusDays, type Instant } from '@intercity/core/rules/time';
import { sortTrips } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../kernel/context';
import { readTrackRecord } from '../carriers/track-record.service';
import { leavesBetween, LEG_COLUMNS, nowAndCaller, selectOffers, toOffers, type OfferRow } from './stretch-sql';

const TRIPS_BETWEEN = `${selectOffers()} WHERE s.origin_city = $3 AND s.dest_city = $4 AND ${leavesBetween('$5', '$6')}`;

/** Those that leave from one time until another, in no order. One query, whatever it finds. */
export async function findTripsBetween(
  scope: Scope,
  { origin, dest, from, until, ...party }: Omit<TripQuery, 'date'> & { from: Instant; until: Instant },
  userId?: string,
): Promise<TripOffer[]> {
  const [now, caller] = nowAndCaller(scope, userId);
  return toOffers(await scope.db.many<OfferRow>(TRIPS_BETWEEN, [now, caller, origin, dest, from, until]), party, now);
}

export async function findTrips(
  scope: Scope,
  { date, sort = 'departure', ...route }: TripQuery & { sort?: TripSort },
  userId?: string,
): Promise<TripOffer[]> {
  const day = { from: instantAt(date), until: instantAt(plusDays(date, 1)) };
  return sortTrips(await findTripsBetween(scope, { ...route, ...day }, userId), sort, route.pax);
}

/** In the order of their ids. */
export async function findComparedTrips(
  scope: Scope,
  { ids, origin, dest, ...party }: ParsedRequestOf<typeof compareTrips>['query'],
  userId?: string,
): Promise<ComparedTrip[]> {
  const rows = await scope.db.many<Omit<OfferRow<ComparedTrip>, 'record'>>(
    `${selectOffers(LEG_COLUMNS)}
     WHERE s.trip_id = ANY($3::uuid[]) AND s.origin_city = coalesce($4, t.origin_city) AND s.dest_city = coalesce($5, t.dest_city)
     ORDER BY array_position($3::uuid[], t.id)`,
    [...nowAndCaller(scope, userId), ids, origin ?? null, dest ?? null],
  );
  return Promise.all(
    toOffers(rows, party, scope.now()).map(async (trip) => ({
      ...trip,
      record: await readTrackRecord(scope, trip.carrier.id),
    })),
  );
}

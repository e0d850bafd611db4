import type { ComparedTrip, TripOffer, TripQuery, TripSort } from '@intercity/core/contract/transport/search';
import { instantAt, plusDays, type Instant } from '@intercity/core/rules/time';
import { sortTrips } from '@intercity/core/rules/transport/trip-ranking';
import type { Scope } from '../../../context';
import { readTrackRecord } from '../carriers/track-record.service';
import { IS_ON_SALE, OFFER_COLUMNS, priced, nowAndCaller, TRIPS_WITH_CARRIERS, type OfferRow } from './offer-sql';

const TRIPS_BETWEEN = `SELECT ${OFFER_COLUMNS} FROM ${TRIPS_WITH_CARRIERS}
  WHERE t.origin_city = $3 AND t.dest_city = $4 AND t.depart_at >= $5 AND t.depart_at < $6 AND ${IS_ON_SALE}`;

/** Those that leave from one time until another, in no order. One query, whatever it finds. */
export async function findTripsBetween(
  scope: Scope,
  { origin, dest, pax, from, until }: Omit<TripQuery, 'date'> & { from: Instant; until: Instant },
  userId?: string,
): Promise<TripOffer[]> {
  return priced(
    await scope.db.many<OfferRow>(TRIPS_BETWEEN, [...nowAndCaller(scope, userId), origin, dest, from, until]),
    pax,
  );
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
  { ids, pax }: { ids: string[]; pax: number },
  userId?: string,
): Promise<ComparedTrip[]> {
  const rows = await scope.db.many<Omit<OfferRow<ComparedTrip>, 'record'>>(
    `SELECT ${OFFER_COLUMNS}, t.origin_city, t.dest_city, t.departure_point FROM ${TRIPS_WITH_CARRIERS}
     WHERE t.id = ANY($3::uuid[]) AND ${IS_ON_SALE} ORDER BY array_position($3::uuid[], t.id)`,
    [...nowAndCaller(scope, userId), ids],
  );
  return Promise.all(
    priced(rows, pax).map(async (trip) => ({ ...trip, record: await readTrackRecord(scope, trip.carrier.id) })),
  );
}

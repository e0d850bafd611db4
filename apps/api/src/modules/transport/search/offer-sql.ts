import type { TripOffer } from '@intercity/core/contract/transport/search';
import { lineAmount } from '@intercity/core/rules/money';
import type { Scope } from '../../../context';

// Every fragment reads a trip as `t`, the time as $1 and the caller as $2.

export function nowAndCaller({ now }: Scope, userId: string | undefined): [string, string | null] {
  return [now(), userId ?? null];
}

export const IS_ON_SALE = `t.depart_at > $1 AND t.status IN ('scheduled', 'boarding')`;

/** Lapsed holds, and the caller's own, count as available. */
export const SEATS_LEFT = `t.seat_count - (SELECT count(*) FROM seat_claims s WHERE s.trip_id = t.id
  AND (s.expires_at IS NULL OR (s.expires_at > $1 AND s.user_id IS DISTINCT FROM $2)))`;

/** For an `OfferRow`, from `TRIPS_WITH_CARRIERS`. */
export const OFFER_COLUMNS = `t.id, t.depart_at, t.depart_at + make_interval(mins => t.duration_min) AS arrive_at,
  t.duration_min, t.fare_mru, t.vehicle_kind, t.amenities,
  CASE WHEN t.pickup_zone IS NOT NULL THEN t.pickup_fee_mru END AS pickup_fee_mru, ${SEATS_LEFT} AS seats_left,
  json_build_object('id', c.id, 'name', c.name, 'ratingAvg', c.rating_avg, 'ratingCount', c.rating_count) AS carrier`;

export const TRIPS_WITH_CARRIERS = `trips t JOIN organizations c ON c.id = t.carrier_id`;

export type OfferRow<Offer extends TripOffer = TripOffer> = Omit<Offer, 'totalMRU'>;

export function priced<Row extends OfferRow>(rows: Row[], partySize: number): (Row & { totalMRU: string })[] {
  return rows.map((row) => Object.assign(row, { totalMRU: lineAmount(row.fareMRU, partySize) }));
}

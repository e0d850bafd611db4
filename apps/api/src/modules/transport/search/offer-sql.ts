import type { TripOffer } from '@intercity/core/contract/transport/search';
import { lineAmount } from '@intercity/core/rules/money';
import type { Scope } from '../../../context';
import { isSelling } from '../../identity';
import { occupiesSeat } from '../bookings/tickets.service';

// Every fragment reads a trip as `t`, the time as $1 and the caller as $2.

export function nowAndCaller({ now }: Scope, userId: string | undefined): [string, string | null] {
  return [now(), userId ?? null];
}

/** Each stretch that is on sale, under its trip's id. */
export const LEGS = `(SELECT s.*, id, carrier_id, seat_count, vehicle_kind, amenities, pickup_fee_mru,
         CASE from_stop WHEN 0 THEN pickup_zone END AS pickup_zone,
         CASE from_stop WHEN 0 THEN departure_point ELSE stops -> (from_stop - 1) ->> 'place' END AS departure_point
  FROM stretches s JOIN trips ON id = trip_id)`;

export const IS_ON_SALE = `t.sales_close_at > $1 AND ${isSelling('t.carrier_id')}`;

/** Lapsed holds, and the caller's own, count as available. */
export const SEATS_LEFT = `t.seat_count - (SELECT count(DISTINCT seat) FROM tickets WHERE trip_id = t.id AND ${occupiesSeat('$1')}
  AND from_stop < t.to_stop AND t.from_stop < to_stop AND (expires_at IS NULL OR user_id IS DISTINCT FROM $2))`;

/** For an `OfferRow`, from `TRIPS_WITH_CARRIERS`. */
export const OFFER_COLUMNS = `t.id, t.depart_at, t.depart_at + make_interval(mins => t.duration_min) AS arrive_at,
  t.duration_min, t.fare_mru, t.vehicle_kind, t.amenities,
  CASE WHEN t.pickup_zone IS NOT NULL THEN t.pickup_fee_mru END AS pickup_fee_mru, ${SEATS_LEFT} AS seats_left,
  json_build_object('id', c.id, 'name', c.name, 'ratingAvg', c.rating_avg, 'ratingCount', c.rating_count) AS carrier`;

export const TRIPS_WITH_CARRIERS = `${LEGS} t JOIN organizations c ON c.id = t.carrier_id`;

export type OfferRow<Offer extends TripOffer = TripOffer> = Omit<Offer, 'totalMRU'>;

export function priced<Row extends OfferRow>(rows: Row[], partySize: number): (Row & { totalMRU: string })[] {
  return rows.map((row) => Object.assign(row, { totalMRU: lineAmount(row.fareMRU, partySize) }));
}

import type { Party } from '@intercity/core/contract/transport/party';
import type { TripOffer } from '@intercity/core/contract/transport/search';
import type { Amount } from '@intercity/core/rules/money';
import type { Instant } from '@intercity/core/rules/time';
import { MAX_DELAY_MINUTES } from '@intercity/core/rules/transport/timetable';
import { pickupTime } from '@intercity/core/rules/transport/home-pickup';
import { partyTotal } from '@intercity/core/rules/transport/offers';
import { LRUCache } from 'lru-cache';
import type { Scope } from '../../../kernel/context';
import { isSelling, organizationRatingJson } from '../../identity';
import { seatUses } from '../bookings/tickets.service';

// Every fragment reads a stretch as `s`, its trip as `t`, the time as $1 and the caller as $2.

export function nowAndCaller({ now }: Scope, userId: string | undefined): [Instant, string | null] {
  return [now(), userId ?? null];
}

/** The stretches that are on sale. */
export const ON_SALE = `stretches s JOIN trips t ON t.id = s.trip_id AND s.sales_close_at > $1 AND ${isSelling('t.carrier_id')}`;

/** Sales close at the expected time, so a coach that is delayed past midnight belongs to both days. */
export function leavesBetween(from: string, until: string): string {
  return `s.sales_close_at >= ${from} AND s.depart_at < ${until}
    AND s.depart_at >= ${from}::timestamptz - interval '${MAX_DELAY_MINUTES} minutes'`;
}

/** Lapsed holds, and the caller's own, count as available. */
export const SEATS_LEFT = `t.seat_count - (
  SELECT count(DISTINCT seat COLLATE "C")::int FROM ${seatUses('$1')} WHERE trip_id = s.trip_id
    AND from_stop < s.to_stop AND s.from_stop < to_stop AND (expires_at IS NULL OR (user_id = $2) IS NOT TRUE))`;

/** The towns between the stretch's two stops. */
export const VIA = `ARRAY(SELECT t.stops -> stop ->> 'city' FROM generate_series(s.from_stop, s.to_stop - 2) stop)`;

const atBoarding = (column: string, field: string): string =>
  `CASE s.from_stop WHEN 0 THEN t.${column} ELSE t.stops -> (s.from_stop - 1) ->> '${field}' END`;
const PLACE = atBoarding('departure_point', 'place');
// An office may have been given its Arabic name after the trip was published.
const PLACE_AR = `coalesce(nullif(${atBoarding('departure_point_ar', 'placeAr')}, ''),
  jsonb_path_query_first(c.offices, '$[*] ? (@.address == $place).addressAr', jsonb_build_object('place', ${PLACE})) #>> '{}', '')`;

/** SQL for `OfferRow`s, or with `LEG_COLUMNS` for those of legs. Add a WHERE. */
export function selectOffers(moreColumns = ''): string {
  return `SELECT t.id, s.depart_at, s.depart_at + make_interval(mins => s.duration_min) AS arrive_at, s.duration_min,
      s.fare_mru, t.vehicle_kind, to_json(t.amenities) AS amenities, t.delay_min, t.child_percent, t.luggage_kg,
      ${PLACE} AS departure_point, ${PLACE_AR} AS departure_point_ar, s.to_stop - s.from_stop - 1 AS stop_count,
      CASE WHEN s.from_stop = 0 AND t.pickup_zone IS NOT NULL THEN t.pickup_fee_mru END AS pickup_fee_mru,
      ${SEATS_LEFT} AS seats_left, ${organizationRatingJson('c')} AS carrier ${moreColumns}
    FROM ${ON_SALE} JOIN organizations c ON c.id = t.carrier_id`;
}

export const LEG_COLUMNS = `, s.origin_city, s.dest_city, ${VIA} AS via`;

export type OfferRow<Offer extends TripOffer = TripOffer> = Omit<Offer, 'totalMRU'>;

// Decimal arithmetic is slow, and the same few fares and parties come again and again.
const totals = new LRUCache<string, Amount, [OfferRow, Party]>({
  max: 5000,
  memoMethod: (_key, _stale, { context }) => partyTotal(...context),
});

export function toOffers<Row extends OfferRow>(
  rows: Row[],
  party: Party,
  now: Instant,
): (Row & { totalMRU: Amount })[] {
  return rows.map((row) => {
    if (row.pickupFeeMRU !== null && pickupTime(row) <= now) row.pickupFeeMRU = null;
    const key = `${row.fareMRU} ${row.childPercent} ${party.pax} ${party.children ?? 0}`;
    return Object.assign(row, { totalMRU: totals.memo(key, { context: [row, party] }) });
  });
}

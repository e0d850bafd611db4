import type { SeatMap } from '@intercity/core/contract/transport/bookings';
import type { StretchInput, Trip } from '@intercity/core/contract/transport/trips';
import { seatCodes } from '@intercity/core/rules/transport/seats';
import type { Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { askedStretch } from '../trips/trips.service';
import { seatUses } from './tickets.service';

/** `bookingId` is given only for the caller's own seats. */
type SeatUse = [seat: string, fromStop: number, toStop: number, expiresAt: string | null, bookingId: string | null];
type SeatMapRow = Pick<Trip, 'layout' | 'originCity' | 'destCity' | 'stops'> & { uses: SeatUse[] | null };

/** Where several tickets share a seat along the way, the one that keeps the caller out of it for longest shows. */
const firmness = ([, , , expiresAt, bookingId]: SeatUse): number => (expiresAt ? Number(!bookingId) : 2);

export async function readSeatMap(
  { db, now }: Scope,
  tripId: string,
  asked: StretchInput = {},
  userId?: string,
): Promise<SeatMap> {
  const trip = found(
    await db.maybe<SeatMapRow>(
      `SELECT layout, origin_city, dest_city, stops,
              (SELECT json_agg(json_build_array(seat, from_stop, to_stop, expires_at, CASE WHEN user_id = $3 THEN booking_id END))
               FROM ${seatUses('$2')} WHERE trip_id = $1) AS uses
       FROM trips WHERE id = $1`,
      [tripId, now(), userId ?? null],
    ),
  );
  const { fromStop, toStop } = askedStretch(trip, asked);
  const [inTheWay, elsewhere] = [new Map<string, SeatUse>(), new Set<string>()];
  for (const use of trip.uses ?? []) {
    const [seat, from, to] = use;
    if (to <= fromStop || toStop <= from) elsewhere.add(seat);
    else if (firmness(use) >= firmness(inTheWay.get(seat) ?? use)) inTheWay.set(seat, use);
  }
  let hold: SeatMap['hold'] = null;
  const seats = seatCodes(trip.layout).map((code): SeatMap['seats'][number] => {
    const use = inTheWay.get(code);
    if (!use) return { code, state: 'free', mine: false };
    const [, , , expiresAt, bookingId] = use;
    if (expiresAt && bookingId) hold = { bookingId, expiresAt: new Date(expiresAt).toISOString() };
    return { code, state: expiresAt ? 'held' : 'taken', mine: bookingId !== null };
  });
  return { layout: trip.layout, seats, usedElsewhere: [...elsewhere].sort(), hold };
}

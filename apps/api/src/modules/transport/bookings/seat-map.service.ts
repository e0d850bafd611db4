import type { SeatMap } from '@intercity/core/contract/transport/bookings';
import { seatCodes, type Layout } from '@intercity/core/rules/transport/seats';
import type { Scope } from '../../../context';
import { found } from '../../../refusal';

/** `bookingId` is given only for the caller's own seats. */
type Claim = [seat: string, expiresAt: string | null, bookingId: string | null];

export async function readSeatMap({ db, now }: Scope, tripId: string, userId?: string): Promise<SeatMap> {
  const { layout, claims } = found(
    await db.maybe<{ layout: Layout; claims: Claim[] | null }>(
      `SELECT layout, (SELECT json_agg(json_build_array(seat, expires_at, CASE WHEN user_id = $3 THEN booking_id END))
                       FROM seat_claims WHERE trip_id = $1 AND (expires_at IS NULL OR expires_at > $2)) AS claims
       FROM trips WHERE id = $1`,
      [tripId, now(), userId ?? null],
    ),
  );
  const claimsBySeat = new Map(claims?.map((claim) => [claim[0], claim]));
  let hold: SeatMap['hold'] = null;
  const seats = seatCodes(layout).map((code): SeatMap['seats'][number] => {
    const claim = claimsBySeat.get(code);
    if (!claim) return { code, state: 'free', mine: false };
    const [, expiresAt, bookingId] = claim;
    if (expiresAt && bookingId) hold = { bookingId, expiresAt: new Date(expiresAt).toISOString() };
    return { code, state: expiresAt ? 'held' : 'taken', mine: bookingId !== null };
  });
  return { layout, seats, hold };
}

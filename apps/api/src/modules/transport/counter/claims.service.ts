import type { SeatClaim } from '@intercity/core/contract/transport/counter';
import type { StretchInput } from '@intercity/core/contract/transport/trips';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { CLAIM_MINUTES } from '@intercity/core/rules/transport/counter';
import { isYetToBoard, tripBetween } from '@intercity/core/rules/transport/stops';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { assertSeatsExist, occupiesSeat } from '../bookings/tickets.service';
import { lockOwnTrip, readOwnTrip } from '../trips/own-trips.service';
import { askedStretch } from '../trips/trips.service';

/** SQL for what keeps a seat of trip $1 from the counter between the stops $2 and $3, at the time $4. */
const inTheWayOf = (seat: string): string => `
  SELECT max(tickets.expires_at) AS held_until, coalesce(bool_or(state = 'sold'), false) AS is_sold FROM tickets
  WHERE tickets.trip_id = $1 AND tickets.seat = ${seat} AND tickets.from_stop < $3 AND $2 < tickets.to_stop AND ${occupiesSeat('$4')}`;

export async function claimsOn(
  scope: Scope,
  carrierId: string,
  tripId: string,
  asked: StretchInput,
): Promise<SeatClaim[]> {
  const { fromStop, toStop } = askedStretch(await readOwnTrip(scope, carrierId, tripId), asked);
  return scope.db.many<SeatClaim>(
    `SELECT seat, held_until, max(expires_at) AS expires_at FROM counter_claims claim, LATERAL (${inTheWayOf('claim.seat')}) way
     WHERE trip_id = $1 AND from_stop < $3 AND $2 < to_stop AND expires_at > $4 AND NOT is_sold GROUP BY 1, 2 ORDER BY 1`,
    [tripId, fromStop, toStop, scope.now()],
  );
}

/** The holder keeps all of their time to pay. Once it is up, no one online can hold the seat again. */
export async function claimForCounter(
  tx: Tx,
  carrierId: string,
  tripId: string,
  { seat, ...asked }: StretchInput & { seat: string },
): Promise<SeatClaim> {
  const trip = await lockOwnTrip(tx, carrierId, tripId);
  const stretch = askedStretch(trip, asked);
  if (!isYetToBoard(tripBetween(trip, stretch))) throw new Refusal('sales_closed');
  assertSeatsExist(trip.layout, [seat]);
  const way = [tripId, stretch.fromStop, stretch.toStop];
  const { heldUntil, isSold } = await tx.db.one<{ heldUntil: Instant | null; isSold: boolean }>(inTheWayOf('$5'), [
    ...way,
    tx.now(),
    seat,
  ]);
  if (isSold) throw new Refusal('seat_taken', { seats: [seat] });
  const expiresAt = plusMinutes(heldUntil ?? tx.now(), CLAIM_MINUTES);
  await tx.db.run(
    `INSERT INTO counter_claims (trip_id, from_stop, to_stop, expires_at, seat) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (trip_id, seat, from_stop, to_stop) DO UPDATE SET expires_at = $4`,
    [...way, expiresAt, seat],
  );
  return { seat, heldUntil, expiresAt };
}

export async function releaseClaim(tx: Tx, carrierId: string, tripId: string, seat: string): Promise<void> {
  await readOwnTrip(tx, carrierId, tripId);
  await tx.db.run(`DELETE FROM counter_claims WHERE trip_id = $1 AND seat = $2`, [tripId, seat]);
}

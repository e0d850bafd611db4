import { isDeepStrictEqual } from 'node:util';
import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { compareSeats, seatCodes } from '@intercity/core/rules/transport/seats';
import { isYetToLeave } from '@intercity/core/rules/transport/timetable';
import type { Tx } from '../../../context';
import { invalidField, Refusal } from '../../../refusal';
import type { Staff } from '../../route';
import { recordStaffAction } from '../../identity';
import { liveOrdersOn } from '../../sales';
import { lockOwnTrip } from '../trips/own-trips.service';
import { rewriteTrip } from '../trips/trip-writes.service';
import { itineraryProblem } from '@intercity/core/rules/transport/itinerary';
import { tellPassenger } from '../bookings/passenger-news.service';
import { tripMoved } from '../bookings/trip-news.notices';

const FREE_CANCELLATION_MOVE = '1 hour';

/** An ended order that had a payment counts too: its money may still come and buy the old journey. */
async function refuseIfSold({ db }: Tx, tripId: string): Promise<void> {
  const sold = await db.maybe(
    `SELECT 1 FROM orders WHERE inventory_id = $1 AND (ended_by IS NULL OR payment_id IS NOT NULL) LIMIT 1`,
    [tripId],
  );
  if (sold) throw new Refusal('towns_locked');
}

async function refuseIfSeatsAreLost({ db }: Tx, tripId: string, layout: Trip['layout']): Promise<void> {
  const lost = await db.many<{ seat: string }>(
    `SELECT DISTINCT seat FROM tickets WHERE state IN ('held', 'sold') AND trip_id = $1 AND seat <> ALL($2)`,
    [tripId, seatCodes(layout)],
  );
  if (lost.length > 0) throw new Refusal('seat_in_use', { seats: lost.map(({ seat }) => seat).sort(compareSeats) });
}

/** A cancellation that a move has made free stays free, even if the trip is moved back. */
async function moveOrders({ db }: Tx, { id, departAt, arriveAt }: Trip): Promise<void> {
  await db.run(
    `UPDATE bookings b SET sold_depart_at = o.starts_at FROM orders o
     WHERE o.id = b.id AND o.inventory_id = $1 AND o.ended_by IS NULL AND o.starts_at <> $2 AND b.sold_depart_at IS NULL`,
    [id, departAt],
  );
  await db.run(
    `UPDATE orders o SET starts_at = $2, ends_at = $3, expires_at = CASE WHEN expires_at > $2 THEN $2 ELSE expires_at END,
       is_free_to_cancel = is_free_to_cancel
         OR coalesce(b.sold_depart_at - $2 NOT BETWEEN -$4::interval AND $4::interval, false)
     FROM bookings b WHERE b.id = o.id AND o.inventory_id = $1 AND o.ended_by IS NULL`,
    [id, departAt, arriveAt, FREE_CANCELLATION_MOVE],
  );
  await db.run(`UPDATE tickets SET expires_at = $2 WHERE state = 'held' AND trip_id = $1 AND expires_at > $2`, [
    id,
    departAt,
  ]);
}

/** Orders keep their own prices, so a new fare or fee concerns later sales only. */
export async function editOwnTrip(tx: Tx, staff: Staff, tripId: string, fields: Partial<TripFields>): Promise<Trip> {
  const before = await lockOwnTrip(tx, staff.orgId, tripId);
  if (!isYetToLeave(before)) throw new Refusal('wrong_status');
  const changed = (Object.keys(fields) as (keyof TripFields)[]).filter(
    (name) => !isDeepStrictEqual(fields[name], before[name]),
  );
  if (changed.length === 0) return before;

  // A departure point in the old town gives way to the office in the new one, and a new layout tells its own kind.
  const departurePoint = changed.includes('originCity') ? '' : before.departurePoint;
  const vehicleKind = changed.includes('layout') ? undefined : before.vehicleKind;
  const wanted = { ...before, departurePoint, vehicleKind, ...fields };
  const problem = itineraryProblem(wanted);
  if (problem) throw invalidField(problem.path, problem.code);
  if (changed.includes('departAt') && wanted.departAt <= tx.now()) throw invalidField('departAt', 'in_the_past');
  if (changed.includes('originCity') || changed.includes('destCity') || changed.includes('stops'))
    await refuseIfSold(tx, tripId);
  if (changed.includes('layout')) await refuseIfSeatsAreLost(tx, tripId, wanted.layout);

  const after = await rewriteTrip(tx, before, wanted);
  if (after.departAt !== before.departAt || after.arriveAt !== before.arriveAt) await moveOrders(tx, after);
  if (after.departAt !== before.departAt) {
    for (const order of await liveOrdersOn(tx, tripId)) await tellPassenger(tx, order, tripMoved);
  }
  const changes = Object.fromEntries(changed.map((name) => [name, { from: before[name], to: after[name] }]));
  await recordStaffAction(tx, staff.id, 'trip.edit', tripId, changes);
  return after;
}

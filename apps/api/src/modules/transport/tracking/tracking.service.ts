import type { Position, Tracking } from '@intercity/core/contract/transport/tracking';
import type { Instant } from '@intercity/core/rules/time';
import { describeTracking, whyUntracked } from '@intercity/core/rules/transport/tracking';
import type { Scope } from '../../../context';
import { isShownTo } from '../bookings/booking-views.service';
import { found } from '../../../refusal';
import type { Caller } from '../../route';
import { readOwnTrip } from '../trips/own-trips.service';
import { readTrip } from '../trips/trips.service';

function readDeparture({ db }: Scope, tripId: string): Promise<{ departedAt: Instant | null }> {
  return db.one(`SELECT departed_at FROM trips WHERE id = $1`, [tripId]);
}

/** Returns whether the trip is tracked at present. Sending a position twice changes nothing. */
export async function recordPositions(
  scope: Scope,
  carrierId: string,
  tripId: string,
  positions: Position[],
): Promise<boolean> {
  const now = scope.now();
  const trip = await readOwnTrip(scope, carrierId, tripId);
  if (whyUntracked({ ...trip, ...(await readDeparture(scope, tripId)) }, now)) return false;
  // A phone whose clock runs ahead must not keep its trip "live" after it stops sending.
  // The row's lock keeps positions from being stored behind a closing, which deletes them.
  await scope.db.run(
    `INSERT INTO vehicle_positions (trip_id, recorded_at, lat, lng, speed_kmh)
     SELECT $1, least("recordedAt", $3), lat, lng, "speedKmh"
     FROM jsonb_to_recordset($2) AS fix ("recordedAt" timestamptz, lat float8, lng float8, "speedKmh" float8)
     WHERE EXISTS (SELECT FROM trips WHERE id = $1 AND status NOT IN ('arrived', 'cancelled') FOR SHARE)
     ORDER BY "recordedAt" DESC ON CONFLICT DO NOTHING`,
    [tripId, JSON.stringify(positions), now],
  );
  return true;
}

export async function forgetPositions({ db }: Scope, tripIds: string[]): Promise<void> {
  await db.run(`DELETE FROM vehicle_positions WHERE trip_id = ANY($1)`, [tripIds]);
}

/** Those whose trip was cancelled may still ask, and learn that it was. */
async function holdsTicket({ db }: Scope, userId: string, tripId: string): Promise<boolean> {
  const ticket = await db.maybe(
    `SELECT 1 FROM orders o WHERE inventory_id = $1 AND ${isShownTo('$2')} AND paid_at IS NOT NULL
       AND (ended_by IS NULL OR ended_by = 'provider') LIMIT 1`,
    [tripId, userId],
  );
  return ticket !== undefined;
}

export async function readTracking(scope: Scope, caller: Caller, tripId: string): Promise<Tracking> {
  const { layout, pickupZone, ...trip } = await readTrip(scope, tripId);
  found(caller.orgId === trip.carrierId || (await holdsTicket(scope, caller.id, tripId)));
  const newest = await scope.db.maybe<Position>(
    `SELECT lat, lng, speed_kmh, recorded_at FROM vehicle_positions WHERE trip_id = $1 ORDER BY recorded_at DESC LIMIT 1`,
    [tripId],
  );
  return { ...describeTracking({ ...trip, ...(await readDeparture(scope, tripId)) }, newest, scope.now()), trip };
}

import type { ParsedRequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import type { Position, reportPositions } from '@intercity/core/contract/transport/tracking';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { plusMinutes, type Instant } from '@intercity/core/rules/time';
import { MAX_DELAY_MINUTES } from '@intercity/core/rules/transport/timetable';
import { etaAtStop, locateOnTrip, positionState, whyUntracked } from '@intercity/core/rules/transport/tracking';
import { followTrail, sortOutPositions, type Trail } from '@intercity/core/rules/transport/trail';
import type { Scope, Tx } from '../../../kernel/context';
import { recordProgress } from '../trips/departures.service';
import { lockOwnTrip } from '../trips/own-trips.service';
import { updateTrip } from '../trips/trip-writes.service';

/** When the trip `t` should end, by its timetable, its delay, its real departure and its positions. */
export const DUE_AT = `greatest(
  greatest(t.depart_at + make_interval(mins => t.delay_min), t.departed_at) + make_interval(mins => t.duration_min),
  (SELECT least(eta_at, t.depart_at + make_interval(mins => t.duration_min + ${MAX_DELAY_MINUTES}))
   FROM position_sharers WHERE trip_id = t.id AND eta_at IS NOT NULL))`;

interface Sharing {
  dueAt: Instant;
  sessionId: string | null;
  heardAt: Instant | null;
  trail: Trail | null;
}

async function passStops(tx: Tx, before: Trip, stopsPassed: number, position: Position): Promise<Trip> {
  const trip = await recordProgress(tx, before, { status: 'en_route', stopsPassed });
  if (before.stopsPassed > 0) return trip;
  // The coach is out of town by now. Its punctuality must not bear the time that this took.
  const departedAt = plusMinutes(position.recordedAt, -locateOnTrip(trip, position).minutes);
  return updateTrip(tx, trip, {}, { departedAt });
}

/** A phone is known by its session. One that has fallen silent gives way to the next. Sending a position twice changes nothing. */
export async function recordPositions(
  tx: Tx,
  phone: { orgId: string; sessionId: string },
  { tripId, positions, takeOver }: ParsedRequestOf<typeof reportPositions>['body'],
): Promise<ResponseOf<typeof reportPositions>> {
  const before = await lockOwnTrip(tx, phone.orgId, tripId);
  const now = tx.now();
  const sharing = await tx.db.one<Sharing>(
    `SELECT ${DUE_AT} AS due_at, session_id, heard_at, trail FROM trips t LEFT JOIN position_sharers ON trip_id = t.id WHERE t.id = $1`,
    [tripId],
  );
  const reason = whyUntracked({ ...before, dueAt: sharing.dueAt }, now);
  if (reason) return { isTracked: false, reason };
  const isNewcomer = sharing.sessionId !== phone.sessionId;
  if (isNewcomer && !takeOver && sharing.heardAt && positionState(sharing.heardAt, now) === 'live')
    return { isTracked: false, reason: 'other_phone' };

  // A phone whose clock runs ahead must not keep its trip "live" after it stops sending.
  const untilNow = positions.map((fix) => (fix.recordedAt > now ? { ...fix, recordedAt: now } : fix));
  const { trail: sorted, kept } = sortOutPositions(isNewcomer && takeOver ? {} : (sharing.trail ?? {}), untilNow);
  const { trail, stopsPassed } = followTrail(before, sorted, kept);
  const { last } = trail;
  const trip = last && stopsPassed > before.stopsPassed ? await passStops(tx, before, stopsPassed, last) : before;
  // A phone that goes on sharing after the arrival does not keep the trip open.
  const etaAt = last && !sorted.hasReachedEnd ? etaAtStop(trip, last, trip.stops.length + 1).at : null;
  await tx.db.run(
    `WITH stored AS (
       INSERT INTO vehicle_positions (trip_id, recorded_at, lat, lng, speed_kmh)
       SELECT $1, "recordedAt", lat, lng, "speedKmh"
       FROM jsonb_to_recordset($6) AS fix ("recordedAt" timestamptz, lat float8, lng float8, "speedKmh" float8)
       ON CONFLICT DO NOTHING)
     INSERT INTO position_sharers AS old VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (trip_id) DO UPDATE SET session_id = $2, heard_at = $3, trail = $4, eta_at = coalesce($5, old.eta_at)`,
    [tripId, phone.sessionId, now, JSON.stringify(trail), etaAt, JSON.stringify(kept.reverse())],
  );
  return { isTracked: true, ...(positions.length > 0 && kept.length === 0 && { reason: 'impossible' }) };
}

export async function forgetPositions({ db }: Scope, tripIds: string[]): Promise<void> {
  await db.run(
    `WITH sharers AS (DELETE FROM position_sharers WHERE trip_id = ANY($1)) DELETE FROM vehicle_positions WHERE trip_id = ANY($1)`,
    [tripIds],
  );
}

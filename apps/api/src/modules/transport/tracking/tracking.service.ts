import type { Position, Tracking } from '@intercity/core/contract/transport/tracking';
import type { Trip } from '@intercity/core/contract/transport/trips';
import type { Instant } from '@intercity/core/rules/time';
import { findStretch, tripBetween, type Stretch } from '@intercity/core/rules/transport/stops';
import { describeTracking } from '@intercity/core/rules/transport/tracking';
import type { Scope } from '../../../kernel/context';
import { isShownTo } from '../bookings/booking-views.service';
import { found } from '../../../lib/refusal';
import type { Caller } from '../../../kernel/route';
import { readTrip } from '../trips/trips.service';
import { DUE_AT } from './positions.service';

/** Of several tickets, that which is asked for, or the first still under way. Those whose trip was cancelled may ask, and learn so. */
async function ticketStretch(
  { db }: Scope,
  userId: string,
  trip: Trip,
  bookingId?: string,
): Promise<Stretch | undefined> {
  const tickets = await db.many<{ origin: string; dest: string }>(
    `SELECT subject->>'originCity' AS origin, subject->>'destCity' AS dest FROM orders o
     WHERE inventory_id = $1 AND ${isShownTo('$2')} AND o.id = coalesce($3, o.id) AND paid_at IS NOT NULL
       AND (ended_by IS NULL OR ended_by = 'provider')
     ORDER BY ended_by NULLS FIRST, starts_at`,
    [trip.id, userId, bookingId ?? null],
  );
  const stretches = tickets.flatMap(({ origin, dest }) => findStretch(trip, origin, dest) ?? []);
  return stretches.find(({ toStop }) => toStop >= trip.stopsPassed) ?? stretches[0];
}

export async function readTracking(
  scope: Scope,
  caller: Caller,
  tripId: string,
  bookingId?: string,
): Promise<Tracking> {
  const whole = await readTrip(scope, tripId);
  const stretch = found(
    (await ticketStretch(scope, caller.id, whole, bookingId)) ??
      (caller.orgId === whole.carrierId && findStretch(whole)),
  );
  const newest = await scope.db.maybe<Position>(
    `SELECT lat, lng, speed_kmh, recorded_at FROM vehicle_positions WHERE trip_id = $1 ORDER BY recorded_at DESC LIMIT 1`,
    [tripId],
  );
  const due = await scope.db.one<{ dueAt: Instant }>(`SELECT ${DUE_AT} AS due_at FROM trips t WHERE id = $1`, [tripId]);
  const { layout, pickupZone, ...trip } = tripBetween(whole, stretch);
  return { ...describeTracking({ ...whole, ...due }, stretch, newest, scope.now()), trip };
}

import { isDeepStrictEqual } from 'node:util';
import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { EditEffects, editTrip, TripEdit } from '@intercity/core/contract/transport/timetable';
import type { Trip, TripFields } from '@intercity/core/contract/transport/trips';
import { compareSeats, seatCodes } from '@intercity/core/rules/transport/seats';
import type { Scope, Tx } from '../../../kernel/context';
import { Refusal } from '../../../lib/refusal';
import { recordStaffAction } from '../../identity';
import type { Staff } from '../../../kernel/route';
import { cancelOrder } from '../../sales';
import { undoBoarding } from '../boarding/scans.service';
import { newsOf, tellBuyer } from '../bookings/passenger-news.service';
import { reissueTickets } from '../bookings/seat-inventory.service';
import { readBooking } from '../bookings/stored-booking';
import { seatsOf } from '../bookings/tickets.service';
import { seatsWithdrawn, ticketChanged, tripMoved } from '../bookings/trip-news.notices';
import { cancelPassengers } from '../changes/changes.service';
import { isFarApart } from '../trips/order-times';
import { rewriteTrip } from '../trips/trip-writes.service';
import { readTrip } from '../trips/trips.service';
import { effectsOf } from './edit-effects';
import { daysMoved, planEdit, planTrip, type BookingPlan, type TripPlan } from './edit-plan';
import { liveBookingsOn, retimeBooking } from './live-bookings.service';
import { lockChosenTrips, readChosenTrips, shiftSeriesDays } from './series.service';

export async function previewOwnEdit(
  scope: Scope,
  carrierId: string,
  tripId: string,
  edit: TripEdit,
): Promise<EditEffects> {
  const trips = await readChosenTrips(scope, carrierId, tripId, edit.following);
  return effectsOf(planEdit(trips, await liveBookingsOn(scope, trips), edit, scope.now()));
}

function assertAllFit({ after, seats, bookings }: TripPlan): void {
  if (seats.missingSeats === 0) return;
  const kept = seatCodes(after.layout);
  const lost = new Set(bookings.flatMap(({ tickets }) => seatsOf(tickets)).filter((seat) => !kept.includes(seat)));
  throw new Refusal('seat_in_use', {
    tripId: after.id,
    seats: [...lost].sort(compareSeats),
    missingSeats: seats.missingSeats,
  });
}

/** Cancels those who have no room, and gives the plan for the others as their bookings then stand. */
async function withdrawSeats(tx: Tx, staff: Staff, plan: TripPlan): Promise<TripPlan> {
  const { leaving } = plan.seats;
  if (leaving.length === 0) return plan;
  for (const bookingId of new Set(leaving.map(({ party }) => party))) {
    const booking = await readBooking(tx, bookingId);
    const seats = leaving.flatMap(({ party, seat }) => (party === bookingId ? seat : []));
    await tellBuyer(tx, booking, seatsWithdrawn, { ...newsOf(booking), seats });
    if (booking.paidAt) {
      await cancelPassengers(tx, booking, seats, 'provider');
      await recordStaffAction(tx, staff.id, 'trip.withdraw_seats', bookingId, { seats });
    } else await cancelOrder(tx, booking, 'provider');
  }
  return planTrip(plan.before, plan.changes, await liveBookingsOn(tx, [plan.before]), []);
}

/** In one statement, since a ticket may take a seat or a stop's number that another gives up. */
async function moveTickets({ db }: Tx, bookings: BookingPlan[]): Promise<void> {
  const moved = bookings.flatMap(({ booking, tickets }) =>
    tickets.map(({ number, seat, fromStop, toStop }) => ({ id: booking.id, number, seat, fromStop, toStop })),
  );
  if (moved.length === 0) return;
  await db.run(
    `UPDATE tickets t SET seat = moved.seat, from_stop = "fromStop", to_stop = "toStop"
     FROM json_to_recordset($1) AS moved (id uuid, number int, seat text, "fromStop" int, "toStop" int)
     WHERE t.booking_id = moved.id AND t.number = moved.number`,
    [JSON.stringify(moved)],
  );
}

const hasNewTickets = ({ booking, tickets }: BookingPlan): boolean => !isDeepStrictEqual(tickets, booking.tickets);

async function updateBooking(tx: Tx, trip: Trip, plan: BookingPlan): Promise<void> {
  let { booking } = plan;
  if (plan.losesBoarding) {
    await undoBoarding(tx, booking);
    booking = await readBooking(tx, booking.id);
  }
  if (hasNewTickets(plan)) booking = await reissueTickets(tx, booking, plan.tickets);
  if (!plan.news) return;
  const retimed = await retimeBooking(tx, booking, trip);
  await tellBuyer(tx, retimed, plan.isRetimed ? tripMoved : ticketChanged, { ...newsOf(retimed), ...plan.news });
}

async function carryOut(tx: Tx, staff: Staff, firstPlan: TripPlan): Promise<void> {
  const { before, after, changes, bookings } = await withdrawSeats(tx, staff, firstPlan);
  const trip = await rewriteTrip(tx, before, {
    ...changes,
    delayMin: after.delayMin,
    delayReason: after.delayReason,
    status: isFarApart(before.departAt, after.departAt) ? 'scheduled' : before.status,
  });
  await moveTickets(tx, bookings.filter(hasNewTickets));
  for (const plan of bookings) await updateBooking(tx, trip, plan);
  const names = Object.keys(changes) as (keyof TripFields)[];
  const record = Object.fromEntries(names.map((name) => [name, { from: before[name], to: trip[name] }]));
  await recordStaffAction(tx, staff.id, 'trip.edit', trip.id, record);
}

/** All of the trips or none. Orders keep their own prices, so a new fare or fee concerns later sales only. */
export async function editOwnTrips(
  tx: Tx,
  staff: Staff,
  tripId: string,
  { expectedFingerprint, ...edit }: ParsedRequestOf<typeof editTrip>['body'],
): Promise<Trip> {
  const trips = await lockChosenTrips(tx, staff.orgId, tripId, edit.following);
  const plans = planEdit(trips, await liveBookingsOn(tx, trips), edit, tx.now());
  if (plans.length === 0) return trips[0];
  if (expectedFingerprint && expectedFingerprint !== effectsOf(plans).fingerprint) throw new Refusal('trip_changed');
  plans.forEach(assertAllFit);
  for (const plan of plans) await carryOut(tx, staff, plan);
  const days = daysMoved(trips[0], edit);
  if (trips.length > 1 && days !== 0) await shiftSeriesDays(tx, trips, days);
  return readTrip(tx, tripId);
}

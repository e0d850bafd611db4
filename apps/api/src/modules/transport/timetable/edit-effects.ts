import { createHash } from 'node:crypto';
import type { EditEffects, TouchedPassenger } from '@intercity/core/contract/transport/timetable';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { isInsideZone } from '@intercity/core/rules/geo';
import { paidFor } from '@intercity/core/rules/transport/fares';
import { worthOf } from '../../sales';
import { legOf, type StoredBooking } from '../bookings/stored-booking';
import { partyOf, seatsOf } from '../bookings/tickets.service';
import type { BookingPlan, TripPlan } from './edit-plan';
import { countPassengers } from './live-bookings.service';

/** A passenger with no name of their own goes by one of their party's. */
function touched({ originCity, destCity, departAt }: Trip, booking: StoredBooking, seat = ''): TouchedPassenger {
  const named = partyOf(booking.tickets).filter(({ name }) => name !== '');
  const name = (named.find((ticket) => ticket.seat === seat) ?? named[0])?.name ?? '';
  return { bookingId: booking.id, originCity, destCity, departAt, seat, name };
}

const paidBookings = ({ bookings }: TripPlan): BookingPlan[] => bookings.filter(({ booking }) => booking.paidAt);

function movesIn(plan: TripPlan): EditEffects['moves'] {
  return paidBookings(plan).flatMap(({ booking, leg, news }) =>
    (news?.moves ?? []).map(({ from, to }) => ({ ...touched(leg, booking, from), to })),
  );
}

function pickupsOwedIn(plan: TripPlan): TouchedPassenger[] {
  if (!('pickupZone' in plan.changes)) return [];
  return paidBookings(plan).flatMap(({ booking, leg }) =>
    booking.pickupPoint && !isInsideZone(booking.pickupPoint, leg.pickupZone ?? [])
      ? touched(leg, booking, seatsOf(booking.tickets)[0])
      : [],
  );
}

function refundableIn(plan: TripPlan): EditEffects['refundable'] {
  return plan.seats.refundable.map(({ booking, ticket }) => ({
    ...touched(legOf(booking, plan.after), booking, ticket.seat),
    refundMRU: paidFor([ticket], worthOf(booking).amountMRU).amountMRU,
  }));
}

export function effectsOf(plans: readonly TripPlan[]): EditEffects {
  const staying = plans.flatMap(paidBookings);
  const refundedCount = plans.flatMap(({ seats }) => seats.leaving).filter(({ booking }) => booking.paidAt).length;
  const count = (isCounted: (plan: BookingPlan) => unknown): number =>
    countPassengers(staying.filter(isCounted).map(({ booking, tickets }) => ({ ...booking, tickets })));
  const effects = {
    tripCount: plans.length,
    toldCount: count(({ news }) => news) + refundedCount,
    freedCount: count(({ becomesFree }) => becomesFree),
    unboardedCount: staying.filter(({ losesBoarding, booking }) => losesBoarding && booking.status === 'used').length,
    moves: plans.flatMap(movesIn),
    pickupsOwed: plans.flatMap(pickupsOwedIn),
    refundable: plans.flatMap(refundableIn),
    missingSeats: plans.reduce((sum, { seats }) => sum + seats.missingSeats, 0),
  };
  // A sale that the edit leaves as it is does not make its preview stale.
  const fingerprint = createHash('sha256').update(JSON.stringify(effects)).digest('base64url');
  return { ...effects, passengerCount: count(() => true) + refundedCount, fingerprint };
}

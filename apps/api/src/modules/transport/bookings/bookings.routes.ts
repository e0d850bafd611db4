import {
  getBooking,
  getSeatMap,
  holdSeats,
  listBookings,
  listCompanions,
  namePassengers,
  priceBooking,
} from '@intercity/core/contract/transport/bookings';
import { holdLegs } from '@intercity/core/contract/transport/legs';
import { route } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { transact } from '../../../kernel/context';
import { listOwnBookings, readOwnBooking } from './booking-views.service';
import { bookingConfirmed, departureReminder } from './bookings.notices';
import { detailBooking, renamePassengers } from './booking-details.service';
import { lockForHolds, setHeldSeats } from './holds.service';
import { holdAllLegs } from './legs.service';
import { erasePassengers, pastCompanions } from './passengers.service';
import { recordDueReminders } from './reminders.service';
import { seatInventory } from './seat-inventory.service';
import { readSeatMap } from './seat-map.service';
import { seatsOf } from './tickets.service';

export const bookingsModule: Module = {
  inventory: seatInventory,
  notices: [bookingConfirmed, departureReminder],
  dueWork: [recordDueReminders],
  eraseUser: erasePassengers,
  routes: [
    route(getSeatMap, (context, { caller, params, query }) => readSeatMap(context, params.id, query, caller?.id)),
    route(holdSeats, (context, { caller, body }) =>
      transact(
        context,
        async (tx) => {
          await lockForHolds(tx, caller.id, [body]);
          const booking = await setHeldSeats(tx, caller, body);
          return {
            bookingId: booking?.id ?? null,
            seats: seatsOf(booking?.tickets ?? []),
            expiresAt: booking?.expiresAt ?? null,
          };
        },
        body.tripId,
      ),
    ),
    route(holdLegs, (context, { caller, body: { legs } }) =>
      transact(context, (tx) => holdAllLegs(tx, caller.id, legs), legs[0]?.tripId),
    ),
    route(priceBooking, (context, { caller, body }) => transact(context, (tx) => detailBooking(tx, caller.id, body))),
    route(listBookings, (context, { caller, query }) => listOwnBookings(context, caller.id, query)),
    route(getBooking, (context, { caller, params }) => readOwnBooking(context, caller.id, params.id)),
    route(namePassengers, (context, { caller, params, body }) =>
      transact(context, (tx) => renamePassengers(tx, caller.id, params.id, body.passengers)),
    ),
    route(listCompanions, async (context, { caller }) => ({
      items: await pastCompanions(context, caller.id),
      nextCursor: null,
    })),
  ],
};

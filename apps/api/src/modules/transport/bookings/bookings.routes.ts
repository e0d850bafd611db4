import {
  cancelBooking,
  getBooking,
  getSeatMap,
  holdSeats,
  listBookings,
  listCompanions,
  namePassengers,
  priceBooking,
} from '@intercity/core/contract/transport/bookings';
import { route } from '../../route';
import type { Module } from '../../module';
import { cancelOwnOrder } from '../../sales';
import { listOwnBookings, readOwnBooking } from './booking-views.service';
import { bookingConfirmed, departureReminder } from './bookings.notices';
import { detailBooking, renamePassengers } from './bookings.service';
import { setHeldSeats } from './holds.service';
import { erasePassengers, pastCompanions } from './passengers.service';
import { recordDueReminders } from './reminders.service';
import { seatInventory } from './seat-inventory.service';
import { readSeatMap } from './seat-map.service';
import { forgetOldUnpaidHolds } from './unpaid-holds.service';

export const bookingsModule: Module = {
  inventory: seatInventory,
  notices: [bookingConfirmed, departureReminder],
  dueWork: [forgetOldUnpaidHolds, recordDueReminders],
  eraseUser: erasePassengers,
  routes: [
    route(getSeatMap, (context, { caller, params }) => readSeatMap(context, params.id, caller?.id)),
    route(holdSeats, (context, { caller, body }) => setHeldSeats(context, caller.id, body)),
    route(priceBooking, (context, { caller, body }) => detailBooking(context, caller.id, body)),
    route(listBookings, (context, { caller, query }) => listOwnBookings(context, caller.id, query)),
    route(getBooking, (context, { caller, params }) => readOwnBooking(context, caller.id, params.id)),
    route(namePassengers, (context, { caller, params, body }) =>
      renamePassengers(context, caller.id, params.id, body.passengers),
    ),
    route(cancelBooking, async (context, { caller, params, body }) => {
      await cancelOwnOrder(context, { ...body, userId: caller.id, orderId: params.id, kind: 'booking' });
      return readOwnBooking(context, caller.id, params.id);
    }),
    route(listCompanions, async (context, { caller }) => ({
      items: await pastCompanions(context, caller.id),
      nextCursor: null,
    })),
  ],
};

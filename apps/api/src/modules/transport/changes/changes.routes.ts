import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import { confirmChange, moveSeats } from '@intercity/core/contract/transport/changes';
import { transact } from '../../../kernel/context';
import type { Module } from '../../../kernel/module';
import { route } from '../../../kernel/route';
import { confirmWithoutPayment, lockOwnOrder } from '../../sales';
import { readOwnBooking } from '../bookings/booking-views.service';
import { cancelOwnPassengers, moveOwnPassengers } from './changes.service';

export const changesModule: Module = {
  routes: [
    route(cancelBooking, async (context, { caller, params, body }) => {
      await transact(context, (tx) => cancelOwnPassengers(tx, caller.id, params.id, body));
      return readOwnBooking(context, caller.id, params.id);
    }),
    route(moveSeats, async (context, { caller, params, body }) => {
      await transact(context, (tx) => moveOwnPassengers(tx, caller.id, params.id, body.moves));
      return readOwnBooking(context, caller.id, params.id);
    }),
    route(confirmChange, async (context, { caller, params }) => {
      await transact(context, async (tx) =>
        confirmWithoutPayment(tx, [await lockOwnOrder(tx, caller.id, params.id, 'booking')]),
      );
      return readOwnBooking(context, caller.id, params.id);
    }),
  ],
};

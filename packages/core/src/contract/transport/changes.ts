import * as z from 'zod';
import { MAX_SEATS_PER_BOOKING } from '../../rules/transport/seats';
import { defineCall } from '../common/call';
import { byId } from '../common/fields';
import { booking, isDistinct } from './bookings';
import { seatCodeInput } from './trips';

const move = z.object({ from: seatCodeInput, to: seatCodeInput });
export type SeatMove = z.output<typeof move>;

export const moveSeats = defineCall({
  summary: 'Move passengers to free seats of the same trip, until boarding',
  method: 'POST',
  path: '/bookings/:id/seats',
  access: 'signed_in',
  params: byId,
  body: z.object({
    moves: z
      .array(move)
      .min(1, 'no_seats')
      .max(MAX_SEATS_PER_BOOKING)
      .refine(
        (moves) => isDistinct(moves.map(({ from }) => from)) && isDistinct(moves.map(({ to }) => to)),
        'repeated',
      ),
  }),
  response: booking,
});

export const confirmChange = defineCall({
  summary: 'Confirm a change whose dueMRU is 0; any other is paid as usual',
  method: 'POST',
  path: '/bookings/:id/confirm',
  access: 'signed_in',
  params: byId,
  response: booking,
});

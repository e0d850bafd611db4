import type { transportErrors } from '@intercity/core/contract/transport/errors';

export const transportErrorTexts: Record<keyof typeof transportErrors, string> = {
  towns_locked: 'Tickets are sold or held from or to a town that this would remove. Keep it, or cancel the trip.',
  seat_in_use: 'This vehicle is too small for the passengers. Choose whom to refund.',
  trip_changed: 'This trip or its passengers have just changed. Nothing was done: check what is new, then try again.',
  series_too_long: 'A series has at most 366 trips to come. Choose an earlier day.',
  cash_already_given: 'This cash was already given back. Do not give it again.',
  too_many_ticket_sms:
    'A ticket can be sent {{perPassenger}} times a day, and {{perAccount}} tickets in all. Try again tomorrow, or pass its code on yourself.',
  seat_taken: 'Seat just taken. Choose another.',
  too_few_seats: 'One of these trips no longer has enough seats, so nothing was held. Choose another.',
  sales_closed: 'This trip is no longer on sale. Choose another departure.',
  too_many_unpaid: 'You have too many unpaid bookings. Pay for or cancel one first.',
  unknown_seat: 'This vehicle has no such seat.',
  outside_pickup_area: 'Outside pick-up area. Move the pin into the marked zone.',
  pickup_closed: 'It is too late for a home pick-up on this trip. Go to the departure point.',
  unknown_stop: 'This trip no longer calls at these towns. Search again.',
  adult_required: 'An infant, or a child who travels free, must be with an adult.',
};

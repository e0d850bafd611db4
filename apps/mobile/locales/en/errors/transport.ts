import type { transportErrors } from '@intercity/core/contract/transport/errors';

export const transportErrorTexts: Record<keyof typeof transportErrors, string> = {
  towns_locked: 'The towns cannot change once seats are sold. Cancel this trip and create another.',
  seat_in_use: 'The layout must keep the seats that are sold or held: {{seats}}.',
  seat_taken: 'Seat just taken. Choose another.',
  sales_closed: 'This trip is no longer on sale. Choose another departure.',
  too_many_unpaid: 'You have too many unpaid bookings. Pay for or cancel one first.',
  unknown_seat: 'This vehicle has no such seat.',
  outside_pickup_area: 'Outside pick-up area. Move the pin into the marked zone.',
  pickup_closed: 'It is too late for a home pick-up on this trip. Go to the departure point.',
  unknown_stop: 'This trip no longer calls at these towns. Search again.',
  adult_required: 'An infant, or a child who travels free, must be with an adult.',
};

import type { rentalErrors } from '@intercity/core/contract/rental/errors';

export const rentalErrorTexts: Record<keyof typeof rentalErrors, string> = {
  too_many_open_rentals:
    'You already have 3 rental requests waiting. Pay for or cancel one in My bookings, then try again.',
  rental_ends_before_start: 'The return must be after the pick-up.',
  rental_starts_too_soon: 'The pick-up must be at least 2 hours from now.',
  rental_too_long: 'A rental lasts 90 days at most.',
  driver_not_offered: 'This vehicle is not rented with a driver.',
  driver_required: 'This vehicle is only rented with a driver.',
  rental_without_driver: 'This rental was taken without a driver.',
  vehicle_unavailable: 'This vehicle is unavailable for part of that period. Choose other dates.',
  vehicle_has_rentals: 'This vehicle has rentals to come, so its town cannot change yet.',
  pickup_too_early: 'Pick-up opens 24 hours before the rental starts.',
  pickup_too_late: 'This rental has ended, so the vehicle can no longer be picked up.',
  vehicle_still_out: 'Another renter has this vehicle. Mark its return first.',
  vehicle_promised: 'Another rental has this vehicle before this one starts.',
  no_show_too_early: 'The rental has not started yet, so the renter may still come.',
  not_extendable: 'Only a paid rental that is not over can be extended.',
  extension_not_later: 'Choose a return that is later than the present one.',
  extension_waiting: 'An extension is already waiting. Pay for it or cancel it first.',
};

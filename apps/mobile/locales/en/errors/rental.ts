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
};

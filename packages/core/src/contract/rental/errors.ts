export const rentalErrors = {
  too_many_open_rentals: [409, 'Three rental requests are already waiting for an answer or a payment.'],
  rental_ends_before_start: [422, 'A rental must end after it starts.'],
  rental_starts_too_soon: [422, 'A rental must start at least 2 hours from now.'],
  rental_too_long: [422, 'A rental lasts 90 days at most.'],
  driver_not_offered: [422, 'This vehicle is not rented with a driver.'],
  driver_required: [422, 'This vehicle is only rented with a driver.'],
  rental_without_driver: [422, 'This rental was taken without a driver.'],
  vehicle_unavailable: [409, 'The vehicle is not free for the whole period.'],
  vehicle_has_rentals: [409, 'A vehicle cannot change town while it has rentals to come.'],
} as const;

export const transportErrors = {
  towns_locked: [409, 'A trip must keep the towns of every sold or held ticket, in their order; see details.'],
  seat_in_use: [409, 'The vehicle is too small for the passengers: name some in `refund`.'],
  trip_changed: [409, 'The trip or its passengers have changed since they were shown.'],
  series_too_long: [422, 'A series has 366 trips to come at most.'],
  seat_taken: [409, 'A seat was just taken.'],
  sales_closed: [409, 'This trip is no longer on sale.'],
  too_many_unpaid: [409, 'Pay for or drop one of your unpaid bookings first.'],
  unknown_seat: [422, 'The vehicle has no such seat.'],
  outside_pickup_area: [422, 'The pin is outside the pick-up area.'],
  pickup_closed: [422, 'The time of this trip’s home pick-up has passed.'],
  unknown_stop: [422, 'The trip does not call at both towns, in that order.'],
  adult_required: [422, 'Children who travel free, and infants, need an adult.'],
} as const;

import { cancelBooking } from '@intercity/core/contract/transport/bookings';
import { cancelRental } from '@intercity/core/contract/rental/rentals';

export const CANCEL_CALLS = { booking: cancelBooking, rental: cancelRental };

import { cancelBooking } from '@intercity/core/contract/bookings';
import { cancelRental } from '@intercity/core/contract/rentals';

export const CANCEL_CALLS = { booking: cancelBooking, rental: cancelRental };

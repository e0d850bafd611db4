export { booking, seatsInput, type Booking } from './bookings';
export { transportErrors } from './errors';
export { tripOffer, tripQuery, type TripOffer } from './search';
export { trip } from './trips';

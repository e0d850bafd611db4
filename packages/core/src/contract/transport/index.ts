export { booking, type Booking } from './bookings';
export { transportErrors } from './errors';
export { tripOffer, tripQuery } from './search';
export { trip } from './trips';

export { booking, seatsInput, type Booking } from './bookings';
export { transportErrors } from './errors';
export type { Party } from './party';
export { tripOffer, tripQuery, type TripOffer } from './search';
export { trip, type Trip } from './trips';

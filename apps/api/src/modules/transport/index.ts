export { isShownTo, presentBookings } from './bookings/booking-views.service';
export { tellBuyer } from './bookings/passenger-news.service';
export { readBooking, SELECT_BOOKINGS, type StoredBooking } from './bookings/stored-booking';
export { partyOf } from './bookings/tickets.service';
export { cancelPassengers } from './changes/changes.service';
export { moveCounterSales } from './counter/buyer-numbers.service';
export { transportModules } from './modules';
export { findTripsBetween } from './search/trip-search.service';
export { readTrips } from './trips/trips.service';

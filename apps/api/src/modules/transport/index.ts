export { isShownTo, presentBookings } from './bookings/booking-views.service';
export { tellBuyer } from './bookings/passenger-news.service';
export { SELECT_BOOKINGS, type StoredBooking } from './bookings/stored-booking';
export { transportModules } from './modules';
export { findTripsBetween } from './search/trip-search.service';
export { readTrips } from './trips/trips.service';

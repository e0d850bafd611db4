export { presentBookings, SELECT_BOOKINGS, type StoredBooking } from './bookings/booking-views.service';
export { tellCounterBuyer } from './bookings/passenger-news.service';
export { transportModules } from './modules';
export { findTripsBetween } from './search/trip-search.service';
export { isOnSale, readTrips } from './trips/trips.service';

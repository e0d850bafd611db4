export { PassengersRow } from './booking/PassengersRow';
export { cacheBooking } from './booking/cache-booking';
export { TripResultsScreen } from './search/TripResultsScreen';
export { TripSearchForm } from './search/TripSearchForm';
export { openResults, openSeats } from './search/links';
export { CarrierRunner } from './staff-app/lazy-screens';
export { TicketScreen } from './ticket/TicketScreen';

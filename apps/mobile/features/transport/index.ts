export { BookingOptions } from './booking/BookingOptions';
export { RetakeSeats } from './booking/RetakeSeats';
export { keepTicket } from './booking/queries';
export { CARRIER_SECTIONS } from './desk-sections';
export { TripResultsScreen } from './search/TripResultsScreen';
export { TripSearchForm } from './search/TripSearchForm';
export { openResults, openSeats } from './search/links';
export { CarrierWork } from './staff-app/CarrierWork';
export { TicketScreen } from './ticket/TicketScreen';

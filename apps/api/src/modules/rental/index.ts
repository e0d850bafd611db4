export { rentalModules } from './modules';
export { presentRentals, SELECT_RENTALS, type StoredRental } from './rentals/rental-views.service';
export { freeOffers } from './search/search.service';

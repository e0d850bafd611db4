export { rentalModules } from './modules';
export { presentRentals } from './rentals/rental-views.service';
export { SELECT_RENTALS, type StoredRental } from './rentals/stored-rental';
export { freeOffers } from './search/search.service';

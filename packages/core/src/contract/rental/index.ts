export { rentalErrors } from './errors';
export { rental, type Rental } from './rentals';
export { VEHICLE_TYPES } from './vehicles';

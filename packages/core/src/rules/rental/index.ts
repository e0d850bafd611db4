export { earliestRentalStart, MAX_RENTAL_DAYS, rentalDays, type Period } from './rental';

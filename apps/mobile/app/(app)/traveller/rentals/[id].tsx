export { RentalScreen as default } from '@/features/rental/rentals/RentalScreen';

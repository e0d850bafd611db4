export { RentalScreen as default } from '@/features/rental/RentalScreen';

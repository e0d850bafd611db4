export { RequestScreen as default } from '@/features/rental/rentals/RequestScreen';

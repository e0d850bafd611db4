export { TripResultsScreen as default } from '@/features/search/TripResultsScreen';

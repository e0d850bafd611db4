export { TripResultsScreen as default } from '@/features/transport/search/TripResultsScreen';

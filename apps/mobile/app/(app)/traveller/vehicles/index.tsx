export { VehicleResultsScreen as default } from '@/features/rental/search/VehicleResultsScreen';

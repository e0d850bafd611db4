export { VehicleResultsScreen as default } from '@/features/rental/VehicleResultsScreen';

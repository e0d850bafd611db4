export { VehicleScreen as default } from '@/features/rental/search/VehicleScreen';

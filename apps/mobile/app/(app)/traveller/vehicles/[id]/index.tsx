export { VehicleScreen as default } from '@/features/rental/VehicleScreen';

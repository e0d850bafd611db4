export { VehicleScreen as default } from '@/features/rental/vehicle/VehicleScreen';

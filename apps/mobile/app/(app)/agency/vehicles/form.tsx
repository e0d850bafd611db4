export { VehicleFormScreen as default } from '@/features/rental/fleet/VehicleFormScreen';

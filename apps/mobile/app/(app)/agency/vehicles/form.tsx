export { VehicleFormScreen as default } from '@/features/fleet/VehicleFormScreen';

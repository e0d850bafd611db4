export { EditVehicleScreen as default } from '@/features/fleet/EditVehicleScreen';

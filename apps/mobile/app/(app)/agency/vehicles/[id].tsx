export { FleetVehicleScreen as default } from '@/features/fleet/FleetVehicleScreen';

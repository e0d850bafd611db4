export { FleetVehicleScreen as default } from '@/features/rental/fleet/FleetVehicleScreen';

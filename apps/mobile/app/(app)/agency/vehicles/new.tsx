export { NewVehicleScreen as default } from '@/features/fleet/NewVehicleScreen';

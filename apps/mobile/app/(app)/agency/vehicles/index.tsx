export { FleetScreen as default } from '@/features/fleet/FleetScreen';

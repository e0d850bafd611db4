export { FleetScreen as default } from '@/features/rental/fleet/FleetScreen';

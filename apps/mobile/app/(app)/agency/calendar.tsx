export { FleetCalendarScreen as default } from '@/features/rental/fleet/FleetCalendarScreen';

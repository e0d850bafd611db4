export { AgencyHomeScreen as default } from '@/features/rental/fleet/AgencyHomeScreen';

export { AgencyHomeScreen as default } from '@/features/fleet/AgencyHomeScreen';

export { AgencyHomeScreen as default } from '@/features/rental/agency/AgencyHomeScreen';

export { AgencyRentalScreen as default } from '@/features/rental/fleet/AgencyRentalScreen';

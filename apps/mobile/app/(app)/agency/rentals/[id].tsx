export { AgencyRentalScreen as default } from '@/features/fleet/AgencyRentalScreen';

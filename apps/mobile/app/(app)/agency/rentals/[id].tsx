export { AgencyRentalScreen as default } from '@/features/rental/agency/AgencyRentalScreen';

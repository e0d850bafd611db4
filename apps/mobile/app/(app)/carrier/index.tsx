export { CarrierHomeScreen as default } from '@/features/transport/staff-app/lazy-screens';

export { NewTripScreen as default } from '@/features/transport/staff-app/lazy-screens';

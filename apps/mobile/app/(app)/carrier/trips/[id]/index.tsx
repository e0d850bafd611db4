export { TripScreen as default } from '@/features/carrier/lazy-screens';

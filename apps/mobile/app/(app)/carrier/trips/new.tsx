export { NewTripScreen as default } from '@/features/carrier/lazy-screens';

export { EditTripScreen as default } from '@/features/carrier/lazy-screens';

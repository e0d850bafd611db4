export { PickupScreen as default } from '@/features/booking/PickupScreen';

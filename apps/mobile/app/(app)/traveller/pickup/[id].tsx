export { PickupScreen as default } from '@/features/transport/booking/PickupScreen';

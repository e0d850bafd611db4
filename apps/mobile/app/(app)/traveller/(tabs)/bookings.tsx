export { MyBookingsScreen as default } from '@/features/orders/MyBookingsScreen';

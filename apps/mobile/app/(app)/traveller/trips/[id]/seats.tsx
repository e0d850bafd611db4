export { SeatMapScreen as default } from '@/features/booking/SeatMapScreen';

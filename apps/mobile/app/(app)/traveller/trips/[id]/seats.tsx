export { SeatMapScreen as default } from '@/features/transport/booking/SeatMapScreen';

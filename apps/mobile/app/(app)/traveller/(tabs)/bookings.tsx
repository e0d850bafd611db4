export { MyBookingsScreen as default } from '@/features/journeys/agenda/MyBookingsScreen';

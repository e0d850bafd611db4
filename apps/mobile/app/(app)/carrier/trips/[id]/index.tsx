export { TripScreen as default } from '@/features/transport/timetable/TripScreen';

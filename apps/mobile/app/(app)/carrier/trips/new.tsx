export { NewTripScreen as default } from '@/features/transport/timetable/TripFormScreens';

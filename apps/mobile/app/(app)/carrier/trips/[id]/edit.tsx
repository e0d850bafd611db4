export { EditTripScreen as default } from '@/features/transport/timetable/TripFormScreens';

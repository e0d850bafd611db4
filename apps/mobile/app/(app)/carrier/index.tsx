export { CarrierHomeScreen as default } from '@/features/transport/timetable/CarrierHomeScreen';

export { VehicleSwapScreen as default } from '@/features/transport/timetable/VehicleSwapScreen';

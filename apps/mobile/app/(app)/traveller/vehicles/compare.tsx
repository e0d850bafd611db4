export { CompareVehiclesScreen as default } from '@/features/rental/compare/CompareVehiclesScreen';

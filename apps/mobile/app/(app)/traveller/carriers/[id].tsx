export { CarrierScreen as default } from '@/features/search/CarrierScreen';

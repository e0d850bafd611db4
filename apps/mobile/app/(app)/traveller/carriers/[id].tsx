export { CarrierScreen as default } from '@/features/transport/search/CarrierScreen';

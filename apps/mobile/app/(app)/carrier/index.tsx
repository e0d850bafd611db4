export { CarrierHomeScreen as default } from '@/features/carrier/CarrierHomeScreen';

export { CarrierHomeScreen as default } from '@/features/carrier/lazy-screens';

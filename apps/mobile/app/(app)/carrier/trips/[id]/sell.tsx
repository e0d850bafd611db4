export { CounterSaleScreen as default } from '@/features/carrier/lazy-screens';

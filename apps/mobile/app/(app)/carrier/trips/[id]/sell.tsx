export { CounterSaleScreen as default } from '@/features/transport/counter/CounterSaleScreen';

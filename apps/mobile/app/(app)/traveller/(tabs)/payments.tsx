export { PaymentsScreen as default } from '@/features/checkout/PaymentsScreen';

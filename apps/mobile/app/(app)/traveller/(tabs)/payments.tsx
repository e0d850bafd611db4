export { PaymentsScreen as default } from '@/features/sales/payments/PaymentsScreen';

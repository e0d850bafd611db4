export { CheckoutScreen as default } from '@/features/sales/checkout/CheckoutScreen';

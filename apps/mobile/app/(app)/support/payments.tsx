export { PaymentQueueScreen as default } from '@/features/support/desk/PaymentQueueScreen';

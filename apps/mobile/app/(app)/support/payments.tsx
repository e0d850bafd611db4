export { PaymentQueueScreen as default } from '@/features/support/agent/PaymentQueueScreen';

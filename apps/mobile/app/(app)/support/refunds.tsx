export { RefundQueueScreen as default } from '@/features/support/desk/RefundQueueScreen';

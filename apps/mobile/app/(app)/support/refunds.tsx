export { RefundQueueScreen as default } from '@/features/support/agent/RefundQueueScreen';

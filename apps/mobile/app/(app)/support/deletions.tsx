export { DeletionQueueScreen as default } from '@/features/support/agent/DeletionQueueScreen';

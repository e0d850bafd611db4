export { DeletionQueueScreen as default } from '@/features/support/desk/DeletionQueueScreen';

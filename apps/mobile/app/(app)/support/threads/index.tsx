export { ThreadQueueScreen as default } from '@/features/support/desk/ThreadQueueScreen';

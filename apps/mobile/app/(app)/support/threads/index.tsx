export { ThreadQueueScreen as default } from '@/features/support/agent/ThreadQueueScreen';

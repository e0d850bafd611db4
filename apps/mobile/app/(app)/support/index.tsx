export { QueueScreen as default } from '@/features/support/QueueScreen';

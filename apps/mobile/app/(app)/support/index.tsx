export { QueueScreen as default } from '@/features/support/desk/QueueScreen';

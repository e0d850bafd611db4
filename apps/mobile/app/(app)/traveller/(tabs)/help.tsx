export { ThreadsScreen as default } from '@/features/support/threads/ThreadsScreen';

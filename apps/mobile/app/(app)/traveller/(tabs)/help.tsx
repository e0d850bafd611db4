export { ThreadsScreen as default } from '@/features/support/ThreadsScreen';

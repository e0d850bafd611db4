export { ThreadScreen as default } from '@/features/support/threads/ThreadScreen';

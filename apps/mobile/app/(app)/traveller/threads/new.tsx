export { NewThreadScreen as default } from '@/features/support/threads/NewThreadScreen';

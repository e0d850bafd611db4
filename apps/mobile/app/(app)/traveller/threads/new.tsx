export { NewThreadScreen as default } from '@/features/support/NewThreadScreen';

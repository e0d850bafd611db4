export { NewNumberScreen as default } from '@/features/support/new-number/NewNumberScreen';

export { RequestScreen as default } from '@/features/rental/RequestScreen';

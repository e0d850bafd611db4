export { CompareScreen as default } from '@/features/transport/search/CompareScreen';

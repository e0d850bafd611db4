export { CompareScreen as default } from '@/features/search/CompareScreen';

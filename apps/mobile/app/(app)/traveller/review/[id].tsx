export { ReviewScreen as default } from '@/features/sales/reviews/ReviewScreen';

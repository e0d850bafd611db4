export { PromotionScreen as default } from '@/features/support/desk/PromotionScreen';

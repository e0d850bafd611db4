export { PromotionScreen as default } from '@/features/support/agent/PromotionScreen';

export { LoyaltyScreen as default } from '@/features/loyalty/LoyaltyScreen';

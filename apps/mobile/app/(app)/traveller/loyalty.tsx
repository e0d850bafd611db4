export { LoyaltyScreen as default } from '@/features/sales/loyalty/LoyaltyScreen';

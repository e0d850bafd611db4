export { LoyaltyScreen as default } from '@/features/profile/LoyaltyScreen';

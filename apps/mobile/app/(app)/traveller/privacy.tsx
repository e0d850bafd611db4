export { PrivacyScreen as default } from '@/features/identity/profile/PrivacyScreen';

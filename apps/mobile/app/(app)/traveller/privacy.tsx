export { PrivacyScreen as default } from '@/features/support/deletion/PrivacyScreen';

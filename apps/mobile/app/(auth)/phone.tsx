export { PhoneScreen as default } from '@/features/identity/onboarding/PhoneScreen';

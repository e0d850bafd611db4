export { PhoneScreen as default } from '@/features/onboarding/PhoneScreen';

export { NameScreen as default } from '@/features/identity/onboarding/NameScreen';

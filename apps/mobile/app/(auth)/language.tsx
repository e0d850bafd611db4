export { LanguageScreen as default } from '@/features/identity/onboarding/LanguageScreen';

export { CodeScreen as default } from '@/features/identity/onboarding/CodeScreen';

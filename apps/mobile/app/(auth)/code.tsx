export { CodeScreen as default } from '@/features/onboarding/CodeScreen';

export { LookupScreen as default } from '@/features/support/desk/LookupScreen';

export { LookupScreen as default } from '@/features/support/agent/LookupScreen';

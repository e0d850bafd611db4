export { WalkInScreen as default } from '@/features/rental/agency/WalkInScreen';

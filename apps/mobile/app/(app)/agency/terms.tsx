export { UsualTermsScreen as default } from '@/features/rental/fleet/UsualTermsScreen';

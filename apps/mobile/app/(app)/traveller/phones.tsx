export { PhonesScreen as default } from '@/features/identity/profile/PhonesScreen';

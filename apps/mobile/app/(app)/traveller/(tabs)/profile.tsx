export { ProfileWithDeletion as default } from '@/features/support/deletion/ProfileWithDeletion';

export { StaffScreen as default } from '@/features/identity/company/StaffScreen';

export { AgencyLayout as default } from '@/features/shell/StaffLayouts';

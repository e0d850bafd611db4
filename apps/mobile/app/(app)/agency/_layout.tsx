export { AgencyLayout as default } from '@/shell/StaffLayouts';

export { CompanyLayout as default } from '@/shell/StaffLayouts';

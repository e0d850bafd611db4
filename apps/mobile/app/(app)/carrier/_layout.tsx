export { CarrierLayout as default } from '@/shell/StaffLayouts';

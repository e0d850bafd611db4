export { CarrierLayout as default } from '@/features/shell/StaffLayouts';

export { DriveScreen as default } from '@/features/carrier/lazy-screens';

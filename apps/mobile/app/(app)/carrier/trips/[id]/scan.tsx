export { ScanScreen as default } from '@/features/carrier/lazy-screens';

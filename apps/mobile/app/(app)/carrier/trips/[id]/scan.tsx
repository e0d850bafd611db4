export { ScanScreen as default } from '@/features/transport/boarding/ScanScreen';

export { HandoverScreen as default } from '@/features/rental/agency/HandoverScreen';

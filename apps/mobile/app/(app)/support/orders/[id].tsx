export { OrderFileScreen as default } from '@/features/support/agent/OrderFileScreen';

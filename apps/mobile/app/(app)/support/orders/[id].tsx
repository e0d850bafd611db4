export { OrderFileScreen as default } from '@/features/support/desk/OrderFileScreen';

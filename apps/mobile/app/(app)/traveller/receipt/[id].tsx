export { ReceiptScreen as default } from '@/features/checkout/ReceiptScreen';

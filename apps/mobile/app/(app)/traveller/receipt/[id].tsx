export { ReceiptScreen as default } from '@/features/sales/payments/ReceiptScreen';

export { MoneyScreen as default } from '@/features/sales/money/MoneyScreen';

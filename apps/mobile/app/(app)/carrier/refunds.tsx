export { CashRefundsScreen as default } from '@/features/carrier/lazy-screens';

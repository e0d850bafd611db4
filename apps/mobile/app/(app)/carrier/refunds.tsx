export { CashRefundsScreen as default } from '@/features/transport/counter/CashRefundsScreen';

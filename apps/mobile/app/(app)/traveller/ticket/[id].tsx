export { TicketScreen as default } from '@/features/transport/ticket/TicketScreen';

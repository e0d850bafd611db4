export { TicketWithJourney as default } from '@/features/journeys/screens/TicketWithJourney';

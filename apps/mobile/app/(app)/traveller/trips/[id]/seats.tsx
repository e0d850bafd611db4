export { SeatsInJourney as default } from '@/features/journeys/screens/SeatsInJourney';

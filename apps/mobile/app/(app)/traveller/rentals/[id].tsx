export { RentalWithJourney as default } from '@/features/journeys/screens/RentalWithJourney';

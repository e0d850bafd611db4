export { ResultsInJourney as default } from '@/features/journeys/screens/ResultsInJourney';

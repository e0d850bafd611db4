export { ResultsWithVehicle as default } from '@/features/journeys/screens/ResultsWithVehicle';

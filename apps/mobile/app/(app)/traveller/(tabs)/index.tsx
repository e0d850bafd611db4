export { HomeScreen as default } from '@/features/journeys/home/HomeScreen';

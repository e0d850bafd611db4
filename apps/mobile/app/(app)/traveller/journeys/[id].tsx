export { JourneyScreen as default } from '@/features/journeys/plans/JourneyScreen';

export { JourneyScreen as default } from '@/features/journey/JourneyScreen';

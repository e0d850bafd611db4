export { TrackingScreen as default } from '@/features/transport/tracking/TrackingScreen';

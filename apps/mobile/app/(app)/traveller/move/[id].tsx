export { MoveSeatsScreen as default } from '@/features/transport/changes/MoveSeatsScreen';

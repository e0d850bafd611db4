export { DriveScreen as default } from '@/features/transport/drive/DriveScreen';

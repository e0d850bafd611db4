export { DriveScreen as default } from '@/features/transport/staff-app/lazy-screens';

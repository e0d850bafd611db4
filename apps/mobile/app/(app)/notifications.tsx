export { NotificationsScreen as default } from '@/features/identity/notifications/NotificationsScreen';

export { DemoBanner } from './demo/DemoBanner';
export { NotificationBell } from './notifications/NotificationBell';
export { NotificationRunner } from './notifications/NotificationRunner';
export { scheduleAlerts } from './notifications/push-gateway';
export { PhotoPicker } from './photos/PhotoPicker';
export { ProfileScreen } from './profile/ProfileScreen';
export { RoleSwitch } from './roles/RoleSwitch';
export { homeOf } from './roles/role-homes';

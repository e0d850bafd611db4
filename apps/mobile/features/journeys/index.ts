export { DepartureReminders } from './agenda/DepartureReminders';
export { OfflineOrdersRunner } from './agenda/OfflineOrdersRunner';

// The state of the phone around the app, which tests set and the stand-ins of device.ts read.
import { Platform } from 'react-native';

type Permission = 'notifications' | 'camera' | 'location';

const asNew = () => ({
  hasNetwork: true,
  /** What the user answers when asked. With a promise, the dialog stays open until it settles. */
  answers: { notifications: true, camera: true, location: true } as Record<Permission, boolean | Promise<boolean>>,
  isLocationPrecise: true,
  allowsExactAlarms: true,
  isSendingLocations: false,
  cameraStarts: 0,
});

export const system = {
  ...asNew(),
  secrets: new Map<string, string>(),
  tasks: new Map<string, (body: object) => Promise<unknown>>(),
  periodicTasks: new Set<string>(),
  scheduled: new Map<string, { title: string; timestamp: number; alarmManager: { type: number } }>(),
};

export function resetSystem(): void {
  Object.assign(system, asNew());
  system.scheduled.clear();
}

let isDialogOpen = false;

/** Android shows one request at a time, and denies any that comes meanwhile. */
export async function askUser(permission: Permission): Promise<boolean> {
  if (isDialogOpen && Platform.OS === 'android') return false;
  isDialogOpen = true;
  return Promise.resolve(system.answers[permission]).finally(() => (isDialogOpen = false));
}

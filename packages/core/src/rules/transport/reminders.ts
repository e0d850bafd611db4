import { plusMinutes, type Instant } from '../time';

export const REMINDER_MINUTES = 120;

export function reminderTime(departAt: Instant): Instant {
  return plusMinutes(departAt, -REMINDER_MINUTES);
}

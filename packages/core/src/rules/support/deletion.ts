import { MINUTES_PER_DAY, plusMinutes, type Instant } from '../time';

export const DELETION_MINUTES = 30 * MINUTES_PER_DAY;

export function deletionDueAt(requestedAt: Instant): Instant {
  return plusMinutes(requestedAt, DELETION_MINUTES);
}

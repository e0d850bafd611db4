import { dayOf, plusDays, timeOf, type Day, type Instant } from './time';

/** By then the day's coaches have nearly all left, and the agencies have closed. */
const TOO_LATE = '20:00';

/** The first day worth proposing for a trip or a vehicle. */
export function firstTravelDay(from: Instant): Day {
  return plusDays(dayOf(from), timeOf(from) < TOO_LATE ? 0 : 1);
}

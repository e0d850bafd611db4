import { MINUTES_PER_DAY, plusMinutes, type Instant } from './time';

/** Cancelling is free strictly before this time. A departure that the carrier moved stays free to cancel. */
export function freeCancellationEnds(startsAt: Instant, movedByCarrier: boolean): Instant {
  return movedByCarrier ? startsAt : plusMinutes(startsAt, -MINUTES_PER_DAY);
}

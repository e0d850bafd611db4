import type { Amount } from '../money';
import { MINUTES_PER_DAY, plusMinutes, type Instant } from '../time';

export const FREE_CANCELLATION_MINUTES = MINUTES_PER_DAY;

/** Cancelling is free strictly before this time, unless the seller's own change has made it free for longer. */
export function freeCancellationEnds(startsAt: Instant): Instant {
  return plusMinutes(startsAt, -FREE_CANCELLATION_MINUTES);
}

/** What cancelling would refund now, by terms that may have been read some time ago. */
export function refundAt({ refundMRU, freeUntil }: { refundMRU: Amount; freeUntil: Instant }, now: Instant): Amount {
  return now < freeUntil ? refundMRU : '0';
}

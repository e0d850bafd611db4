import type { Amount } from '../money';
import { MINUTES_PER_DAY, plusMinutes, type Instant } from '../time';

/** Cancelling is free strictly before this time, unless the seller's own change has made it free for longer. */
export function freeCancellationEnds(startsAt: Instant): Instant {
  return plusMinutes(startsAt, -MINUTES_PER_DAY);
}

/** What cancelling would refund now, by terms that may have been read some time ago. */
export function refundAt({ refundMRU, freeUntil }: { refundMRU: Amount; freeUntil: Instant }, now: Instant): Amount {
  return now < freeUntil ? refundMRU : '0';
}

import type { Amount } from '../money';
import { MINUTES_PER_DAY, plusMinutes, type Instant } from '../time';

/** Cancelling is free strictly before this time. A departure that the carrier moved stays free to cancel. */
export function freeCancellationEnds(startsAt: Instant, movedByCarrier: boolean): Instant {
  return movedByCarrier ? startsAt : plusMinutes(startsAt, -MINUTES_PER_DAY);
}

/** What cancelling would refund now, by terms that may have been read some time ago. */
export function refundAt({ refundMRU, freeUntil }: { refundMRU: Amount; freeUntil: Instant }, now: Instant): Amount {
  return now < freeUntil ? refundMRU : '0';
}

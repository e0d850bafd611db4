import type { BookedPassenger, Booking } from '../../contract/transport/bookings';
import type { Party } from '../../contract/transport/party';
import { leastAmount, sumAmounts, type Amount } from '../money';
import { pointsWorth } from '../sales';
import type { Instant } from '../time';
import { expectedArrival, expectedDeparture, isYetToBoard } from './stops';
import { whyUntracked } from './tracking';

export type ChangeKind = 'trip' | 'seat' | 'cancellation';

/** A ticket bought for cash has no account behind it, and is read-only wherever it shows. */
export function isCounterTicket({ userId }: Pick<Booking, 'userId'>): boolean {
  return userId === null;
}

/** A coach that is known to be running is not over, however late it is, until it arrives or is forgotten. */
export function isTripOver(trip: Booking['trip'], now: Instant): boolean {
  if (trip.status === 'arrived') return true;
  return expectedArrival(trip) <= now && (trip.status === 'scheduled' || whyUntracked(trip, now) !== null);
}

/** A paid booking that still has a trip ahead of it. */
export function isLiveTicket({ code, endedBy, trip }: Booking, now: Instant): boolean {
  return code !== null && endedBy === null && !isTripOver(trip, now);
}

/** Why the holder of a live ticket cannot make this change, or null if they can. */
export function changeObstacle(
  booking: Booking,
  kind: ChangeKind,
  now: Instant,
): 'counter' | 'boarded' | 'departed' | 'late' | null {
  const { status, trip, cancellation } = booking;
  if (isCounterTicket(booking)) return 'counter';
  if (status === 'used') return 'boarded';
  if (kind === 'seat') return isYetToBoard(trip) ? null : 'departed';
  if (cancellation && now < cancellation.freeUntil) return null;
  if (!cancellation || expectedDeparture(trip) <= now) return 'departed';
  return kind === 'trip' ? 'late' : null;
}

export function bookedParty({
  passengers,
}: {
  passengers: Pick<BookedPassenger, 'kind' | 'infantName'>[];
}): Required<Party> {
  return {
    pax: passengers.length,
    children: passengers.filter(({ kind }) => kind === 'child').length,
    infants: passengers.filter(({ infantName }) => infantName !== null).length,
  };
}

/** What a booking's money and points are worth in fares, to compare with another trip's. A pick-up pays for its like. */
export function fareCredit({ passengers, cancellation }: Booking): Amount {
  const worth = sumAmounts([cancellation?.refundMRU ?? '0', pointsWorth(cancellation?.points ?? 0)]);
  return leastAmount(worth, sumAmounts(passengers.map(({ fareMRU }) => fareMRU)));
}

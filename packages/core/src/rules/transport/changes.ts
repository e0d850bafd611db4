import type { Booking } from '../../contract/transport/bookings';
import type { Party } from '../../contract/transport/party';
import { leastAmount, sumAmounts, type Amount } from '../money';
import { pointsWorth } from '../sales';
import { plusMinutes, type Instant } from '../time';
import { expectedDeparture, isYetToBoard } from './stops';

export type ChangeKind = 'trip' | 'seat' | 'cancellation';

/** A ticket bought for cash has no account behind it, and is read-only wherever it shows. */
export function isCounterTicket({ userId }: Pick<Booking, 'userId'>): boolean {
  return userId === null;
}

/** A paid booking that still has a trip ahead of it. */
export function isLiveTicket({ code, endedBy, trip }: Booking, now: Instant): boolean {
  const isOver = trip.status === 'arrived' || plusMinutes(trip.arriveAt, trip.delayMin) <= now;
  return code !== null && endedBy === null && !isOver;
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

export function bookedParty({ passengers }: Pick<Booking, 'passengers'>): Required<Party> {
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

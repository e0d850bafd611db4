import type { SeatMap } from '../../contract/transport/bookings';
import { compareSeats, seatPosition } from './seats';

/** A row behind is further than the next seat, and than the seat across an aisle. */
const ROW_GAP = 2.5;

export function seatGap(first: string, second: string): number {
  const [one, other] = [seatPosition(first), seatPosition(second)];
  return Math.abs(one.row - other.row) * ROW_GAP + Math.abs(one.col - other.col);
}

const spread = (seats: string[]): number =>
  seats.reduce((sum, seat) => seats.reduce((total, other) => total + seatGap(seat, other), sum), 0);

/**
 * The free seats that keep a party closest together, as far forward as can be. Empty when there are too few.
 * Seats that are sold on another part of the way go first, which leaves the most seats free from end to end.
 */
export function bestSeatsTogether(
  free: readonly string[],
  count: number,
  soldElsewhere: readonly string[] = [],
): string[] {
  if (free.length < count) return [];
  const frontFirst = [...free].sort(compareSeats);
  const rank = (seat: string): number => (soldElsewhere.includes(seat) ? 0 : 1);
  const groups = frontFirst.map((anchor) =>
    [...frontFirst]
      .sort((first, second) => rank(first) - rank(second) || seatGap(anchor, first) - seatGap(anchor, second))
      .slice(0, count),
  );
  return groups.reduce((best, group) => (spread(group) < spread(best) ? group : best)).sort(compareSeats);
}

/** The best of the seats that are free or that the traveller already holds. */
export function suggestedSeats({ seats, usedElsewhere }: SeatMap, count: number): string[] {
  const free = seats.flatMap(({ code, state, mine }) => (state === (mine ? 'held' : 'free') ? code : []));
  return bestSeatsTogether(free, count, usedElsewhere);
}

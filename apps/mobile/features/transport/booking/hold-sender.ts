import { holdSeats } from '@intercity/core/contract/transport/bookings';
import type { RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { ApiError, hasCode } from '@/lib/api/api-error';
import { api } from '@/lib/api/client';

export type Hold = ResponseOf<typeof holdSeats>;

interface Listener {
  /** The selection that the server has yet to confirm; null once all is settled. */
  onWanted: (seats: string[] | null) => void;
  onHeld: (hold: Hold) => void;
  onRefused: (error: unknown) => void;
}

export interface HoldSender {
  wanted: () => string[] | null;
  select: (seats: string[]) => void;
  hasHeld: () => boolean;
  /** Resolves once the latest selection is answered: with the hold, or null if anything was refused on the way. */
  settled: () => Promise<Hold | null>;
}

const RETRY_DELAYS_MS = [500, 1500, 3000, 6000];

export function seatsLostIn(error: unknown): string[] {
  return hasCode(error, 'seat_taken') && Array.isArray(error.details.seats) ? error.details.seats.map(String) : [];
}

/** Keeps one request in flight, always with the latest selection. A hold names its whole selection, so repeating it is safe. */
export function createHoldSender(
  target: Omit<RequestOf<typeof holdSeats>['body'], 'seats'>,
  { onWanted, onHeld, onRefused }: Listener,
): HoldSender {
  let wanted: string[] | null = null;
  let held: Hold | null = null;
  let sending = Promise.resolve(true);

  function want(seats: string[] | null): void {
    wanted = seats;
    onWanted(seats);
  }

  async function sendUntilSettled(): Promise<boolean> {
    const delays = [...RETRY_DELAYS_MS];
    let wasGranted = true;
    for (let seats = wanted; seats; seats = wanted) {
      try {
        held = await api(holdSeats, { body: { ...target, seats } });
        onHeld(held);
        if (wanted === seats) want(null);
      } catch (error) {
        const delay =
          error instanceof ApiError && (error.status === 0 || error.status >= 500) ? delays.shift() : undefined;
        if (delay) {
          await new Promise((resolve) => setTimeout(resolve, delay));
          continue;
        }
        wasGranted = false;
        onRefused(error);
        const lost = seatsLostIn(error);
        want(lost.length > 0 ? (wanted ?? []).filter((seat) => !lost.includes(seat)) : null);
      }
    }
    return wasGranted;
  }

  return {
    wanted: () => wanted,
    hasHeld: () => held !== null,
    settled: async () => (!wanted || (await sending) ? held : null),
    select(seats) {
      const isIdle = wanted === null;
      want(seats);
      if (isIdle) sending = sendUntilSettled();
    },
  };
}

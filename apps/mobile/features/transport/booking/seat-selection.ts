import { getSeatMap, type SeatMap } from '@intercity/core/contract/transport/bookings';
import { suggestedSeats } from '@intercity/core/rules/transport/best-seats';
import { compareSeats, MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';
import { toast } from '@/components/Toast';
import { useJourneyLink, useSentPayment } from '@/features/sales';
import { errorMessage } from '@/lib/api/error-message';
import { cacheAnswer, cachedAnswer, invalidate } from '@/lib/api/cache';
import { announce } from '@/lib/api/changes';
import { useHasPassed } from '@/lib/clock';
import { currentLanguage, translator } from '@/lib/i18n/language';
import type { Travellers } from '../search/trip-search';
import { legRequest, type Leg } from '../seats/leg';
import { createHoldSender, seatsLostIn, type Hold } from './hold-sender';
import { useSeatMap } from './queries';

/** Who wants seats, between which stops, and in place of which booking. */
export type SeatWish = Leg & Travellers;

export interface SeatSelection {
  map: UseQueryResult<SeatMap>;
  /** What the traveller has tapped, ahead of the server's answer. */
  chosen: string[];
  /** The best seats for the party. Empty when too few are free. */
  suggested: string[];
  /** `chosen` is only the suggestion, and nothing is held yet. */
  isProposal: boolean;
  hold: SeatMap['hold'];
  /** The hold cannot change while this checkout's payment is awaited. */
  checkoutBeingPaid: string | null;
  /** The seats of a hold that has run out. */
  lapsed: string[];
  refusal: unknown;
  select: (seats: string[]) => void;
  toggle: (seat: string) => void;
  /** The booking's id once these seats are held, or null if any was refused. */
  whenHeld: (seats: string[]) => Promise<string | null>;
}

const heldSeats = (map: SeatMap | undefined): string[] =>
  map?.seats.filter(({ mine, state }) => mine && state === 'held').map(({ code }) => code) ?? [];

function withHold(map: SeatMap, { bookingId, expiresAt, seats: held }: Hold): SeatMap {
  const released = heldSeats(map);
  const seats = map.seats.map((seat): SeatMap['seats'][number] => {
    if (held.includes(seat.code)) return { ...seat, state: 'held', mine: true };
    return released.includes(seat.code) ? { ...seat, state: 'free', mine: false } : seat;
  });
  return { ...map, seats, hold: bookingId && expiresAt ? { bookingId, expiresAt } : null };
}

function withLost(map: SeatMap, lost: string[]): SeatMap {
  return {
    ...map,
    seats: map.seats.map((seat) => (lost.includes(seat.code) ? { ...seat, state: 'held', mine: false } : seat)),
  };
}

/** Shows at once what a write has told us. A poll that began before it would undo that, and is dropped. */
function amendMap(leg: Leg, amend: (map: SeatMap) => SeatMap): void {
  const request = legRequest(leg);
  const map = cachedAnswer(getSeatMap, request);
  if (map) cacheAnswer(getSeatMap, request, amend(map));
}

/** The wish is read once: key the screen by it. */
export function useSeatSelection(asked: SeatWish): SeatSelection {
  const [wish] = useState(asked);
  const { tripId, origin, dest, pax, children, infants, replaces = null } = wish;
  const map = useSeatMap(wish);
  const sent = useSentPayment();
  const [wanted, setWanted] = useState<string[] | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);
  const [lastHold, setLastHold] = useState<Hold | null>(null);
  const link = useJourneyLink();
  const [sender] = useState(() =>
    createHoldSender(
      { tripId, origin, dest, children, infants, replaces, ...link },
      {
        onWanted: setWanted,
        onHeld(hold) {
          setLastHold(hold);
          amendMap(wish, (cached) => withHold(cached, hold));
          void announce('orders');
        },
        onRefused(error) {
          const lost = seatsLostIn(error);
          if (lost.length > 0) toast(errorMessage(error, translator(currentLanguage())), 'warning');
          else setRefusal(error);
          amendMap(wish, (cached) => withLost(cached, lost));
          void invalidate(getSeatMap);
        },
      },
    ),
  );

  const hold = useHasPassed(map.data?.hold?.expiresAt) ? null : (map.data?.hold ?? null);
  // A hold made on an earlier visit can run out on this one too.
  if (hold && hold.bookingId !== lastHold?.bookingId) setLastHold({ ...hold, seats: heldSeats(map.data) });
  const isPaid = (code: string): boolean =>
    map.data?.seats.some((seat) => seat.code === code && seat.mine && seat.state === 'taken') ?? false;
  const hasLapsed = useHasPassed(lastHold?.expiresAt) && !wanted && !hold && !lastHold?.seats.some(isPaid);

  const select = useCallback(
    (seats: string[]) => {
      setRefusal(null);
      sender.select([...seats].sort(compareSeats));
    },
    [sender],
  );
  const toggle = useCallback(
    (seat: string) => {
      const seats = sender.wanted() ?? heldSeats(cachedAnswer(getSeatMap, legRequest(wish)));
      if (seats.includes(seat)) select(seats.filter((other) => other !== seat));
      else if (seats.length < MAX_SEATS_PER_BOOKING) select([...seats, seat]);
      else toast(translator(currentLanguage())('booking.tooMany', { most: MAX_SEATS_PER_BOOKING }), 'warning');
    },
    [select, sender, wish],
  );
  const suggested = useMemo(() => (map.data ? suggestedSeats(map.data, pax) : []), [map.data, pax]);
  const picked = wanted ?? (hold ? heldSeats(map.data) : []);
  // Whoever changes a trip, or adds a leg to one, need not pick seats again.
  const isProposal = Boolean(replaces ?? wish.from) && !wanted && !lastHold && suggested.length > 0;

  return {
    map,
    hold,
    refusal,
    select,
    toggle,
    chosen: isProposal ? suggested : picked,
    isProposal,
    lapsed: hasLapsed ? (lastHold?.seats ?? []) : [],
    suggested,
    checkoutBeingPaid: sent?.orders.some(({ id }) => id === lastHold?.bookingId) ? sent.orderId : null,
    async whenHeld(seats) {
      // A hold from an earlier visit may be between other stops, or for another purpose.
      if (!sender.wanted() && !(hold && sender.hasHeld())) select(seats);
      return (await sender.settled())?.bookingId ?? null;
    },
  };
}

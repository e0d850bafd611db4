import { getSeatMap, type SeatMap } from '@intercity/core/contract/transport/bookings';
import { compareSeats, MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { toast } from '@/components/Toast';
import { useJourneyLink } from '@/features/sales';
import { errorMessage } from '@/lib/api/error-message';
import { cacheAnswer, cachedAnswer, invalidate, keyOf, queryClient } from '@/lib/api/cache';
import { announce } from '@/lib/api/changes';
import { useNow } from '@/lib/clock';
import { currentLanguage, translator } from '@/lib/i18n/language';
import { createHoldSender, seatsLostIn, type Hold } from './hold-sender';
import { useSeatMap } from './queries';

export interface SeatSelection {
  map: UseQueryResult<SeatMap>;
  /** What the traveller has tapped, ahead of the server's answer. */
  chosen: string[];
  hold: SeatMap['hold'];
  /** The seats of a hold that has run out. */
  lapsed: string[];
  refusal: unknown;
  select: (seats: string[]) => void;
  toggle: (seat: string) => void;
  /** The booking's id once the whole selection is held, or null if part of it was refused. */
  whenHeld: () => Promise<string | null>;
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
function amendMap(tripId: string, amend: (map: SeatMap) => SeatMap): void {
  const request = { params: { id: tripId } };
  void queryClient.cancelQueries({ queryKey: keyOf(getSeatMap, request) }, { revert: false, silent: true });
  const map = cachedAnswer(getSeatMap, request);
  if (map) cacheAnswer(getSeatMap, request, amend(map));
}

export function useSeatSelection(tripId: string): SeatSelection {
  const map = useSeatMap(tripId);
  const now = useNow(1000);
  const [wanted, setWanted] = useState<string[] | null>(null);
  const [refusal, setRefusal] = useState<unknown>(null);
  const [lastHold, setLastHold] = useState<Hold | null>(null);
  const link = useJourneyLink();
  const [sender] = useState(() =>
    createHoldSender(
      { tripId, ...link },
      {
        onWanted: setWanted,
        onHeld(hold) {
          setLastHold(hold);
          amendMap(tripId, (cached) => withHold(cached, hold));
          void announce('orders');
        },
        onRefused(error) {
          const lost = seatsLostIn(error);
          if (lost.length > 0) toast(errorMessage(error, translator(currentLanguage())), 'warning');
          else setRefusal(error);
          amendMap(tripId, (cached) => withLost(cached, lost));
          void invalidate(getSeatMap);
        },
      },
    ),
  );

  const hold = map.data?.hold && map.data.hold.expiresAt > now ? map.data.hold : null;
  // A hold made on an earlier visit can run out on this one too.
  if (hold && hold.bookingId !== lastHold?.bookingId) setLastHold({ ...hold, seats: heldSeats(map.data) });
  const isPaid = (code: string): boolean =>
    map.data?.seats.some((seat) => seat.code === code && seat.mine && seat.state === 'taken') ?? false;
  const hasLapsed =
    !wanted && !hold && Boolean(lastHold?.expiresAt && lastHold.expiresAt <= now) && !lastHold?.seats.some(isPaid);

  const select = useCallback(
    (seats: string[]) => {
      setRefusal(null);
      sender.select([...seats].sort(compareSeats));
    },
    [sender],
  );
  const toggle = useCallback(
    (seat: string) => {
      const seats = sender.wanted() ?? heldSeats(cachedAnswer(getSeatMap, { params: { id: tripId } }));
      if (seats.includes(seat)) select(seats.filter((other) => other !== seat));
      else if (seats.length < MAX_SEATS_PER_BOOKING) select([...seats, seat]);
      else toast(translator(currentLanguage())('booking.tooMany', { most: MAX_SEATS_PER_BOOKING }), 'warning');
    },
    [select, sender, tripId],
  );

  return {
    map,
    hold,
    refusal,
    select,
    toggle,
    chosen: wanted ?? (hold ? heldSeats(map.data) : []),
    lapsed: hasLapsed ? (lastHold?.seats ?? []) : [],
    whenHeld: async () =>
      (await sender.settled()) ? (cachedAnswer(getSeatMap, { params: { id: tripId } })?.hold?.bookingId ?? null) : null,
  };
}

import type { Booking } from '@intercity/core/contract/transport/bookings';
import { changeObstacle, isLiveTicket } from '@intercity/core/rules/transport/changes';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Banner, ErrorBanner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Stack, Strip } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { toast } from '@/components/Toast';
import { orderPeriod } from '@/features/sales';
import { useNow } from '@/lib/clock';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { goBack } from '@/lib/navigation';
import { useOnline } from '@/lib/api/online';
import { legOf, useBooking, useSeatMap } from '../booking/queries';
import { SeatGrid } from '../seats/SeatGrid';
import { SeatLegend } from '../seats/SeatLegend';
import type { SeatLook } from '../seats/SeatShape';
import { useMoveSeats } from './queries';

function Mover({ booking }: { booking: Booking }): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const map = useSeatMap(legOf(booking));
  const { id, seats, passengers } = booking;
  /** Where each passenger would sit, by their present seat. */
  const [targets, setTargets] = useState<Partial<Record<string, string>>>({});
  const [mover, setMover] = useState(seats[0] ?? '');
  const move = useMoveSeats(() => {
    toast(t('ticket.move.done'));
    goBack();
  });
  const stateOf = (code: string): SeatLook =>
    seats.includes(code) ? 'free' : (map.data?.seats.find((seat) => seat.code === code)?.state ?? 'taken');
  // A seat that someone else has taken meanwhile is no longer a target.
  const seatOf = (from: string): string => {
    const to = targets[from];
    return to && stateOf(to) === 'free' ? to : from;
  };
  const moves = seats.flatMap((from) => (seatOf(from) === from ? [] : { from, to: seatOf(from) }));

  const lookOf = (code: string): SeatLook => {
    if (code === seatOf(mover)) return 'chosen';
    return seats.map(seatOf).includes(code) ? 'owned' : stateOf(code);
  };
  const choose = (code: string): void => {
    move.reset();
    setTargets({ ...targets, [mover]: code });
  };

  const footer = (
    <>
      <ErrorBanner error={move.error} />
      <Stack gap="none">
        <Text variant="strong" aria-live="polite">
          {moves.length > 0
            ? format.list(moves.map(({ from, to }) => format.code(`${from} → ${to}`)))
            : t('ticket.move.hint')}
        </Text>
        <Text variant="label" color="muted">
          {t('ticket.move.free')}
        </Text>
      </Stack>
      <Button
        label={t('checkout.change.confirm')}
        busy={move.isPending}
        disabled={moves.length === 0 || !isOnline}
        onPress={() => move.mutate({ params: { id }, body: { moves } })}
      />
    </>
  );
  return (
    <Screen compact title={t('ticket.change.seat')} subtitle={orderPeriod(booking, format)} footer={footer}>
      {passengers.length > 1 && (
        <Strip>
          {passengers.map(({ seat, name }, index) => (
            <Chip
              key={seat}
              label={`${name || t('ticket.passenger', { number: index + 1 })} · ${format.code(seatOf(seat))}`}
              selected={seat === mover}
              onPress={() => setMover(seat)}
            />
          ))}
        </Strip>
      )}
      <SeatLegend looks={seats.length > 1 ? ['free', 'chosen', 'held', 'taken', 'owned'] : undefined} />
      <QueryView query={map}>
        {(loaded) => <SeatGrid layout={loaded.layout} lookOf={lookOf} onPress={choose} />}
      </QueryView>
    </Screen>
  );
}

export function MoveSeatsScreen(): ReactNode {
  const t = useT();
  const now = useNow();
  const query = useBooking(useLocalSearchParams<{ id: string }>().id);
  const booking = query.data;
  const obstacle = booking && isLiveTicket(booking, now) ? changeObstacle(booking, 'seat', now) : 'invalid';
  if (booking && !obstacle) return <Mover key={booking.seats.join()} booking={booking} />;
  return (
    <Screen compact title={t('ticket.change.seat')}>
      <QueryView query={query}>{() => obstacle && <Banner message={t(`ticket.whyNot.${obstacle}`)} />}</QueryView>
    </Screen>
  );
}

import { sellAtCounter, type CounterSale } from '@intercity/core/contract/transport/counter';
import type { StretchInput, Trip } from '@intercity/core/contract/transport/trips';
import { readSeats } from '@intercity/core/rules/transport/counter';
import { MAX_SEATS_PER_BOOKING, seatCodes } from '@intercity/core/rules/transport/seats';
import { allStops, findStretch, isYetToBoard, tripBetween, type Stretch } from '@intercity/core/rules/transport/stops';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { useIsDesk } from '@/components/desk';
import { Empty } from '@/components/Empty';
import { Field } from '@/components/Field';
import { KeyValue } from '@/components/KeyValue';
import { Inline } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { toast } from '@/components/Toast';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useMay } from '@/lib/session/may';
import { SeatGrid } from '../seats/SeatGrid';
import { SeatLegend } from '../seats/SeatLegend';
import type { SeatLook } from '../seats/SeatShape';
import { StopField } from '../staff/StopField';
import { toggled } from '../staff/toggled';
import { tripLine } from '../staff/trip-line';
import { WithManifest } from '../staff/WithManifest';
import { BuyerSheet } from './BuyerSheet';
import { HeldSeats } from './HeldSeats';
import { useCounterSeats } from './queries';
import { SoldTicket } from './SoldTicket';

interface Props {
  trip: Trip;
  stretch: Stretch;
  onStops: (stops: StretchInput) => void;
  onSold: (sale: CounterSale) => void;
}

function SaleForm({ trip, stretch, onStops, onSold }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const isDesk = useIsDesk();
  const leg = tripBetween(trip, stretch);
  const { seatMap, claims } = useCounterSeats(leg);
  // A chosen seat stays chosen when it shows as taken: a sale whose answer was lost must be repeated as it was.
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [isPaying, setPaying] = useState(false);
  const { seats, unread } = readSeats(typed);
  const tooMany = t('counter.tooMany', { most: MAX_SEATS_PER_BOOKING });

  const stateOf = (code: string): SeatLook => {
    const isOurs = claims.data?.items.some(({ seat, heldUntil }) => seat === code && heldUntil === null);
    return (!isOurs && seatMap.data?.seats.find((seat) => seat.code === code)?.state) || 'free';
  };
  const type = (text: string): void => {
    setTyped(text);
    setProblem(undefined);
  };
  const choose = (code: string): void => {
    const chosen = toggled(seats, code);
    if (chosen.length > Math.max(MAX_SEATS_PER_BOOKING, seats.length)) toast(tooMany, 'danger');
    else type(chosen.join(' '));
  };
  const proceed = (): void => {
    const unknown = unread || seats.find((seat) => !seatCodes(trip.layout).includes(seat));
    if (unknown) setProblem(t('counter.noSuchSeat', { seat: format.code(unknown) }));
    else if (seats.length > MAX_SEATS_PER_BOOKING) setProblem(tooMany);
    else setPaying(seats.length > 0);
  };

  const unavailable = seats.filter((seat) => stateOf(seat) !== 'free');
  const footer = (
    <>
      {seats.length > 0 && (
        <KeyValue strong label={t('common.seats', { count: seats.length })} value={format.seats(seats)} />
      )}
      <Button
        label={t(seats.length > 0 ? 'common.continue' : 'counter.pickSeats')}
        disabled={seats.length === 0 || !isOnline}
        onPress={proceed}
      />
    </>
  );
  return (
    <Screen
      title={t('counter.title')}
      subtitle={`${tripLine(leg, format)} · ${format.money(leg.fareMRU)}`}
      footer={footer}
    >
      {trip.stops.length > 0 && (
        <Inline gap="sm">
          <StopField
            grow
            label={t('boarding.list.from')}
            trip={trip}
            stops={allStops(trip).slice(trip.stopsPassed, -1)}
            value={leg.originCity}
            onChange={(origin) =>
              onStops({ origin, dest: findStretch(trip, origin, leg.destCity) ? leg.destCity : undefined })
            }
          />
          <StopField
            grow
            label={t('boarding.list.to')}
            trip={trip}
            stops={allStops(trip).slice(stretch.fromStop + 1)}
            value={leg.destCity}
            onChange={(dest) => onStops({ origin: leg.originCity, dest })}
          />
        </Inline>
      )}
      {isDesk && (
        <Field
          ltr
          autoFocus
          label={t('counter.seats')}
          hint={t('counter.seatsHint')}
          placeholder="3A 3B"
          autoComplete="off"
          submitBehavior="submit"
          value={typed}
          error={problem ?? (unavailable[0] && t('counter.notFree', { seats: format.seats(unavailable) }))}
          onChangeText={type}
          onSubmitEditing={proceed}
        />
      )}
      <SeatLegend />
      <QueryView query={seatMap}>
        {({ layout, seats: all }) => (
          <>
            <SeatGrid
              layout={layout}
              lookOf={(code) => (seats.includes(code) ? 'chosen' : stateOf(code))}
              onPress={choose}
            />
            <HeldSeats
              leg={leg}
              held={all.flatMap(({ code, state }) => (state === 'held' ? code : []))}
              claims={claims.data?.items ?? []}
            />
          </>
        )}
      </QueryView>
      <BuyerSheet
        visible={isPaying}
        leg={leg}
        seats={seats}
        onSold={onSold}
        onSeatsLost={(lost) => {
          type(seats.filter((seat) => !lost.includes(seat)).join(' '));
          setPaying(false);
        }}
        onClose={() => setPaying(false)}
      />
    </Screen>
  );
}

/** The stops stay from one sale to the next, since a counter stands in one town. */
function Counter({ trip }: { trip: Trip }): ReactNode {
  const t = useT();
  const may = useMay();
  const [sale, setSale] = useState<CounterSale | null>(null);
  const [{ origin, dest }, setStops] = useState<StretchInput>({});
  const stretch = [findStretch(trip, origin, dest), findStretch(trip, allStops(trip)[trip.stopsPassed]?.city)].find(
    (candidate) => candidate && isYetToBoard(tripBetween(trip, candidate)),
  );
  if (sale) return <SoldTicket sale={sale} trip={trip} onChange={setSale} />;
  if (stretch && may(sellAtCounter))
    return <SaleForm trip={trip} stretch={stretch} onStops={setStops} onSold={setSale} />;
  return (
    <Screen title={t('counter.title')}>
      <Empty icon={Ban} title={t(stretch ? 'errors.forbidden' : 'errors.sales_closed')} />
    </Screen>
  );
}

export function CounterSaleScreen(): ReactNode {
  return <WithManifest>{({ trip }) => <Counter trip={trip} />}</WithManifest>;
}

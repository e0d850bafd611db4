import type { SeatMap } from '@intercity/core/contract/transport/bookings';
import type { Trip } from '@intercity/core/contract/transport/trips';
import { seatPosition } from '@intercity/core/rules/transport/seats';
import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, type ComponentType, type ReactNode, type RefObject } from 'react';
import { View, type ScrollView } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useWallets } from '@/features/sales';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useUserIfAny } from '@/lib/session/user';
import { readTravellers } from '../search/trip-search';
import { SEAT_ROW_HEIGHT, SeatGrid } from '../seats/SeatGrid';
import { SeatLegend } from '../seats/SeatLegend';
import type { SeatLook } from '../seats/SeatShape';
import { DelayNotice } from './DelayNotice';
import { ForeignNumberNotice } from './ForeignNumberNotice';
import { useTrip } from './queries';
import { useSeatSelection, type SeatSelection, type SeatWish } from './seat-selection';
import { SeatMapFooter, type FooterSlot } from './SeatMapFooter';

export interface SeatMapSlots extends FooterSlot {
  /** Above the seats: how this trip sits with the traveller's other bookings. */
  Notice: ComponentType<{ trip: Trip; wish: SeatWish }>;
}

const ignore = (): void => undefined;

function lookOf({ code, state, mine }: SeatMap['seats'][number], chosen: string[]): SeatLook {
  if (chosen.includes(code)) return 'chosen';
  if (!mine) return state;
  return state === 'taken' ? 'owned' : 'free';
}

interface CabinProps {
  map: SeatMap;
  partySize: number;
  selection: SeatSelection;
  scroller: RefObject<ScrollView | null>;
}

function Cabin({ map, partySize, selection, scroller }: CabinProps): ReactNode {
  const t = useT();
  const { chosen, suggested, checkoutBeingPaid, select, toggle, whenHeld } = selection;
  const isVisitor = useUserIfAny() === null;
  const canChoose = useOnline() && !checkoutBeingPaid;
  const gridTop = useRef(0);
  const looks = new Map(map.seats.map((seat) => [seat.code, lookOf(seat, chosen)]));
  const available = [...looks.values()].filter((look) => look === 'free' || look === 'chosen').length;
  const ownsSeats = [...looks.values()].includes('owned');

  const showSuggested = (): void => {
    const row = Math.min(...suggested.map((seat) => seatPosition(seat).row));
    scroller.current?.scrollTo({ y: gridTop.current + (row - 1) * SEAT_ROW_HEIGHT });
  };
  const takeSuggested = (): void => {
    select(suggested);
    // A closing sign-in sheet gives the focus back to this button, which would scroll the seats away again.
    if (isVisitor) void whenHeld(suggested).then((held) => held && showSuggested());
    else showSuggested();
  };
  return (
    <>
      {available < partySize && <Banner tone="warning" message={t('booking.seatsLeft', { count: available })} />}
      {suggested.length > 0 && (partySize > 1 || suggested.some((seat) => map.usedElsewhere.includes(seat))) && (
        <Button
          small
          variant="secondary"
          icon={Sparkles}
          label={t('booking.together', { count: partySize })}
          disabled={!canChoose}
          onPress={takeSuggested}
        />
      )}
      <SeatLegend looks={ownsSeats ? ['free', 'chosen', 'held', 'taken', 'owned'] : undefined} />
      <View onLayout={({ nativeEvent }) => (gridTop.current = nativeEvent.layout.y)}>
        <SeatGrid
          layout={map.layout}
          lookOf={(code) => looks.get(code) ?? 'taken'}
          onPress={canChoose ? toggle : ignore}
        />
      </View>
    </>
  );
}

function SeatPicker({ wish, Notice, onHeld }: SeatMapSlots & { wish: SeatWish }): ReactNode {
  const t = useT();
  const format = useFormat();
  const tripQuery = useTrip(wish);
  const selection = useSeatSelection(wish);
  const scroller = useRef<ScrollView>(null);
  // Loaded while the traveller chooses, so that the checkout opens complete.
  useWallets();
  const trip = tripQuery.data;
  return (
    <Screen
      compact
      scrollRef={scroller}
      title={trip ? format.route(trip.originCity, trip.destCity) : t('booking.pickSeat')}
      subtitle={
        trip &&
        `${format.day(trip.departAt)} · ${format.timeRange(trip.departAt, trip.arriveAt)} · ${format.company(trip.carrier)}`
      }
      footer={trip && <SeatMapFooter trip={trip} wish={wish} selection={selection} onHeld={onHeld} />}
    >
      <QueryView query={tripQuery}>
        {(loaded) => (
          <>
            <Notice trip={loaded} wish={wish} />
            <DelayNotice trip={loaded} />
            {!wish.replaces && <ForeignNumberNotice trip={loaded} />}
            <QueryView query={selection.map}>
              {(map) => <Cabin map={map} partySize={wish.pax} selection={selection} scroller={scroller} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function SeatMapScreen(slots: SeatMapSlots): ReactNode {
  const params = useLocalSearchParams<{ id: string } & Record<string, string>>();
  const wish = { tripId: params.id, ...readTravellers(params) };
  return <SeatPicker key={JSON.stringify(wish)} wish={wish} {...slots} />;
}

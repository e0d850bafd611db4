import type { SeatMap } from '@intercity/core/contract/transport/bookings';
import { listWallets } from '@intercity/core/contract/sales/payments';
import { getTrip } from '@intercity/core/contract/transport/trips';
import { bestSeatsTogether } from '@intercity/core/rules/transport/best-seats';
import { MAX_SEATS_PER_BOOKING } from '@intercity/core/rules/transport/seats';
import { useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SeatGrid } from '../seats/SeatGrid';
import { SeatLegend } from '../seats/SeatLegend';
import type { SeatLook } from '../seats/SeatShape';
import { useApiQuery } from '@/lib/api/hooks';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/online';
import { ForeignNumberNotice } from './ForeignNumberNotice';
import { useSeatSelection, type SeatSelection } from './seat-selection';
import { SeatMapFooter } from './SeatMapFooter';

const ignore = (): void => undefined;

function lookOf({ code, state, mine }: SeatMap['seats'][number], chosen: string[]): SeatLook {
  if (chosen.includes(code)) return 'chosen';
  if (!mine) return state;
  return state === 'taken' ? 'owned' : 'free';
}

function Cabin({
  map,
  partySize,
  selection: { chosen, select, toggle },
}: {
  map: SeatMap;
  partySize: number;
  selection: SeatSelection;
}): ReactNode {
  const t = useT();
  const isOnline = useOnline();
  const looks = new Map(map.seats.map((seat) => [seat.code, lookOf(seat, chosen)]));
  const available = [...looks].filter(([, look]) => look === 'free' || look === 'chosen').map(([code]) => code);
  const ownsSeats = [...looks.values()].includes('owned');
  return (
    <>
      {available.length < partySize && (
        <Banner tone="warning" message={t('booking.seatsLeft', { count: available.length })} />
      )}
      {partySize > 1 && available.length >= partySize && (
        <Button
          small
          variant="secondary"
          icon={Sparkles}
          label={t('booking.together', { count: partySize })}
          disabled={!isOnline}
          onPress={() => select(bestSeatsTogether(available, partySize))}
        />
      )}
      <SeatLegend looks={ownsSeats ? ['free', 'chosen', 'held', 'taken', 'owned'] : undefined} />
      <SeatGrid
        layout={map.layout}
        lookOf={(code) => looks.get(code) ?? 'taken'}
        onPress={isOnline ? toggle : ignore}
      />
    </>
  );
}

function SeatPicker({ tripId, partySize }: { tripId: string; partySize: number }): ReactNode {
  const t = useT();
  const format = useFormat();
  const tripQuery = useApiQuery(getTrip, { params: { id: tripId } });
  const selection = useSeatSelection(tripId);
  // Loaded while the traveller chooses, so that the checkout opens complete.
  useApiQuery(listWallets, {});
  const trip = tripQuery.data;
  return (
    <Screen
      title={trip ? format.route(trip.originCity, trip.destCity) : t('booking.pickSeat')}
      subtitle={
        trip &&
        `${format.day(trip.departAt)} · ${format.timeRange(trip.departAt, trip.arriveAt)} · ${trip.carrier.name}`
      }
      footer={trip && <SeatMapFooter trip={trip} selection={selection} />}
    >
      <QueryView query={tripQuery}>
        {(loaded) => (
          <>
            <ForeignNumberNotice trip={loaded} />
            <QueryView query={selection.map}>
              {(map) => <Cabin map={map} partySize={partySize} selection={selection} />}
            </QueryView>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function SeatMapScreen(): ReactNode {
  const { id, pax } = useLocalSearchParams<{ id: string; pax?: string }>();
  const partySize = Math.min(Math.max(Math.trunc(Number(pax)) || 1, 1), MAX_SEATS_PER_BOOKING);
  return <SeatPicker key={id} tripId={id} partySize={partySize} />;
}

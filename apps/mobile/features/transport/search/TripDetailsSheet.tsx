import type { TripOffer } from '@intercity/core/contract/transport/search';
import { dayOf } from '@intercity/core/rules/time';
import { bookingCharges, faresOf } from '@intercity/core/rules/transport/fares';
import { headcountOf } from '@intercity/core/rules/transport/party';
import { expectedDeparture } from '@intercity/core/rules/transport/stops';
import { hasRoom } from '@intercity/core/rules/transport/trip-ranking';
import { sayStops } from '@intercity/core/words/trip-facts';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { KeyValue } from '@/components/KeyValue';
import { Divider, Inline, Stack } from '@/components/Layout';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { useOnline } from '@/lib/api/online';
import { useTripBetween } from './queries';
import { shareTrips } from './share-trips';
import { StopTimeline } from './StopTimeline';
import type { Travellers } from './trip-search';
import { Delay, Features } from './TripFacts';

interface Props {
  trip: TripOffer;
  travellers: Travellers;
  onChoose: () => void;
  onClose: () => void;
}

function PartyFares({ trip, travellers }: Pick<Props, 'trip' | 'travellers'>): ReactNode {
  const t = useT();
  const format = useFormat();
  const [fares, headcount] = [faresOf(trip), headcountOf(travellers)];
  return (
    <Stack gap="xs">
      {bookingCharges(fares, headcount, null).map(({ kind, quantity: count, amountMRU }) => (
        <KeyValue
          key={kind}
          label={t(kind === 'seats' ? 'search.party.adults' : 'search.party.children', { count })}
          value={format.money(amountMRU)}
        />
      ))}
      {headcount.infants > 0 && (
        <KeyValue label={t('search.party.infants', { count: headcount.infants })} value={t('search.trip.free')} />
      )}
      {travellers.pax > 1 && <KeyValue strong label={t('search.details.total')} value={format.money(trip.totalMRU)} />}
      {trip.childPercent < 100 && (
        <Text variant="caption" color="muted">
          {t('search.details.childFare', { fare: format.money(fares.childFareMRU) })}
        </Text>
      )}
    </Stack>
  );
}

/** A trip's stops, and what each of the party pays. */
export function TripDetailsSheet({ trip, travellers, onChoose, onClose }: Props): ReactNode {
  const t = useT();
  const format = useFormat();
  const isOnline = useOnline();
  const itinerary = useTripBetween(trip.id, travellers);
  const { origin = itinerary.data?.originCity, dest = itinerary.data?.destCity } = travellers;
  const date = dayOf(expectedDeparture(trip));
  const fits = hasRoom(trip, travellers.pax);
  const header = (
    <>
      <Text variant="label" color="mutedOnTint">
        {[format.day(date), format.duration(trip.durationMin), sayStops(trip, t)].join(' · ')}
      </Text>
      <Delay trip={trip} />
    </>
  );
  const footer = (
    <Inline>
      {origin && dest && (
        <IconButton
          icon={Share2}
          variant="tint"
          label={t('search.share.trip')}
          onPress={() => void shareTrips({ origin, dest, date }, trip)}
        />
      )}
      <Button
        grow
        label={t(fits ? 'search.trip.choose' : 'search.trip.full')}
        disabled={!isOnline || !fits}
        onPress={() => {
          onClose();
          onChoose();
        }}
      />
    </Inline>
  );
  return (
    <Sheet visible title={format.company(trip.carrier)} header={header} footer={footer} onClose={onClose}>
      <QueryView query={itinerary}>{(between) => <StopTimeline trip={between} />}</QueryView>
      <Features trip={trip} />
      <Divider />
      <PartyFares trip={trip} travellers={travellers} />
    </Sheet>
  );
}

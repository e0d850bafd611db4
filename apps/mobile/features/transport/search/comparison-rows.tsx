import type { ComparedTrip } from '@intercity/core/contract/transport/search';
import { daysApart } from '@intercity/core/rules/time';
import { faresOf } from '@intercity/core/rules/transport/fares';
import { expectedTimes, includesLuggage } from '@intercity/core/rules/transport/offers';
import { bestOn, type Criterion } from '@intercity/core/rules/transport/trip-comparison';
import { sayDelay } from '@intercity/core/words/trip-facts';
import type { ReactNode } from 'react';
import { CellText, type SideBySideRow } from '@/components/SideBySide';
import { space } from '@/components/tokens';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';
import { differenceKey, fareFigure } from './Fare';
import { usePartyName } from './party-name';
import type { Travellers } from './trip-search';
import { StopCount } from './TripFacts';

type Row = SideBySideRow<ComparedTrip>;

export function useComparisonRows(
  trips: readonly ComparedTrip[],
  travellers: Travellers,
  onDetails: (trip: ComparedTrip) => void,
): Row[] {
  const t = useT();
  const format = useFormat();
  const passengers = usePartyName(travellers);
  const { pax, credit } = travellers;
  const no = <CellText note={t('search.compare.no')} />;
  const price = (amount: string): string => (amount === '0' ? t('search.trip.free') : format.money(amount));
  const share = (percent: number | null, count: number): ReactNode =>
    percent === null ? (
      <CellText note={t('search.record.tooFew')} />
    ) : (
      <CellText figure={format.code(t('search.record.percent', { percent }))} note={t('search.trips', { count })} />
    );
  const row = (criterion: Exclude<Criterion, 'total'>, cell: Row['cell']): Row => ({
    label: t(`search.compare.rows.${criterion}`),
    best: bestOn(criterion, trips, pax),
    cell,
  });

  return [
    {
      label: t('search.change.totalFor', { passengers }),
      best: bestOn('total', trips, pax),
      cell: ({ totalMRU }) => (
        <CellText
          figure={`${fareFigure(totalMRU, format, credit)} ${t('common.currency')}`}
          note={credit && t(differenceKey(totalMRU, credit))}
        />
      ),
    },
    row('departure', (trip) => (
      <CellText figure={format.time(expectedTimes(trip)[0])} note={sayDelay(trip, { t, format }) || undefined} />
    )),
    row('arrival', (trip) => {
      const [departAt, arriveAt] = expectedTimes(trip);
      const count = daysApart(departAt, arriveAt);
      return (
        <CellText figure={format.time(arriveAt)} note={count > 0 ? t('search.trip.daysLater', { count }) : undefined} />
      );
    }),
    row('duration', ({ durationMin }) => <CellText figure={format.duration(durationMin)} />),
    row('stops', (trip) => (
      <Touchable
        role="link"
        aria-haspopup="dialog"
        onPress={() => onDetails(trip)}
        style={{ marginVertical: -space.sm }}
      >
        <StopCount trip={trip} />
      </Touchable>
    )),
    {
      label: t('search.compare.rows.departurePoint'),
      cell: ({ departurePoint, departurePointAr }) => (
        <CellText note={format.stopPlace(departurePoint, departurePointAr) || '—'} />
      ),
    },
    row('luggage', (trip) => {
      if (trip.luggageKg) return <CellText figure={t('search.compare.kg', { kg: trip.luggageKg })} />;
      return includesLuggage(trip) ? <CellText words={t('search.compare.yes')} /> : no;
    }),
    row('childFare', (trip) => <CellText figure={price(faresOf(trip).childFareMRU)} />),
    row('pickup', ({ pickupFeeMRU: fee }) => (fee === null ? no : <CellText figure={price(fee)} />)),
    row('rating', ({ carrier: { ratingAvg, ratingCount: count } }) =>
      count > 0 ? (
        <CellText figure={format.number(ratingAvg, 1)} note={t('common.reviews', { count })} />
      ) : (
        <CellText note={t('common.notRated')} />
      ),
    ),
    row('punctuality', ({ record }) => share(record.onTimePercent, record.departures)),
    row('cancellations', ({ record }) => share(record.cancelledPercent, record.trips)),
    {
      label: t('search.filters.groups.vehicleKind'),
      cell: ({ vehicleKind }) => <CellText words={t(`search.vehicles.${vehicleKind}`)} />,
    },
    row('amenities', ({ amenities }) => {
      const names = amenities
        .filter((amenity) => amenity !== 'luggage')
        .map((amenity) => t(`search.features.${amenity}`));
      return names.length > 0 ? <CellText words={names.join('\n')} /> : no;
    }),
    row('seatsLeft', ({ seatsLeft }) => <CellText figure={format.number(seatsLeft)} />),
  ];
}

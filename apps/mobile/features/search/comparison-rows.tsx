import type { ComparedTrip } from '@intercity/core/contract/trip-search';
import type { Criterion } from '@intercity/core/rules/trip-comparison';
import type { ReactNode } from 'react';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { Arrival } from './TripTimes';

export interface ComparisonRow {
  label: string;
  /** Left out where no value is better than another. */
  criterion?: Criterion;
  cell: (trip: ComparedTrip) => ReactNode;
}

function value(text: string, note?: string, variant: 'strong' | 'label' = 'strong'): ReactNode {
  return (
    <>
      <Text variant={variant} weight="semibold" align="center">
        {text}
      </Text>
      {Boolean(note) && remark(note)}
    </>
  );
}

function remark(text?: string): ReactNode {
  return (
    <Text key={text} variant="caption" color="mutedOnTint" align="center">
      {text}
    </Text>
  );
}

export function useComparisonRows(pax: number): ComparisonRow[] {
  const t = useT();
  const format = useFormat();
  const words = (text: string, note?: string): ReactNode => value(text, note, 'label');
  const no = remark(t('search.compare.no'));
  const share = (percent: number | null, count: number): ReactNode =>
    percent === null
      ? remark(t('search.record.tooFew'))
      : value(format.code(t('search.record.percent', { percent })), t('search.trips', { count }));
  const row = (criterion: Exclude<Criterion, 'total'>, cell: ComparisonRow['cell']): ComparisonRow => ({
    label: t(`search.compare.rows.${criterion}`),
    criterion,
    cell,
  });

  return [
    {
      label: t('search.change.totalFor', { passengers: t('common.passengers', { count: pax }) }),
      criterion: 'total',
      cell: ({ totalMRU }) => value(format.money(totalMRU)),
    },
    row('departure', ({ departAt }) => value(format.time(departAt))),
    row('arrival', ({ departAt, arriveAt }) => <Arrival variant="strong" departAt={departAt} arriveAt={arriveAt} />),
    row('duration', ({ durationMin }) => value(format.duration(durationMin))),
    row('rating', ({ carrier: { ratingAvg, ratingCount: count } }) =>
      count > 0 ? value(format.number(ratingAvg, 1), t('common.reviews', { count })) : remark(t('common.notRated')),
    ),
    row('punctuality', ({ record }) => share(record.onTimePercent, record.departures)),
    row('cancellations', ({ record }) => share(record.cancelledPercent, record.trips)),
    {
      label: t('search.filters.groups.vehicleKind'),
      cell: ({ vehicleKind }) => words(t(`search.vehicles.${vehicleKind}`)),
    },
    row('amenities', ({ amenities }) => {
      const names = amenities
        .filter((amenity) => amenity !== 'luggage')
        .map((amenity) => t(`search.features.${amenity}`));
      return names.length > 0 ? words(names.join('\n')) : no;
    }),
    row('luggage', ({ amenities }) => (amenities.includes('luggage') ? words(t('search.compare.yes')) : no)),
    row('pickup', ({ pickupFeeMRU: fee }) =>
      fee === null ? no : words(fee === '0' ? t('search.trip.free') : format.money(fee)),
    ),
    row('seatsLeft', ({ seatsLeft }) => value(format.number(seatsLeft))),
    { label: t('search.compare.rows.departurePoint'), cell: ({ departurePoint }) => remark(departurePoint || '—') },
  ];
}

import type { ComparedTrip } from '@intercity/core/contract/transport/search';
import type { Amount } from '@intercity/core/rules/money';
import type { Criterion } from '@intercity/core/rules/transport/trip-comparison';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { useFormat } from '@/lib/format';
import { useT } from '@/lib/i18n/language';
import { fareFigure } from './Fare';
import { Arrival } from './TripTimes';

export interface ComparisonRow {
  label: string;
  /** Left out where no value is better than another. */
  criterion?: Criterion;
  cell: (trip: ComparedTrip) => ReactNode;
}

/** Past this, a long word no longer fits a third of a narrow phone. */
const LARGEST_WORD_SCALE = 1.1;

function remark(text: string): ReactNode {
  return (
    <Text variant="caption" color="mutedOnTint" align="center" style={styles.text}>
      {text}
    </Text>
  );
}

function value(text: string, note?: string): ReactNode {
  return (
    <>
      <Text variant="strong" align="center" style={styles.text}>
        {text}
      </Text>
      {note !== undefined && remark(note)}
    </>
  );
}

function words(text: string): ReactNode {
  return (
    <Text variant="label" weight="semibold" align="center" maxFontSizeMultiplier={LARGEST_WORD_SCALE}>
      {text}
    </Text>
  );
}

export function useComparisonRows(pax: number): ComparisonRow[] {
  const t = useT();
  const format = useFormat();
  // With an ordinary space, so that the currency can go to the next line.
  const price = (amount: Amount): ReactNode => value(`${fareFigure(amount, format)} ${t('common.currency')}`);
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
      cell: ({ totalMRU }) => price(totalMRU),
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
      fee === null ? no : fee === '0' ? words(t('search.trip.free')) : price(fee),
    ),
    row('seatsLeft', ({ seatsLeft }) => value(format.number(seatsLeft))),
    { label: t('search.compare.rows.departurePoint'), cell: ({ departurePoint }) => remark(departurePoint || '—') },
  ];
}

const styles = StyleSheet.create({ text: { alignSelf: 'stretch' } });

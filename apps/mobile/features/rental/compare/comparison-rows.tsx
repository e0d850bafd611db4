import { INSURANCES, type Terms } from '@intercity/core/contract/rental/terms';
import { UNLIMITED_KM } from '@intercity/core/rules/rental/terms';
import { trustedRating, winners } from '@intercity/core/rules/ranking';
import { outingTo, type Outing } from '@intercity/core/rules/rental/destination';
import { lengthPercent } from '@intercity/core/rules/rental/price';
import { rentalDays } from '@intercity/core/rules/rental/rental';
import type { ComponentProps } from 'react';
import { CellText, type SideBySideRow } from '@/components/SideBySide';
import type { Format } from '@/lib/i18n/format';
import type { Translate } from '@/lib/i18n/language';
import { kilometres, SHOWN_TERMS, termWords, type ShownTerm } from '../terms/term-words';
import { priceOf, type Choice, type Wish } from '../vehicle/choice';

export type Compared = Choice & { id: string };
type Cell = ComponentProps<typeof CellText>;
/** Lower is better. A value that is not known has none, and never wins. */
type Cost = number | undefined;

const TERM_COSTS: Record<ShownTerm, (terms: Required<Terms>) => number> = {
  outOfTown: ({ outOfTown }) => Number(!outOfTown),
  offRoad: ({ offRoad }) => Number(!offRoad),
  kmPerDay: ({ kmPerDay }) => (kmPerDay === UNLIMITED_KM ? 0 : 1 / kmPerDay),
  fuelPolicy: ({ fuelPolicy }) => Number(fuelPolicy !== 'included'),
  insurance: ({ insurance }) => INSURANCES.indexOf(insurance),
  minAge: ({ minAge }) => minAge,
};

function extraKmCost(outing: Outing | null, { kmPerDay }: Terms): Cost {
  if (outing?.isAllowed === false || kmPerDay === undefined || outing?.likelyExtra?.amountMRU === null)
    return undefined;
  return Number(outing?.likelyExtra?.amountMRU ?? 0);
}

export function comparisonRows(all: Compared[], wish: Wish, t: Translate, format: Format): SideBySideRow<Compared>[] {
  const days = rentalDays(wish.period);
  const notStated = { note: t('rental.terms.notStated') };
  const row = (
    label: string,
    cell: (each: Compared) => Cell,
    cost?: (each: Compared) => Cost,
  ): SideBySideRow<Compared> => {
    const known = all.filter((each) => cost?.(each) !== undefined);
    const best = winners(known, (first, second) => Number(cost?.(first)) - Number(cost?.(second)));
    return { label, cell: (each) => <CellText {...cell(each)} />, best: best.map(({ id }) => id) };
  };

  const total = (each: Compared): Cell => {
    const percent = lengthPercent(each.vehicle, days);
    return {
      figure: format.money(priceOf(each).totalMRU),
      note: percent > 0 ? t('rental.discount.included', { percent }) : undefined,
    };
  };
  const outingOf = ({ vehicle }: Compared): Outing | null => outingTo(wish.destination, vehicle, days);
  const extraKm = (each: Compared): Cell => {
    const outing = outingOf(each);
    if (outing?.isAllowed === false) return { words: t('rental.filters.outOfTown.false') };
    const cost = extraKmCost(outing, each.vehicle.terms);
    const km = outing?.likelyExtra ? kilometres(outing.likelyExtra.quantity, t, format) : undefined;
    return cost === undefined ? { words: km, ...notStated } : { figure: format.money(cost), note: km };
  };
  const rating = ({ vehicle: { ratingAvg, ratingCount: count } }: Compared): Cell =>
    count > 0
      ? { figure: format.number(ratingAvg, 1), note: t('common.reviews', { count }) }
      : { note: t('common.notRated') };

  return [
    row(t('rental.totalFor', { days: t('common.days', { count: days }) }), total, (each) =>
      Number(priceOf(each).totalMRU),
    ),
    ...(wish.destination
      ? [
          row(t('rental.compare.extraKm', { town: format.town(wish.destination) }), extraKm, (each) =>
            extraKmCost(outingOf(each), each.vehicle.terms),
          ),
        ]
      : []),
    row(
      t('rental.compare.deposit'),
      ({ vehicle }) => ({ figure: format.money(vehicle.depositMRU) }),
      ({ vehicle }) => Number(vehicle.depositMRU),
    ),
    row(t('rental.filters.name.withDriver'), ({ withDriver }) => ({
      words: t(withDriver ? 'rental.withDriver' : 'rental.withoutDriver'),
    })),
    ...SHOWN_TERMS.map((name) =>
      row(
        t(`rental.terms.name.${name}`),
        ({ vehicle }) => termWords(name, vehicle.terms, t, format) ?? notStated,
        ({ vehicle: { terms } }) =>
          terms[name] === undefined ? undefined : TERM_COSTS[name](terms as Required<Terms>),
      ),
    ),
    row(t('common.rating'), rating, ({ vehicle }) => -trustedRating(vehicle)),
    row(t('rental.filters.name.minSeats'), ({ vehicle }) => ({
      figure: String(vehicle.seats),
      note: t(`rental.type.${vehicle.type}`),
    })),
    row(
      t('rental.filters.name.minYear'),
      ({ vehicle }) => ({ figure: String(vehicle.year) }),
      ({ vehicle }) => -vehicle.year,
    ),
    row(t('rental.filters.name.transmission'), ({ vehicle }) => ({
      words: t(`rental.transmission.${vehicle.transmission}`),
      note: t(`rental.fuel.${vehicle.fuel}`),
    })),
    row(t('rental.filters.name.agency'), ({ vehicle }) => ({
      words: format.company(vehicle.agency),
      note: t(vehicle.instantBooking ? 'rental.instant' : 'rental.filters.onRequest'),
    })),
  ];
}

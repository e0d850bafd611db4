import type { DayRange, Money, Takings } from '../../contract/sales/money';
import { subtractAmount, sumAmounts, type Amount } from '../money';
import { daysApart, plusDays } from '../time';

/** What was sold and stayed sold, before commission. */
export function netTakings({ walletMRU, refundsMRU, cashMRU }: Takings): Amount {
  return subtractAmount(sumAmounts([walletMRU, cashMRU]), refundsMRU);
}

export interface Bar extends DayRange {
  takingsMRU: Amount;
  filled: number;
  offered: number;
}

/** A bar for each day of a period, or for each run of days where there would be more than `most`. */
export function barsOf({ days, seats }: Pick<Money, 'days' | 'seats'>, period: DayRange, most: number): Bar[] {
  const length = daysApart(period.from, period.to) + 1;
  const step = Math.ceil(length / most);
  return Array.from({ length: Math.ceil(length / step) }, (_, index) => {
    const from = plusDays(period.from, index * step);
    const to = plusDays(period.from, Math.min((index + 1) * step, length) - 1);
    const isWithin = ({ day }: { day: string }): boolean => day >= from && day <= to;
    const count = (what: 'filled' | 'offered'): number =>
      seats.filter(isWithin).reduce((sum, day) => sum + day[what], 0);
    const takingsMRU = sumAmounts(days.filter(isWithin).map(netTakings));
    return { from, to, takingsMRU, filled: count('filled'), offered: count('offered') };
  });
}

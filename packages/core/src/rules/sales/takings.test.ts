import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plusDays } from '../time';
import { barsOf } from './takings';

const START = '2027-02-20';
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

it('the bars of any period cover each day once, and add up to its takings and seats', () => {
  const dailySales = fc.array(fc.nat(9000), { minLength: 1, maxLength: 400, size: 'max' });
  const property = fc.property(dailySales, (sales) => {
    const period = { from: START, to: plusDays(START, sales.length - 1) };
    const days = sales.map((sold, index) => ({
      day: plusDays(START, index),
      walletMRU: String(sold),
      cashMRU: '30',
      refundsMRU: '50',
      commissionMRU: '7',
    }));
    const bars = barsOf({ days, seats: days.map(({ day }) => ({ day, filled: 1, offered: 2 })) }, period, 31);

    expect(bars.length).toBeLessThanOrEqual(31);
    if (sales.length <= 31) expect(bars).toHaveLength(sales.length);
    expect([...bars.map(({ from }) => from), plusDays(period.to, 1)]).toEqual([
      START,
      ...bars.map(({ to }) => plusDays(to, 1)),
    ]);
    expect(sum(bars.map(({ takingsMRU }) => Number(takingsMRU)))).toBe(sum(sales) - 20 * sales.length);
    expect(sum(bars.map(({ filled }) => filled))).toBe(sales.length);
  });
  fc.assert(property, { seed: 2027 });
});

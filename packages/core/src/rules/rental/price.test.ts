import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sumAmounts } from '../money';
import { plusMinutes } from '../time';
import { outingTo } from './destination';
import { extensionCharges, rentalCharges } from './price';

const start = '2027-03-01T09:00:00.000Z';
const hour = (count: number) => plusMinutes(start, count * 60);
const totalOf = (lines) => Number(sumAmounts(lines.map(({ amountMRU }) => amountMRU)));
const rate = fc.integer({ min: 100, max: 2_000_000 }).map((hundredths) => String(hundredths / 100));
const vehicles = fc.record({
  dayRateMRU: rate,
  driverDayRateMRU: rate,
  weekPercent: fc.nat(90),
  monthPercent: fc.nat(90),
});
const ends = fc
  .uniqueArray(fc.integer({ min: 1, max: 45 * 24 }), { minLength: 2, maxLength: 5 })
  .map((hours) => hours.map(hour).sort());

it('a rental with its extensions costs what the dearest of its periods would have cost, and no extension pays money back', () => {
  fc.assert(
    fc.property(vehicles, fc.boolean(), ends, (vehicle, withDriver, [first, ...later]) => {
      const atOnce = (end) => rentalCharges(vehicle, { start, end }, withDriver);
      const rental = { vehicle, withDriver, start, end: first, lines: atOnce(first), extensions: [] };
      for (const end of later) {
        const lines = extensionCharges(rental, end);
        expect(totalOf(lines)).toBeGreaterThanOrEqual(0);
        Object.assign(rental, { end, extensions: [...rental.extensions, { lines, moneyState: 'paid' }] });
      }
      const charged = totalOf([rental, ...rental.extensions].flatMap(({ lines }) => lines));
      expect(charged).toBe(Math.max(...[first, ...later].map((end) => totalOf(atOnce(end)))));
    }),
    { seed: 18, numRuns: 500 },
  );
});

it('an added day at a rate with decimals shows no discount that the agency never gave', () => {
  const vehicle = { dayRateMRU: '1200.5', driverDayRateMRU: '0', weekPercent: 0, monthPercent: 0 };
  const bought = { vehicle, withDriver: false, start, end: hour(24), extensions: [] };
  expect(extensionCharges({ ...bought, lines: rentalCharges(vehicle, bought, false) }, hour(48))).toMatchObject([
    { kind: 'days', amountMRU: '1200' },
  ]);
});

it('a destination gives the road there and back, and prices the kilometres beyond those included', () => {
  const outing = outingTo('atar', { city: 'nouakchott', terms: { kmPerDay: 200, extraKmMRU: '10' } }, 3);
  expect(outing.km).toBeGreaterThan(850);
  expect(outing).toMatchObject({
    isAllowed: undefined,
    likelyExtra: { quantity: outing.km - 600, amountMRU: String((outing.km - 600) * 10) },
  });
  expect(outingTo('atar', { city: 'atar', terms: {} }, 3)).toBeNull();
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pointsEarned, pointsKept } from './loyalty';
import { bookingCharges, priceOrder } from './pricing';

const cents = fc.integer({ min: 100, max: 5_000_000 });
const inOuguiya = (hundredths: number) => (hundredths / 100).toFixed(2);

it.each([
  ['acceptance 10: 300 points take 150 MRU off 500', 300, { discountMRU: '150', pointsUsed: 300, totalMRU: '350' }],
  ['1,000 points stop at the cap', 1000, { discountMRU: '150', pointsUsed: 300, totalMRU: '350' }],
  ['an odd point is kept', 7, { discountMRU: '3', pointsUsed: 6, totalMRU: '497' }],
  ['a balance below zero buys nothing', -40, { discountMRU: '0', pointsUsed: 0, totalMRU: '500' }],
])('%s', (_outcome, points, price) => {
  expect(priceOrder(bookingCharges('500', 1, null), points)).toMatchObject(price);
});

it('a total is its whole lines, less the largest discount that the points and the cap allow', () => {
  fc.assert(
    fc.property(
      cents,
      fc.integer({ min: 1, max: 9 }),
      fc.option(cents),
      fc.nat(100_000),
      (fare, seats, fee, points) => {
        const price = priceOrder(bookingCharges(inOuguiya(fare), seats, fee === null ? null : inOuguiya(fee)), points);
        const subtotal = Math.floor((fare * seats + 50) / 100) + Math.floor(((fee ?? 0) + 50) / 100);
        const isAllowed = (discount) => 2 * discount <= points && 10 * discount <= 3 * subtotal;
        const discount = Number(price.discountMRU);
        expect([isAllowed(discount), isAllowed(discount + 1), price.pointsUsed]).toEqual([true, false, 2 * discount]);
        expect(Number(price.totalMRU)).toBe(subtotal - discount);
        expect(price.lines.reduce((sum, line) => sum + Number(line.amountMRU), 0)).toBe(subtotal - discount);
      },
    ),
  );
});

it('points kept fall from all to none as a payment is refunded', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 500_000 }), fc.nat(), fc.nat(), (paid, first, second) => {
      const refunds = [0, first % paid, second % paid, paid].sort((a, b) => a - b);
      const kept = refunds.map((refund) => pointsKept(String(paid), String(refund)));
      expect(kept).toEqual([...kept].sort((a, b) => b - a));
      expect([kept[0], pointsEarned(String(paid)), kept[3]]).toEqual([
        Math.floor(paid / 100),
        Math.floor(paid / 100),
        0,
      ]);
    }),
  );
});

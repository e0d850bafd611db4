import fc from 'fast-check';
import { expect, it } from 'vitest';
import { spreadAmount } from '../money';
import { priceLine, priceOrder } from './pricing';

const cents = fc.integer({ min: 100, max: 5_000_000 });
const inOuguiya = (hundredths: number) => (hundredths / 100).toFixed(2);

it.each([
  ['acceptance 10: 300 points take 150 MRU off 500', 300, { discountMRU: '150', pointsUsed: 300, totalMRU: '350' }],
  ['1,000 points stop at the cap', 1000, { discountMRU: '150', pointsUsed: 300, totalMRU: '350' }],
  ['an odd point is kept', 7, { discountMRU: '3', pointsUsed: 6, totalMRU: '497' }],
  ['a balance below zero buys nothing', -40, { discountMRU: '0', pointsUsed: 0, totalMRU: '500' }],
])('%s', (_outcome, points, price) => {
  expect(priceOrder([priceLine('seats', '500', 1)], points)).toMatchObject(price);
});

it('a total is its whole lines, less the largest discount that the points and the cap allow', () => {
  fc.assert(
    fc.property(
      cents,
      fc.integer({ min: 1, max: 9 }),
      fc.option(cents),
      fc.nat(100_000),
      (fare, seats, fee, points) => {
        const price = priceOrder(
          [priceLine('seats', inOuguiya(fare), seats), priceLine('pickup', inOuguiya(fee ?? 0), 1)],
          points,
        );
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

it('shares are whole, add up, and are each within an ouguiya of their proportion', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1, maxLength: 9 });
  fc.assert(
    fc.property(fc.nat(100_000), weights, (amount, parts) => {
      const shares = spreadAmount(String(amount), parts.map(String)).map(Number);
      const whole = parts.reduce((sum, part) => sum + part);
      expect(shares.reduce((sum, share) => sum + share)).toBe(amount);
      for (const [index, share] of shares.entries()) {
        const exact = (amount * parts[index]) / whole;
        expect([Math.floor(exact), Math.ceil(exact)]).toContain(share);
      }
    }),
  );
});

import type { PriceLine } from '../../contract/sales/orders';
import { loyaltyDiscount, pointsFor } from './loyalty';
import { lineAmount, sumAmounts, type Amount } from '../money';

export interface Price {
  lines: PriceLine[];
  discountMRU: Amount;
  pointsUsed: number;
  totalMRU: Amount;
}

export function priceLine(kind: PriceLine['kind'], unitMRU: Amount, quantity: number): PriceLine {
  return { kind, quantity, unitMRU, amountMRU: lineAmount(unitMRU, quantity) };
}

export function sumLines(lines: readonly PriceLine[]): Amount {
  return sumAmounts(lines.map((line) => line.amountMRU));
}

/** An order's lines, without the loyalty discount. */
export function chargesOf({ lines }: Pick<Price, 'lines'>): PriceLine[] {
  return lines.filter(({ kind }) => kind !== 'discount');
}

export function discountedPrice(charges: readonly PriceLine[], discountMRU: Amount): Price {
  const pointsUsed = pointsFor(discountMRU);
  const lines = pointsUsed > 0 ? [...charges, priceLine('discount', `-${discountMRU}`, 1)] : [...charges];
  return { lines, discountMRU, pointsUsed, totalMRU: sumLines(lines) };
}

/** Totals any order's charges, with a discount line for the points on offer. */
export function priceOrder(charges: readonly PriceLine[], points: number): Price {
  return discountedPrice(charges, loyaltyDiscount(points, sumLines(charges)));
}

import type { PriceLine } from '../../contract/sales/orders';
import { loyaltyDiscount } from './loyalty';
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

export function bookingCharges(fareMRU: Amount, seatCount: number, pickupFeeMRU: Amount | null): PriceLine[] {
  const seats = priceLine('seats', fareMRU, seatCount);
  return pickupFeeMRU === null ? [seats] : [seats, priceLine('pickup', pickupFeeMRU, 1)];
}

/** Totals any order's charges, with a discount line for the points on offer. */
export function priceOrder(charges: readonly PriceLine[], points: number): Price {
  const total = (lines: readonly PriceLine[]): Amount => sumAmounts(lines.map((line) => line.amountMRU));
  const { discountMRU, pointsUsed } = loyaltyDiscount(points, total(charges));
  const lines = pointsUsed > 0 ? [...charges, priceLine('discount', `-${discountMRU}`, 1)] : [...charges];
  return { lines, discountMRU, pointsUsed, totalMRU: total(lines) };
}

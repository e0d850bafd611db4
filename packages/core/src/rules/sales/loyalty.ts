import Big from 'big.js';
import type { Amount } from '../money';

const POINTS_PER_OUGUIYA_OFF = 2;
export const OUGUIYA_PER_POINT_EARNED = 100;
export const DISCOUNT_CAP = '0.3';

const floor = (value: Big): number => value.round(0, Big.roundDown).toNumber();

/** What a balance would take off a large enough order. */
export function pointsWorth(points: number): Amount {
  return String(Math.floor(Math.max(points, 0) / POINTS_PER_OUGUIYA_OFF));
}

export function loyaltyDiscount(points: number, subtotal: Amount): Amount {
  return String(Math.min(Number(pointsWorth(points)), floor(new Big(subtotal).times(DISCOUNT_CAP))));
}

/** What a discount costs. */
export function pointsFor(discountMRU: Amount): number {
  return Number(discountMRU) * POINTS_PER_OUGUIYA_OFF;
}

export function pointsEarned(keptMRU: Amount): number {
  return Math.max(0, floor(new Big(keptMRU).div(OUGUIYA_PER_POINT_EARNED)));
}

import Big from 'big.js';
import type { Amount } from '../money';

const POINTS_PER_OUGUIYA_OFF = 2;
const OUGUIYA_PER_POINT_EARNED = 100;
const DISCOUNT_CAP = '0.3';

const floor = (value: Big): number => value.round(0, Big.roundDown).toNumber();

/** What a balance would take off a large enough order. */
export function pointsWorth(points: number): Amount {
  return String(Math.floor(Math.max(points, 0) / POINTS_PER_OUGUIYA_OFF));
}

export function loyaltyDiscount(points: number, subtotal: Amount): { discountMRU: Amount; pointsUsed: number } {
  const discount = Math.min(Number(pointsWorth(points)), floor(new Big(subtotal).times(DISCOUNT_CAP)));
  return { discountMRU: String(discount), pointsUsed: discount * POINTS_PER_OUGUIYA_OFF };
}

export function pointsEarned(paid: Amount): number {
  return floor(new Big(paid).div(OUGUIYA_PER_POINT_EARNED));
}

/** The points that a payment still earns once part of it has been refunded. */
export function pointsKept(paid: Amount, refunded: Amount): number {
  return floor(new Big(paid).minus(refunded).times(pointsEarned(paid)).div(paid));
}

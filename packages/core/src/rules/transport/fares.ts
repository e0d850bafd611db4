import type { PriceLine } from '../../contract/sales';
import type { PassengerKind } from '../../contract/transport/bookings';
import type { Trip } from '../../contract/transport/trips';
import { excessOf, leastAmount, lineAmount, percentOf, spreadAmount, sumAmounts, type Amount } from '../money';
import { pointsFor, priceLine } from '../sales';

export interface Fares {
  adultFareMRU: Amount;
  childFareMRU: Amount;
}

export function faresOf({ fareMRU, childPercent }: Pick<Trip, 'fareMRU' | 'childPercent'>): Fares {
  return { adultFareMRU: fareMRU, childFareMRU: percentOf(fareMRU, childPercent) };
}

/** Each passenger's share of the line of their kind, in whole ouguiya that add up to it. */
export function ticketFares(fares: Fares, kind: PassengerKind, count: number): Amount[] {
  const line = lineAmount(kind === 'child' ? fares.childFareMRU : fares.adultFareMRU, count);
  return spreadAmount(
    line,
    Array.from({ length: count }, () => '1'),
  );
}

export function bookingCharges(
  fares: Fares,
  { adults, children }: { adults: number; children: number },
  pickupFeeMRU: Amount | null,
): PriceLine[] {
  return [
    priceLine('seats', fares.adultFareMRU, adults),
    priceLine('child_seats', fares.childFareMRU, children),
    priceLine('pickup', pickupFeeMRU ?? '0', Number(pickupFeeMRU !== null)),
  ].filter(({ quantity }) => quantity > 0);
}

/** What some of a booking's passengers paid, in money and in points. `mostMRU` is what is left of the booking's money. */
export function paidFor(
  passengers: readonly { fareMRU: Amount; discountMRU: Amount }[],
  mostMRU: Amount,
): { amountMRU: Amount; points: number } {
  const discount = sumAmounts(passengers.map(({ discountMRU }) => discountMRU));
  const paid = excessOf(sumAmounts(passengers.map(({ fareMRU }) => fareMRU)), discount);
  return { amountMRU: leastAmount(paid, mostMRU), points: pointsFor(discount) };
}

import type { Vehicle } from '../../contract/rental/vehicles';
import type { Order, PriceLine } from '../../contract/sales';
import { excessOf, subtractAmount } from '../money';
import { chargesOf, priceLine, sumLines } from '../sales';
import type { Instant } from '../time';
import { rentalDays, type Period } from './rental';

export const WEEK_DAYS = 7;
export const MONTH_DAYS = 30;

export type Priced = Pick<Vehicle, 'dayRateMRU' | 'driverDayRateMRU' | 'weekPercent' | 'monthPercent'>;
type Discounts = Pick<Vehicle, 'weekPercent' | 'monthPercent'>;

/** In hundredths of an ouguiya: whole numbers are exact, and quick enough to price a town for each search. */
export interface Rates extends Discounts {
  day: number;
  driver: number;
}

const fromHundredths = (hundredths: number): number => Math.round(hundredths / 100);

export function ratesOf({ dayRateMRU, driverDayRateMRU, weekPercent, monthPercent }: Priced): Rates {
  return { day: Number(`${dayRateMRU}e2`), driver: Number(`${driverDayRateMRU}e2`), weekPercent, monthPercent };
}

/** The shortest rental that gets the same discount as one of so many days. */
export function lengthBand(days: number): number {
  return days >= MONTH_DAYS ? MONTH_DAYS : days >= WEEK_DAYS ? WEEK_DAYS : 1;
}

export function lengthPercent({ weekPercent, monthPercent }: Discounts, days: number): number {
  return Math.max(days >= WEEK_DAYS ? weekPercent : 0, days >= MONTH_DAYS ? monthPercent : 0);
}

/** Before any points. Each line is rounded, and the discount is off the vehicle's days and never off the driver's. */
export function rentalTotal(rates: Rates, days: number, withDriver: boolean): number {
  const vehicle = fromHundredths(rates.day * days);
  const discount = fromHundredths(vehicle * lengthPercent(rates, days));
  return vehicle - discount + (withDriver ? fromHundredths(rates.driver * days) : 0);
}

/** What a card shows and the price filter compares. */
export function pricePerDay(rates: Rates, days: number, withDriver: boolean): number {
  return fromHundredths((rates.day * (100 - lengthPercent(rates, days))) / 100 + (withDriver ? rates.driver : 0));
}

/** The days after the first `daysBought` at the full rates, and the discount that brings them to what is left to charge. */
function linesOf(vehicle: Priced, days: number, withDriver: boolean, daysBought = 0, chargedMRU = '0'): PriceLine[] {
  const addedDays = (kind: 'days' | 'driver', rate: string): PriceLine => {
    const [all, bought] = [priceLine(kind, rate, days), priceLine(kind, rate, daysBought)];
    return { ...all, quantity: days - daysBought, amountMRU: subtractAmount(all.amountMRU, bought.amountMRU) };
  };
  const lines = [
    addedDays('days', vehicle.dayRateMRU),
    ...(withDriver ? [addedDays('driver', vehicle.driverDayRateMRU)] : []),
  ];
  const totalMRU = excessOf(String(rentalTotal(ratesOf(vehicle), days, withDriver)), chargedMRU);
  const discountMRU = excessOf(sumLines(lines), totalMRU);
  return discountMRU === '0' ? lines : [...lines, priceLine('length_discount', `-${discountMRU}`, 1)];
}

export function rentalCharges(vehicle: Priced, period: Period, withDriver: boolean): PriceLine[] {
  return linesOf(vehicle, rentalDays(period), withDriver);
}

interface Bought extends Period, Pick<Order, 'lines'> {
  vehicle: Priced;
  withDriver: boolean;
  extensions: readonly Pick<Order, 'lines' | 'moneyState'>[];
}

/** The whole new period less all that was charged so far, and nothing where a discount makes the longer one cheaper. */
export function extensionCharges(rental: Bought, end: Instant): PriceLine[] {
  const paid = [rental, ...rental.extensions.filter(({ moneyState }) => moneyState === 'paid')];
  const days = rentalDays({ start: rental.start, end });
  return linesOf(rental.vehicle, days, rental.withDriver, rentalDays(rental), sumLines(paid.flatMap(chargesOf)));
}

import type { Extra, Reading } from '../../contract/rental/handover';
import type { Rental } from '../../contract/rental/rentals';
import type { Terms } from '../../contract/rental/terms';
import { lineAmount, shareOf, sumAmounts, type Amount } from '../money';
import { MINUTES_PER_HOUR, minutesBetween } from '../time';
import { ratesOf, rentalTotal, type Priced } from './price';
import { rentalDays } from './rental';
import { FULL_TANK, includedKm } from './terms';

const HOURS_PER_DAY = 24;

type Gauges = Pick<Reading, 'at' | 'odometerKm' | 'fuelEighths'>;
type Hired = Priced & { terms: Terms };
type Hire = Pick<Rental, 'start' | 'end' | 'withDriver'> & { vehicle: Hired };

function extra(kind: Extra['kind'], quantity: number, unitMRU: Amount | null = null): Extra | null {
  return quantity > 0 ? { kind, quantity, unitMRU, amountMRU: unitMRU && lineAmount(unitMRU, quantity) } : null;
}

export function extraKm(terms: Terms, days: number, drivenKm: number): Extra | null {
  return extra('km', drivenKm - (includedKm(terms, days) ?? drivenKm), terms.extraKmMRU);
}

/** The renter never owes more than the tank held at the pick-up. */
function missingFuel({ fuelPolicy, fuelEighthMRU }: Terms, out: number | null, back: number | null): Extra | null {
  const due = out ?? (fuelPolicy === 'full_to_full' ? FULL_TANK : null);
  if (fuelPolicy === undefined || fuelPolicy === 'included' || due === null || back === null) return null;
  return extra('fuel', due - back, fuelEighthMRU);
}

/** The stated price, or else an hour's share of what a day of the rental costs. */
export function lateHourPrice(vehicle: Hired, withDriver: boolean): Amount {
  return vehicle.terms.lateHourMRU ?? shareOf(String(rentalTotal(ratesOf(vehicle), 1, withDriver)), HOURS_PER_DAY);
}

/** What was not read or not stated is not charged. Only whole hours count as late. */
export function extrasAtReturn(hire: Hire, out: Gauges, back: Gauges): Extra[] {
  const { vehicle } = hire;
  const drivenKm = out.odometerKm === null || back.odometerKm === null ? 0 : back.odometerKm - out.odometerKm;
  const lateHours = Math.floor(minutesBetween(hire.end, back.at) / MINUTES_PER_HOUR);
  return [
    extraKm(vehicle.terms, rentalDays(hire), drivenKm),
    missingFuel(vehicle.terms, out.fuelEighths, back.fuelEighths),
    extra('late', lateHours, lateHourPrice(vehicle, hire.withDriver)),
  ].filter((line) => line !== null);
}

export function extrasTotal(extras: readonly Extra[]): Amount {
  return sumAmounts(extras.flatMap(({ amountMRU }) => amountMRU ?? []));
}
